import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/atoms/Button/Button';
import Card from '../../components/atoms/Card/Card';
import Dialog from '../../components/molecules/Dialog/Dialog';
import EmptyState from '../../components/molecules/EmptyState/EmptyState';
import Header from '../../components/molecules/Header/Header';
import MenuRow from '../../components/molecules/MenuRow/MenuRow';
import Notice from '../../components/molecules/Notice/Notice';
import { getErrorCode } from '../../domain/errors';
import { createEmptyNotebook } from '../../domain/notebook';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { useServices } from '../../utils/ServicesContext';
import { useRestore } from '../shared/backup/useRestore';
import { describeCounts } from '../shared/describeCounts';
import ErrorDialog from '../shared/ErrorDialog';
import { useStyles } from './styles';

function describeNotebook(t, { shops, orders }) {
  return describeCounts(t, { shops: shops.length, orders: orders.length }) ?? t('counts.shops', { count: 0 });
}

/** Replaces the navigator while the stored notebook cannot be loaded. */
export default function RecoveryScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { logError } = useServices();
  const { loadNotebook, recoverWith } = useActions();
  const recovery = useNotebookStore((state) => state.recovery);
  const { startRestore, restoreDialog } = useRestore();
  const [retryStatus, setRetryStatus] = useState('idle');
  const [isConfirmingNew, setIsConfirmingNew] = useState(false);
  const [writeErrorCode, setWriteErrorCode] = useState(null);
  if (!recovery) return null;
  const { errorCode, previousNotebook } = recovery;

  async function retryLoad() {
    setRetryStatus('busy');
    await loadNotebook();
    // On success this screen is already unmounted.
    setRetryStatus('failed');
  }

  function recoverNotebook(notebook) {
    setIsConfirmingNew(false);
    recoverWith(notebook).catch((error) => {
      logError(error);
      setWriteErrorCode(getErrorCode(error));
    });
  }

  return (
    <>
      <Header title={t('appName')} />
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t(`errors.${errorCode}.title`)}
        message={`${t(`errors.${errorCode}.message`)}\n${t('recovery.untouched')}`}
      >
        <View style={styles.actions}>
          <Button icon="refresh" label={t('common.retry')} isBusy={retryStatus === 'busy'} onPress={retryLoad} />
          {retryStatus === 'failed' && <Notice title={t('recovery.stillFailing')} />}
          <Card>
            {previousNotebook && (
              <MenuRow
                icon="time-outline"
                label={t('recovery.usePrevious')}
                hint={t('recovery.previousSummary', { contents: describeNotebook(t, previousNotebook) })}
                onPress={() => recoverNotebook(previousNotebook)}
              />
            )}
            <MenuRow
              hasDivider={Boolean(previousNotebook)}
              icon="refresh-outline"
              label={t('backup.restore')}
              hint={t('backup.restoreHint')}
              onPress={startRestore}
            />
            {!previousNotebook && (
              <MenuRow
                hasDivider
                icon="document-outline"
                label={t('recovery.startNew')}
                hint={t('recovery.startNewHint')}
                onPress={() => setIsConfirmingNew(true)}
              />
            )}
          </Card>
        </View>
      </EmptyState>
      {restoreDialog}
      {isConfirmingNew && (
        <Dialog
          icon="document-outline"
          tone="warning"
          title={t('recovery.startNewTitle')}
          message={t('recovery.startNewMessage')}
          dismissLabel={t('common.cancel')}
          confirmLabel={t('recovery.startNewConfirm')}
          onDismiss={() => setIsConfirmingNew(false)}
          onConfirm={() => recoverNotebook(createEmptyNotebook())}
        />
      )}
      {writeErrorCode && <ErrorDialog errorCode={writeErrorCode} onDismiss={() => setWriteErrorCode(null)} />}
    </>
  );
}
