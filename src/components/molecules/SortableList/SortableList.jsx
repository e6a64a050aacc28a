import clamp from 'lodash/clamp';
import { useMemo, useReducer } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslation } from '../../../i18n';
import { announceMessage } from '../../../utils/accessibility';
import { useServices } from '../../../utils/ServicesContext';
import { flattenSections } from '../SectionedList/SectionedList';
import SectionHeader from '../SectionHeader/SectionHeader';
import { MoveActionsContext } from './DragHandle';

const DRAGGED_CELL_STYLE = { opacity: 0.96 };

function createItems(sections) {
  return flattenSections(
    sections.map(({ rows, ...section }) => ({
      ...section,
      rows: rows.map((id, sectionIndex) => ({ id, sectionIndex, sectionSize: rows.length })),
    })),
  );
}

/**
 * A virtualized list whose rows can be dragged within their section. A drop beyond the section lands at its edge.
 *
 * @param {{ key: string, header: object, rows: string[] }[]} sections As for SectionedList; each row is an id.
 * @param renderRow Takes an id, and returns a row that contains a DragHandle.
 * @param onMove Takes (id, toIndex), where toIndex is an index within the section.
 */
export default function SortableList({ sections, renderRow, onMove, ...listProps }) {
  const { t } = useTranslation();
  const { playImpactHaptic, playSelectionHaptic } = useServices().system;
  const items = useMemo(() => createItems(sections), [sections]);
  // Vertical only, which leaves horizontal scrolling and the back swipe to their own gestures.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]).withTestId('reorder'), []);
  // The list resets a dragged cell at its next render, which a drop that changes no data would not cause.
  const [dropCount, countDrop] = useReducer((count) => count + 1, 0);

  function moveItem({ id, sectionIndex, sectionSize }, offset) {
    const toIndex = clamp(sectionIndex + offset, 0, sectionSize - 1);
    if (toIndex === sectionIndex) return;
    onMove(id, toIndex);
    announceMessage(t('reorder.moved', { position: toIndex + 1, total: sectionSize }));
  }

  function getMoveActions(item) {
    const createAction = (name, offset) => ({
      name,
      label: t(`reorder.${name}`),
      onPress: () => moveItem(item, offset),
    });
    return [
      item.sectionIndex > 0 && createAction('moveUp', -1),
      item.sectionIndex < item.sectionSize - 1 && createAction('moveDown', 1),
      item.sectionIndex > 1 && createAction('moveToTop', -item.sectionIndex),
    ];
  }

  return (
    <ReorderableList
      testID="sortable-list"
      data={items}
      extraData={dropCount}
      panGesture={panGesture}
      cellAnimations={DRAGGED_CELL_STYLE}
      windowSize={5}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) =>
        item.header ? (
          <SectionHeader {...item.header} />
        ) : (
          <MoveActionsContext value={getMoveActions(item)}>{renderRow(item.id)}</MoveActionsContext>
        )
      }
      onDragStart={() => {
        'worklet';
        scheduleOnRN(playImpactHaptic);
      }}
      onIndexChange={() => {
        'worklet';
        scheduleOnRN(playSelectionHaptic);
      }}
      onReorder={({ from, to }) => {
        countDrop();
        moveItem(items[from], to - from);
      }}
      {...listProps}
    />
  );
}
