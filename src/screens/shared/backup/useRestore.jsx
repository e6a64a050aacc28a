import AppText from '../../../components/atoms/AppText/AppText';
import Dialog from '../../../components/molecules/Dialog/Dialog';
import { useTranslation } from '../../../i18n';
import { useActions } from '../../../store/StoreContext';
import ErrorDialog from '../ErrorDialog';
import ProgressDialog from './ProgressDialog';
import RestoreSummary from './RestoreSummary';
import { useBackupTask } from './useBackupTask';

const ICON = 'refresh-outline';

/** The restore flow: pick a file, preview, restore. The caller renders `restoreDialog`. */
export function useRestore() {
  const { t, formatDateTime } = useTranslation();
  const { openBackup, restoreBackup, closeBackup } = useActions();
  const { step, runTask, cancelTask, dismissStep } = useBackupTask();

  function startRestore() {
    runTask('opening', async (task) => {
      const backup = await openBackup(task);
      if (!backup) return null;
      const hasChanges = Object.values(backup.counts).some((count) => count > 0);
      return { name: hasChanges ? 'preview' : 'upToDate', backup };
    });
  }

  function confirmRestore() {
    runTask('restoring', async (task) => {
      await restoreBackup(step.backup, task);
      return { name: 'restored', backup: step.backup };
    });
  }

  function closePreview() {
    closeBackup();
    dismissStep();
  }

  function renderDialog() {
    const createdAt = step?.backup && t('backup.createdAt', { date: formatDateTime(step.backup.createdAt) });
    switch (step?.name) {
      case 'opening':
      case 'restoring':
        return (
          <ProgressDialog icon={ICON} title={t(`backup.${step.name}`)} progress={step.progress} onCancel={cancelTask} />
        );
      case 'preview':
        return (
          <Dialog
            icon={ICON}
            title={t('backup.previewTitle')}
            message={createdAt}
            dismissLabel={t('common.cancel')}
            confirmLabel={t('backup.confirm')}
            onDismiss={closePreview}
            onConfirm={confirmRestore}
          >
            <RestoreSummary counts={step.backup.counts} />
            <AppText variant="footnote" color="textSecondary" isCentered>
              {t('backup.previewNote')}
            </AppText>
          </Dialog>
        );
      case 'upToDate':
        return (
          <Dialog
            icon="checkmark-done"
            title={t('backup.upToDateTitle')}
            message={`${createdAt}\n${t('backup.upToDateMessage')}`}
            dismissLabel={t('common.ok')}
            onDismiss={closePreview}
          />
        );
      case 'restored':
        return (
          <Dialog
            icon="checkmark"
            tone="success"
            title={t('backup.restoredTitle')}
            dismissLabel={t('common.done')}
            onDismiss={dismissStep}
          >
            <RestoreSummary counts={step.backup.counts} />
          </Dialog>
        );
      case 'failed':
        return <ErrorDialog errorCode={step.errorCode} note={t('backup.unchanged')} onDismiss={dismissStep} />;
      default:
        return null;
    }
  }

  return { startRestore, restoreDialog: renderDialog() };
}
