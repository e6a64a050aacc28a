import { useShallow } from 'zustand/react/shallow';
import Dialog from '../../components/molecules/Dialog/Dialog';
import { useTranslation } from '../../i18n';
import { selectShopOrders } from '../../store/selectors';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { describeCounts } from './describeCounts';

/** `onBeforeDelete` lets the caller leave a screen that shows the shop. */
export default function DeleteShopDialog({ shop, onDismiss, onBeforeDelete = onDismiss }) {
  const { t } = useTranslation();
  const { deleteShop } = useActions();
  const orders = useNotebookStore(useShallow((state) => selectShopOrders(state, shop.id)));
  const photoCount = [shop, ...orders].filter((owner) => owner.photoId).length;
  const contents = describeCounts(t, { orders: orders.length, photos: photoCount });

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('shop.deleteTitle', { name: shop.name })}
      message={contents ? t('shop.deleteContents', { contents }) : t('shop.deleteEmpty')}
      dismissLabel={t('common.cancel')}
      confirmLabel={t('common.delete')}
      onDismiss={onDismiss}
      onConfirm={() => {
        onBeforeDelete();
        deleteShop(shop.id);
      }}
    />
  );
}
