import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import Notice from '../../components/molecules/Notice/Notice';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { useStyles } from './styles';

/** Stays on the focused screen for as long as the notebook in memory could not be saved. */
export default function SaveFailureNotice() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { flushSaves } = useActions();
  const errorCode = useNotebookStore((state) => state.saveErrorCode);
  const isFocused = useIsFocused();
  if (!errorCode || !isFocused) return null;

  return (
    <View style={styles.saveFailure}>
      <Notice
        tone="danger"
        title={t('saveFailure.title')}
        message={t(errorCode === 'noSpace' ? 'saveFailure.noSpace' : 'saveFailure.other')}
        actionLabel={t('common.retry')}
        onAction={flushSaves}
      />
    </View>
  );
}
