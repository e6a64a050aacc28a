import AppText from '../../components/atoms/AppText/AppText';
import Dialog from '../../components/molecules/Dialog/Dialog';
import { useTranslation } from '../../i18n';
import { useActions } from '../../store/StoreContext';
import ProgressDialog from '../shared/backup/ProgressDialog';
import { useBackupTask } from '../shared/backup/useBackupTask';
import ErrorDialog from '../shared/ErrorDialog';

/** The "Save a backup" flow. The caller renders `backupDialog`. */
export function useSaveBackup() {
  const { t } = useTranslation();
  const { saveBackup } = useActions();
  const { step, runTask, cancelTask, dismissStep } = useBackupTask();

  function startBackup() {
    runTask('saving', async (task) => ({ name: 'shared', ...(await saveBackup(t('backup.save'), task)) }));
  }

  function renderDialog() {
    switch (step?.name) {
      case 'saving':
        return (
          <ProgressDialog
            icon="download-outline"
            title={t('backup.saving')}
            progress={step.progress}
            onCancel={cancelTask}
          />
        );
      case 'shared':
        return (
          <Dialog
            icon="document-outline"
            title={t('backup.sharedTitle')}
            message={t('backup.sharedMessage')}
            dismissLabel={t('common.ok')}
            onDismiss={dismissStep}
          >
            <AppText isBold isCentered>
              {step.fileName}
            </AppText>
            {step.missingPhotoCount > 0 && (
              <AppText variant="footnote" color="warning" isCentered>
                {t('backup.missingPhotos', { count: step.missingPhotoCount })}
              </AppText>
            )}
          </Dialog>
        );
      case 'failed':
        return <ErrorDialog errorCode={step.errorCode} onDismiss={dismissStep} />;
      default:
        return null;
    }
  }

  return { startBackup, backupDialog: renderDialog() };
}
