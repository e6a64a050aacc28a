import { useShallow } from 'zustand/react/shallow';
import { selectShop, selectUsualOrders } from '../../store/selectors';
import { useNotebookStore } from '../../store/StoreContext';

/** Subscribes to what a row shows of one shop. `shop` is undefined between its deletion and the row's removal. */
export function useShopSummary(shopId) {
  return useNotebookStore(
    useShallow((state) => {
      const usualOrders = selectUsualOrders(state, shopId);
      return { shop: selectShop(state, shopId), usualCount: usualOrders.length, firstUsual: usualOrders[0]?.content };
    }),
  );
}
