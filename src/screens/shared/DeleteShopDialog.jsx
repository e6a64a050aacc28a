import { useShallow } from 'zustand/react/shallow';
import { useTranslation } from '../../i18n';
import { selectShopOrders } from '../../store/selectors';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import DeleteDialog from './DeleteDialog';
import { describeCounts } from './describeCounts';

/** `onBeforeDelete` lets the caller leave a screen that shows the shop. */
export default function DeleteShopDialog({ shop, onDismiss, onBeforeDelete = onDismiss }) {
  const { t } = useTranslation();
  const { deleteShop } = useActions();
  const orders = useNotebookStore(useShallow((state) => selectShopOrders(state, shop.id)));
  const photoCount = [shop, ...orders].filter((owner) => owner.photoId).length;
  const contents = describeCounts(t, { orders: orders.length, photos: photoCount });

  return (
    <DeleteDialog
      title={t('shop.deleteTitle', { name: shop.name })}
      message={contents ? t('shop.deleteContents', { contents }) : t('shop.deleteEmpty')}
      onDismiss={onDismiss}
      onConfirm={() => {
        onBeforeDelete();
        deleteShop(shop.id);
      }}
    />
  );
}
