import { MAX_LENGTHS } from './notebook';
import { removeOwnedPhotos, setOwnedPhoto } from './photos';
import { getNextPosition, moveWithinSection } from './positions';
import { compareStrings, findRecord, memoizeByIdentity, patchRecord } from './records';
import { sortShops } from './sorting';
import { cleanLine, isWithinLength, normalizeText } from './text';

const MAX_RECENT_SHOP_COUNT = 10;

function patchShop(notebook, shopId, changes) {
  return { ...notebook, shops: patchRecord(notebook.shops, shopId, changes) };
}

export function addShop(notebook, { id, name, reading, memo, photo }, timestamp) {
  const shop = {
    id,
    name,
    reading,
    memo,
    photoId: photo?.id ?? null,
    pinned: false,
    manualOrder: getNextPosition(notebook.shops, 'manualOrder'),
    createdAt: timestamp,
    updatedAt: timestamp,
    lastViewedAt: null,
  };
  return { ...setOwnedPhoto(notebook, 'shop', { id, photoId: null }, photo), shops: [...notebook.shops, shop] };
}

export function updateShop(notebook, shopId, { name, reading, memo, photo }, timestamp) {
  const withPhoto = setOwnedPhoto(notebook, 'shop', findRecord(notebook.shops, shopId), photo);
  return patchShop(withPhoto, shopId, { name, reading, memo, photoId: photo?.id ?? null, updatedAt: timestamp });
}

export function deleteShop(notebook, shopId) {
  const shopOrders = notebook.orders.filter((order) => order.shopId === shopId);
  return {
    ...removeOwnedPhotos(notebook, [findRecord(notebook.shops, shopId), ...shopOrders]),
    shops: notebook.shops.filter((shop) => shop.id !== shopId),
    orders: notebook.orders.filter((order) => order.shopId !== shopId),
  };
}

export function setShopPinned(notebook, shopId, pinned, timestamp) {
  return patchShop(notebook, shopId, { pinned, updatedAt: timestamp });
}

export function recordShopView(notebook, shopId, timestamp) {
  return patchShop(notebook, shopId, { lastViewedAt: timestamp });
}

/** `toIndex` is an index within the shop's section, pinned or unpinned, in manual order. */
export function moveShop(notebook, shopId, toIndex) {
  const { pinned } = findRecord(notebook.shops, shopId);
  const section = sortShops(notebook.shops, 'manual').filter((shop) => shop.pinned === pinned);
  return {
    ...notebook,
    shops: moveWithinSection(notebook.shops, section, { id: shopId, toIndex, field: 'manualOrder' }),
  };
}

export function getRecentShops(shops) {
  return shops
    .filter((shop) => shop.lastViewedAt !== null)
    .sort((first, second) => compareStrings(second.lastViewedAt, first.lastViewedAt))
    .slice(0, MAX_RECENT_SHOP_COUNT);
}

function normalizeName(name) {
  return normalizeText(name).replace(/\s/g, '').replace(/[‘’]/g, "'");
}

const getNormalizedName = memoizeByIdentity((shop) => normalizeName(shop.name));

/** Ignores case, width, kana type and spacing. */
export function findDuplicateShop(shops, name, excludedShopId) {
  const cleanName = cleanLine(name);
  if (!cleanName || !isWithinLength(cleanName, MAX_LENGTHS.name)) return undefined;
  const normalizedName = normalizeName(cleanName);
  return shops.find((shop) => shop.id !== excludedShopId && getNormalizedName(shop) === normalizedName);
}
