import { useReorderableDrag } from 'react-native-reorderable-list';
import { useTranslation } from '../../../i18n';
import { getActionProps } from '../../../utils/accessibility';
import Icon from '../../atoms/Icon/Icon';
import Touchable from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/** Starts the drag of the SortableList row that contains it, and offers `moveActions` to screen readers. */
export default function DragHandle({ name, moveActions }) {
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
