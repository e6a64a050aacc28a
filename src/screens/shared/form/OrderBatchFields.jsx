import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { parseOrderBatch } from '../../../domain/orderBatch';
import { useTranslation } from '../../../i18n';
import FormTextField from './FormTextField';
import StateField from './StateField';

/** The one-order-per-line box with its live count, and the state for the whole batch. */
export default function OrderBatchFields({ control, lineCount, autoFocus }) {
  const { t } = useTranslation();
  const ordersText = useWatch({ control, name: 'ordersText' });
  const { contents, errors } = useMemo(() => parseOrderBatch(ordersText), [ordersText]);
  const countHint = contents.length > 0 ? ` · ${t('counts.orders', { count: contents.length })}` : '';

  return (
    <>
      <FormTextField
        control={control}
        name="ordersText"
        label={t('form.orders')}
        placeholder={t('form.ordersPlaceholder')}
        hint={t('form.ordersHint') + countHint}
        liveError={errors[0] && t(`validation.${errors[0].code}`, errors[0])}
        lineCount={lineCount}
        autoFocus={autoFocus}
      />
      <StateField control={control} />
    </>
  );
}
