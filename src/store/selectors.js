import { getSectionOrders } from '../domain/orders';
import { groupRecords, indexById, memoizeByIdentity } from '../domain/records';
import { getRecentShops } from '../domain/shops';
import { resortShops } from '../domain/sorting';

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

function splitSections(sortedShops) {
  const sections = { pinnedIds: [], unpinnedIds: [] };
  for (const shop of sortedShops) (shop.pinned ? sections.pinnedIds : sections.unpinnedIds).push(shop.id);
  return sections;
}

function hasSameLayout(shops, otherShops) {
  return (
    shops.length === otherShops.length &&
    shops.every(({ id, pinned }, index) => id === otherShops[index].id && pinned === otherShops[index].pinned)
  );
}

/** Returns a selector of { pinnedIds, unpinnedIds }, whose result keeps its identity until a row moves. */
export function createShopSectionsSelector() {
  let last = { shops: null, sortMode: null, sortedShops: [], sections: splitSections([]) };
  return (state) => {
    const { shops } = state.notebook;
    const { sortMode } = state.notebook.prefs;
    if (shops !== last.shops || sortMode !== last.sortMode) {
      const sortedShops = resortShops(sortMode === last.sortMode ? last.sortedShops : [], shops, sortMode);
      const sections = hasSameLayout(sortedShops, last.sortedShops) ? last.sections : splitSections(sortedShops);
      last = { shops, sortMode, sortedShops, sections };
    }
    return last.sections;
  };
}
