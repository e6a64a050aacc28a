import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import Notice from '../../components/molecules/Notice/Notice';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { useStyles } from './styles';

function RetryNotice({ errorCode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { flushSaves } = useActions();
  // A successful retry unmounts this component.
  const [hasRetried, setHasRetried] = useState(false);

  return (
    <ScrollView style={styles.saveFailure} contentContainerStyle={styles.saveFailureContent}>
      <Notice
        tone="danger"
        title={t(hasRetried ? 'saveFailure.retryFailedTitle' : 'saveFailure.title')}
        message={t(errorCode === 'noSpace' ? 'saveFailure.noSpace' : 'saveFailure.other')}
        actionLabel={t('common.retry')}
        onAction={() => flushSaves().then(() => setHasRetried(true))}
      />
    </ScrollView>
  );
}

/** Stays on the focused screen for as long as the notebook in memory could not be saved. */
export default function SaveFailureNotice() {
  const errorCode = useNotebookStore((state) => state.saveErrorCode);
  const isFocused = useIsFocused();
  return errorCode && isFocused ? <RetryNotice errorCode={errorCode} /> : null;
}
