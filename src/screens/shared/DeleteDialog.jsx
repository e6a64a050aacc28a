import Dialog from '../../components/molecules/Dialog/Dialog';
import { useTranslation } from '../../i18n';

/** A Dialog that confirms a deletion, with Cancel and Delete. */
export default function DeleteDialog(dialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      dismissLabel={t('common.cancel')}
      confirmLabel={t('common.delete')}
      {...dialogProps}
    />
  );
}
