import { createContext, useContext } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useTranslation } from '../../../i18n';
import { getActionProps } from '../../../utils/accessibility';
import Icon from '../../atoms/Icon/Icon';
import Touchable from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

// A context, not a prop, so that a change of position renders the handle again but not its whole row.
export const MoveActionsContext = createContext([]);

/** Starts the drag of the SortableList row that contains it, and offers the same moves to screen readers. */
export default function DragHandle({ name }) {
  const moveActions = useContext(MoveActionsContext);
  const styles = useStyles();
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      testID="drag-handle"
      label={t('reorder.handle', { name })}
      style={styles.handle}
      onPressIn={startDrag}
      {...getActionProps(moveActions)}
    >
      <Icon name="reorder-three" size={26} color="textSecondary" />
    </Touchable>
  );
}
