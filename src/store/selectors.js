import { getSectionOrders } from '../domain/orders';
import { groupRecords, indexById, memoizeByIdentity } from '../domain/records';
import { getRecentShops } from '../domain/shops';
import { hasSameSortFields, sortShops } from '../domain/sorting';

// Selectors run for every mounted row at every state change, so each derived structure is built once per array.

const NO_ORDERS = [];
const getRecordsById = memoizeByIdentity(indexById);
const getOrdersByShopId = memoizeByIdentity((orders) => groupRecords(orders, (order) => order.shopId));
const getRecentShopIds = memoizeByIdentity((shops) => getRecentShops(shops).map((shop) => shop.id));

export function selectShop(state, shopId) {
  return getRecordsById(state.notebook.shops).get(shopId);
}

export function selectPhoto(state, photoId) {
  return getRecordsById(state.notebook.photos).get(photoId);
}

/** Use with useShallow: the array is rebuilt when any shop's orders change. */
export function selectShopOrders(state, shopId) {
  return getOrdersByShopId(state.notebook.orders).get(shopId) ?? NO_ORDERS;
}

/** Use with useShallow. */
export function selectUsualOrders(state, shopId) {
  return getSectionOrders(selectShopOrders(state, shopId), 'usual');
}

/** Use with useShallow. */
export function selectRecentShopIds(state) {
  return getRecentShopIds(state.notebook.shops);
}

/** Returns a selector of { pinnedIds, unpinnedIds } that sorts again only when the order can have changed. */
export function createShopSectionsSelector() {
  let cache = null;
  return ({ notebook: { shops, prefs } }) => {
    if (cache?.sortMode !== prefs.sortMode || (cache.shops !== shops && !hasSameSortFields(cache.shops, shops))) {
      const sections = { pinnedIds: [], unpinnedIds: [] };
      for (const shop of sortShops(shops, prefs.sortMode)) {
        (shop.pinned ? sections.pinnedIds : sections.unpinnedIds).push(shop.id);
      }
      cache = { sortMode: prefs.sortMode, sections };
    }
    cache.shops = shops;
    return cache.sections;
  };
}
