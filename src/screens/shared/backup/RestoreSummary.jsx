import { View } from 'react-native';
import AppText from '../../../components/atoms/AppText/AppText';
import { useTranslation } from '../../../i18n';
import { useStyles } from './styles';

/** The non-zero `counts` of mergeNotebooks. */
export default function RestoreSummary({ counts }) {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  return (
    <View style={styles.summary}>
      {Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([name, count]) => (
          <View key={name} accessible aria-label={`${t(`backup.counts.${name}`)}, ${count}`} style={styles.summaryRow}>
            <AppText>{t(`backup.counts.${name}`)}</AppText>
            <AppText isBold>{formatNumber(count)}</AppText>
          </View>
        ))}
    </View>
  );
}
