import { CommonActions } from '@react-navigation/native';
import Notice from '../../components/molecules/Notice/Notice';
import { validateShopForm } from '../../domain/formValidation';
import { findRecord } from '../../domain/records';
import { findDuplicateShop } from '../../domain/shops';
import { startsWithKanji } from '../../domain/text';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import FormLayout from '../shared/form/FormLayout';
import FormTextField from '../shared/form/FormTextField';
import MemoField from '../shared/form/MemoField';
import OrderBatchFields from '../shared/form/OrderBatchFields';
import PhotoField from '../shared/form/PhotoField';
import { useNotebookForm } from '../shared/form/useNotebookForm';
import { usePhotoField } from '../shared/form/usePhotoField';

function getSavedValues(notebook, { shopId, name = '' }) {
  const shop = findRecord(notebook.shops, shopId);
  return {
    name: shop?.name ?? name,
    reading: shop?.reading ?? '',
    memo: shop?.memo ?? '',
    photo: findRecord(notebook.photos, shop?.photoId) ?? null,
    ordersText: '',
    state: 'usual',
  };
}

/** Params: `shopId` to edit a shop; otherwise it adds one, with an optional initial `name`. */
export default function ShopFormScreen({ navigation, route }) {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const { addShop, updateShop } = useActions();
  const shops = useNotebookStore((state) => state.notebook.shops);
  const isAdding = !shopId;

  const form = useNotebookForm({
    getSavedValues: (notebook) => getSavedValues(notebook, route.params),
    validate: validateShopForm,
    onSave(values) {
      if (!isAdding) updateShop(shopId, values);
      navigation.popTo('ShopDetail', { shopId: isAdding ? addShop(values) : shopId });
    },
  });
  const photoField = usePhotoField(form);
  const { control, values } = form;
  const duplicateShop = findDuplicateShop(shops, values.name, shopId);

  function openDuplicateShop() {
    const { ordersText, state, reading, memo, photo } = values;
    const routes = [navigation.getState().routes[0], { name: 'ShopDetail', params: { shopId: duplicateShop.id } }];
    if (ordersText.trim()) routes.push({ name: 'AddOrders', params: { shopId: duplicateShop.id, ordersText, state } });
    const resetRoutes = () => navigation.dispatch(CommonActions.reset({ routes }));
    // Only the orders carry over, so the discard guard still applies to anything else that was entered.
    if (isAdding && !reading && !memo && !photo) form.exitForm(resetRoutes);
    else resetRoutes();
  }

  return (
    <FormLayout form={form} title={t(isAdding ? 'home.addShop' : 'shop.edit')} isBusy={photoField.isBusy}>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus={isAdding && !form.draft}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(isAdding ? 'ordersText' : 'reading')}
      />
      {duplicateShop && (
        <Notice
          title={t('form.duplicate', { name: duplicateShop.name })}
          actionLabel={t('form.openDuplicate')}
          onAction={openDuplicateShop}
        />
      )}
      {isAdding && <OrderBatchFields control={control} lineCount={3} />}
      <FormTextField
        control={control}
        name="reading"
        label={t('form.reading')}
        placeholder={t('common.optional')}
        hint={startsWithKanji(values.name) && !values.reading ? t('form.readingHint') : undefined}
      />
      <MemoField control={control} />
      <PhotoField {...photoField} />
    </FormLayout>
  );
}
