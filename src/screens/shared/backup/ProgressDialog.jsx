import { View } from 'react-native';
import AppText from '../../../components/atoms/AppText/AppText';
import Dialog from '../../../components/molecules/Dialog/Dialog';
import { useTranslation } from '../../../i18n';
import { useStyles } from './styles';

/** `progress` is a fraction from 0 to 1. */
export default function ProgressDialog({ icon, title, progress, onCancel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <Dialog
      icon={icon}
      title={title}
      dismissLabel={t('common.cancel')}
      shouldDismissOnScrim={false}
      onDismiss={onCancel}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText aria-hidden variant="footnote" color="textSecondary" isCentered>
        {percent}%
      </AppText>
    </Dialog>
  );
}
