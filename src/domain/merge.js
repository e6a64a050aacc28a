import { getPhotoUris, replacePhotos } from './photos';
import { getNextPosition } from './positions';
import { groupRecords, indexById } from './records';

const SHOP_LAYOUT = { field: 'manualOrder', getSectionKey: () => 'shops' };
const ORDER_LAYOUT = { field: 'position', getSectionKey: (order) => `${order.state}/${order.shopId}` };

/** Arrivals keep their positions unless one is taken; then all of them go to the end, in their own order. */
function placeArrivals(arrivals, residents, field) {
  const positions = new Set([...residents, ...arrivals].map((record) => record[field]));
  if (positions.size === residents.length + arrivals.length) return arrivals;
  const firstPosition = getNextPosition(residents, field);
  return [...arrivals]
    .sort((first, second) => first[field] - second[field])
    .map((record, index) => ({ ...record, [field]: firstPosition + index }));
}

/** Merges by id; a backup record wins only if its updatedAt is newer. */
function mergeRecords(localRecords, backupRecords, { field, getSectionKey }) {
  const localById = indexById(localRecords);
  const mergedById = new Map(localById);
  const winners = backupRecords.filter(
    ({ id, updatedAt }) => !localById.has(id) || updatedAt > localById.get(id).updatedAt,
  );

  // A winner that stays in its section keeps its local position. The others are arrivals in their section.
  const arrivalIds = new Set();
  for (const winner of winners) {
    const local = localById.get(winner.id);
    const isResident = local && getSectionKey(local) === getSectionKey(winner);
    mergedById.set(winner.id, isResident ? { ...winner, [field]: local[field] } : winner);
    if (!isResident) arrivalIds.add(winner.id);
  }
  for (const section of groupRecords(mergedById.values(), getSectionKey).values()) {
    const arrivals = section.filter(({ id }) => arrivalIds.has(id));
    const residents = section.filter(({ id }) => !arrivalIds.has(id));
    for (const arrival of placeArrivals(arrivals, residents, field)) mergedById.set(arrival.id, arrival);
  }

  const addedCount = mergedById.size - localById.size;
  return { mergedById, winners, addedCount, updatedCount: winners.length - addedCount };
}

function keepLatestViews(mergedShopsById, localShops) {
  for (const { id, lastViewedAt } of localShops) {
    const shop = mergedShopsById.get(id);
    if ((lastViewedAt ?? '') > (shop.lastViewedAt ?? '')) mergedShopsById.set(id, { ...shop, lastViewedAt });
  }
}

/** Returns the photos that winning records bring along, each as { source, photo }, and relinks their owners. */
function importPhotos(local, backup, merges, createId) {
  const localPhotosById = indexById(local.photos);
  const backupPhotosById = indexById(backup.photos);
  const imports = [];

  for (const { mergedById, winners } of merges) {
    for (const winner of winners) {
      const source = backupPhotosById.get(winner.photoId);
      const localPhoto = localPhotosById.get(winner.photoId);
      if (!source || (localPhoto?.ownerId === source.ownerId && localPhoto.ownerType === source.ownerType)) continue;

      // If another owner's photo has this id, reusing it would overwrite that photo's files.
      const id = localPhoto ? createId() : source.id;
      imports.push({ source, photo: { ...source, id, ...getPhotoUris(id) } });
      mergedById.set(winner.id, { ...mergedById.get(winner.id), photoId: id });
    }
  }
  return imports;
}

/**
 * Merges the `backup` notebook into the `local` one. No shop or order is removed.
 *
 * @returns The merged notebook; `importPaths`, which maps each archive entry to extract to its destination path; and
 *   the `counts` to show before the user confirms.
 */
export function mergeNotebooks(local, backup, createId) {
  const shopMerge = mergeRecords(local.shops, backup.shops, SHOP_LAYOUT);
  const orderMerge = mergeRecords(local.orders, backup.orders, ORDER_LAYOUT);
  keepLatestViews(shopMerge.mergedById, local.shops);
  const imports = importPhotos(local, backup, [shopMerge, orderMerge], createId);

  const shops = [...shopMerge.mergedById.values()];
  const orders = [...orderMerge.mergedById.values()];
  const referencedPhotoIds = new Set([...shops, ...orders].map((owner) => owner.photoId));
  const photos = [...local.photos.filter(({ id }) => referencedPhotoIds.has(id)), ...imports.map(({ photo }) => photo)];

  return {
    notebook: {
      ...replacePhotos(local, photos),
      shops,
      orders,
      prefs: (local.shops.length > 0 ? local : backup).prefs,
    },
    importPaths: new Map(
      imports.flatMap(({ source, photo }) => [
        [source.fileUri, photo.fileUri],
        [source.thumbUri, photo.thumbUri],
      ]),
    ),
    counts: {
      addedShops: shopMerge.addedCount,
      updatedShops: shopMerge.updatedCount,
      addedOrders: orderMerge.addedCount,
      updatedOrders: orderMerge.updatedCount,
      addedPhotos: imports.length,
    },
  };
}
