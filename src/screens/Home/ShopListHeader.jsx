import { useRef } from 'react';
import { View } from 'react-native';
import SegmentedControl from '../../components/molecules/SegmentedControl/SegmentedControl';
import { SORT_MODES } from '../../domain/notebook';
import { useTranslation } from '../../i18n';
import { useActions } from '../../store/StoreContext';
import RecentShops from './RecentShops';
import { useStyles } from './styles';

/** `onGrow` takes the added height when the Recently viewed strip first appears. */
export default function ShopListHeader({ sortMode, onGrow }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { setSortMode } = useActions();
  const heightRef = useRef(null);

  function reportGrowth({ nativeEvent: { layout } }) {
    if (heightRef.current !== null && layout.height > heightRef.current) onGrow(layout.height - heightRef.current);
    heightRef.current = layout.height;
  }

  return (
    <View onLayout={reportGrowth}>
      <RecentShops />
      <View style={styles.sortControl}>
        <SegmentedControl
          label={t('home.sort')}
          options={SORT_MODES.map((mode) => ({ value: mode, label: t(`home.sortModes.${mode}`) }))}
          value={sortMode}
          onChange={setSortMode}
        />
      </View>
    </View>
  );
}
