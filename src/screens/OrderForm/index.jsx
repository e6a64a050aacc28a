import { useState } from 'react';
import Button from '../../components/atoms/Button/Button';
import { validateOrderForm } from '../../domain/formValidation';
import { findRecord } from '../../domain/records';
import { useTranslation } from '../../i18n';
import { useActions } from '../../store/StoreContext';
import DeleteDialog from '../shared/DeleteDialog';
import FormLayout from '../shared/form/FormLayout';
import FormTextField from '../shared/form/FormTextField';
import MemoField from '../shared/form/MemoField';
import PhotoField from '../shared/form/PhotoField';
import StateField from '../shared/form/StateField';
import { useNotebookForm } from '../shared/form/useNotebookForm';
import { usePhotoField } from '../shared/form/usePhotoField';

function getSavedValues(notebook, orderId) {
  const { content, state, memo, photoId } = findRecord(notebook.orders, orderId);
  return { content, state, memo, photo: findRecord(notebook.photos, photoId) ?? null };
}

/** Params: `shopId` and `orderId`. */
export default function OrderFormScreen({ navigation, route }) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const { updateOrder, deleteOrder } = useActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const form = useNotebookForm({
    getSavedValues: (notebook) => getSavedValues(notebook, orderId),
    validate: validateOrderForm,
    onSave(values) {
      updateOrder(orderId, values);
      navigation.goBack();
    },
  });
  const photoField = usePhotoField(form);

  function deleteAndClose() {
    deleteOrder(orderId);
    navigation.goBack();
  }

  return (
    <FormLayout
      form={form}
      title={t('order.edit')}
      isBusy={photoField.isBusy}
      secondaryButton={
        <Button
          variant="tinted"
          tone="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="content"
        label={t('form.content')}
        lineCount={2}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <StateField control={form.control} />
      <MemoField control={form.control} />
      <PhotoField {...photoField} />
      {isConfirmingDelete && (
        <DeleteDialog
          title={t('order.deleteTitle')}
          message={form.savedValues.content}
          onDismiss={() => setIsConfirmingDelete(false)}
          onConfirm={() => form.exitForm(deleteAndClose)}
        />
      )}
    </FormLayout>
  );
}
