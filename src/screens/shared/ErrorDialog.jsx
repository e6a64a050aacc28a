import Dialog from '../../components/molecules/Dialog/Dialog';
import { useTranslation } from '../../i18n';

/** Names the cause behind an AppError code. `note` is an optional second paragraph. */
export default function ErrorDialog({ errorCode, note, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="alert-circle-outline"
      tone="danger"
      title={t(`errors.${errorCode}.title`)}
      message={[t(`errors.${errorCode}.message`), note].filter(Boolean).join('\n')}
      dismissLabel={t('common.ok')}
      onDismiss={onDismiss}
    />
  );
}
