import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import SectionHeader from '../SectionHeader/SectionHeader';
import AnimatedCell, { IsListIdleContext, useListIdleState } from './AnimatedCell';

// Rows change position here, and the list would otherwise scroll to follow them.
const MAINTAIN_POSITION = { disabled: true };

/** Rows keep their identity in the result, so the list re-renders only those that changed. */
export function flattenSections(sections) {
  return sections.flatMap(({ key, header, rows }) => [
    { id: `header:${key}`, header: { ...header, count: rows.length } },
    ...rows,
  ]);
}

function getItemKey(item) {
  return item.id ?? item;
}

function getItemType(item) {
  return item.header ? 'header' : typeof item;
}

/**
 * A FlashList of sections, each under a SectionHeader with its row count.
 *
 * @param {{ key: string, header: object, rows: (string | { id: string })[] }[]} sections A row is an id or a record.
 * @param renderRow Takes a row.
 * @param {boolean} isAnimated Whether rows slide to their new position.
 * @param {string} layoutKey Changes when all rows are rearranged at once, which is not animated.
 */
export default function SectionedList({
  sections,
  renderRow,
  isAnimated,
  layoutKey = '',
  onLoad,
  onScroll,
  ...listProps
}) {
  const { isIdle, markActive } = useListIdleState(layoutKey);
  const items = useMemo(() => flattenSections(sections), [sections]);
  const renderItem = useCallback(
    ({ item }) => (item.header ? <SectionHeader {...item.header} /> : renderRow(item)),
    [renderRow],
  );
  return (
    <IsListIdleContext value={isIdle}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        CellRendererComponent={isAnimated ? AnimatedCell : undefined}
        onLoad={() => {
          markActive();
          onLoad?.();
        }}
        onScroll={(event) => {
          markActive();
          onScroll?.(event);
        }}
        {...listProps}
      />
    </IsListIdleContext>
  );
}
