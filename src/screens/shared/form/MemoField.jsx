import { useTranslation } from '../../../i18n';
import FormTextField from './FormTextField';

export default function MemoField({ control }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="memo"
      label={t('form.memo')}
      placeholder={t('common.optional')}
      lineCount={2}
    />
  );
}
