import AppText from '../../components/atoms/AppText/AppText';
import { validateOrderBatchForm } from '../../domain/formValidation';
import { useTranslation } from '../../i18n';
import { selectShop } from '../../store/selectors';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import FormLayout from '../shared/form/FormLayout';
import OrderBatchFields from '../shared/form/OrderBatchFields';
import { useNotebookForm } from '../shared/form/useNotebookForm';

/** Params: `shopId`, and optionally the `ordersText` and `state` that were typed in Add shop. */
export default function AddOrdersScreen({ navigation, route }) {
  const { shopId, ...unsavedValues } = route.params;
  const { t } = useTranslation();
  const { addOrders } = useActions();
  const shopName = useNotebookStore((state) => selectShop(state, shopId).name);

  const form = useNotebookForm({
    getSavedValues: () => ({ ordersText: '', state: 'usual' }),
    unsavedValues,
    validate: validateOrderBatchForm,
    onSave(values) {
      addOrders(shopId, values);
      navigation.goBack();
    },
  });

  return (
    <FormLayout form={form} title={t('shop.addOrders')}>
      <AppText variant="headline" isBold numberOfLines={1}>
        {shopName}
      </AppText>
      <OrderBatchFields control={form.control} lineCount={4} autoFocus />
    </FormLayout>
  );
}
