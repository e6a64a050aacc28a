import { createEmptyNotebook } from '../../src/domain/notebook';
import { getPhotoUris } from '../../src/domain/photos';

export const TIMESTAMP = '2026-06-01T12:00:00.000Z';

/** A timestamp `dayCount` days after the default createdAt of every built record. */
export function getTimestampAfter(dayCount) {
  return new Date(Date.UTC(2026, 0, 1 + dayCount)).toISOString();
}

export function buildShop({ id = 'shop', ...fields } = {}) {
  return {
    id,
    name: id,
    reading: null,
    memo: '',
    photoId: null,
    pinned: false,
    manualOrder: 0,
    createdAt: getTimestampAfter(0),
    updatedAt: getTimestampAfter(0),
    lastViewedAt: null,
    ...fields,
  };
}

export function buildOrder({ id = 'order', ...fields } = {}) {
  return {
    id,
    shopId: 'shop',
    content: id,
    state: 'usual',
    memo: '',
    photoId: null,
    position: 0,
    createdAt: getTimestampAfter(0),
    updatedAt: getTimestampAfter(0),
    stateChangedAt: getTimestampAfter(0),
    ...fields,
  };
}

export function buildPhoto({ id = 'photo', ...fields } = {}) {
  return {
    id,
    ...getPhotoUris(id),
    width: 1600,
    height: 1200,
    bytes: 1000,
    createdAt: getTimestampAfter(0),
    ...fields,
  };
}

function buildOwnedPhotos(owners, ownerType) {
  return owners
    .filter((owner) => owner.photoId)
    .map((owner) => buildPhoto({ id: owner.photoId, ownerType, ownerId: owner.id }));
}

/** Has one default shop unless `shops` is given, and a photo record for each photoId. */
export function buildNotebook({ shops = [buildShop()], orders = [], sortMode = 'gojuon', ...fields } = {}) {
  const emptyNotebook = createEmptyNotebook();
  return {
    ...emptyNotebook,
    shops,
    orders,
    photos: [...buildOwnedPhotos(shops, 'shop'), ...buildOwnedPhotos(orders, 'order')],
    prefs: { ...emptyNotebook.prefs, sortMode },
    ...fields,
  };
}
