import { useState } from 'react';
import TextField from '../../components/molecules/TextField/TextField';
import { isConfirmationWord } from '../../domain/formValidation';
import { useTranslation } from '../../i18n';
import DeleteDialog from '../shared/DeleteDialog';

export default function DeleteAllDialog({ onDismiss, onConfirm }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const word = t('settings.deleteAllWord');
  const isConfirmed = isConfirmationWord(typedText, [word, t('settings.deleteAllWordReading')]);

  return (
    <DeleteDialog
      hasInput
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      onDismiss={onDismiss}
      onConfirm={isConfirmed ? onConfirm : () => setIsRejected(true)}
    >
      <TextField
        label={t('settings.deleteAllPrompt', { word })}
        error={isRejected && !isConfirmed ? t('settings.deleteAllMismatch', { word }) : undefined}
        autoCapitalize="none"
        onChangeText={setTypedText}
      />
    </DeleteDialog>
  );
}
