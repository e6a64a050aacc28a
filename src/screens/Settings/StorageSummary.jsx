import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/atoms/AppText/AppText';
import Card from '../../components/atoms/Card/Card';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { useStyles } from './styles';

const BYTES_PER_TENTH_MEGABYTE = 100_000;

function Figure({ name, value }) {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const label = t(`settings.${name}`);
  return (
    <View accessible aria-label={`${label}: ${formatNumber(value)}`} style={styles.figure}>
      <AppText variant="title" isBold>
        {formatNumber(value)}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** Four figures in one row, or in two rows of two where they do not fit. */
function StorageSummary() {
  const styles = useStyles();
  const { measureStorage } = useActions();
  const { shops, orders, photos } = useNotebookStore((state) => state.notebook);
  // Rounded up, so that a small notebook does not read as 0.
  const megabytes = Math.ceil(measureStorage() / BYTES_PER_TENTH_MEGABYTE) / 10;

  return (
    <Card style={styles.figures}>
      <View style={styles.figurePair}>
        <Figure name="shops" value={shops.length} />
        <Figure name="orders" value={orders.length} />
      </View>
      <View style={styles.figurePair}>
        <Figure name="photos" value={photos.length} />
        <Figure name="megabytes" value={megabytes} />
      </View>
    </Card>
  );
}

// measureStorage reads the disk, and Settings renders again at each progress update of a backup.
export default memo(StorageSummary);
