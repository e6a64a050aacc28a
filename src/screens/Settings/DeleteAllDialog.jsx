import { useState } from 'react';
import Dialog from '../../components/molecules/Dialog/Dialog';
import TextField from '../../components/molecules/TextField/TextField';
import { isConfirmationWord } from '../../domain/formValidation';
import { useTranslation } from '../../i18n';

export default function DeleteAllDialog({ onDismiss, onConfirm }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const word = t('settings.deleteAllWord');
  const isConfirmed = isConfirmationWord(typedText, [word, t('settings.deleteAllWordReading')]);

  return (
    <Dialog
      hasInput
      icon="trash-outline"
      tone="danger"
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      dismissLabel={t('common.cancel')}
      confirmLabel={t('common.delete')}
      onDismiss={onDismiss}
      onConfirm={isConfirmed ? onConfirm : () => setIsRejected(true)}
    >
      <TextField
        label={t('settings.deleteAllPrompt', { word })}
        error={isRejected && !isConfirmed ? t('settings.deleteAllMismatch', { word }) : undefined}
        autoCapitalize="none"
        onChangeText={setTypedText}
      />
    </Dialog>
  );
}
