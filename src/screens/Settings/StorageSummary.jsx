import { View } from 'react-native';
import AppText from '../../components/atoms/AppText/AppText';
import Card from '../../components/atoms/Card/Card';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { useStyles } from './styles';

const BYTES_PER_TENTH_MEGABYTE = 100_000;

export default function StorageSummary() {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const { measureStorage } = useActions();
  const { shops, orders, photos } = useNotebookStore((state) => state.notebook);
  const figures = {
    shops: shops.length,
    orders: orders.length,
    photos: photos.length,
    // Rounded up, so that a small notebook does not read as 0.
    megabytes: Math.ceil(measureStorage() / BYTES_PER_TENTH_MEGABYTE) / 10,
  };

  return (
    <Card style={styles.figures}>
      {Object.entries(figures).map(([name, value]) => (
        <View
          key={name}
          accessible
          aria-label={`${t(`settings.${name}`)}: ${formatNumber(value)}`}
          style={styles.figure}
        >
          <AppText variant="title" isBold>
            {formatNumber(value)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t(`settings.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
