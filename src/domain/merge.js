import { getPhotoUris, replacePhotos } from './photos';
import { getNextPosition } from './positions';
import { groupRecords, indexById } from './records';

const SHOP_LAYOUT = { field: 'manualOrder', getSectionKey: () => 'shops' };
const ORDER_LAYOUT = { field: 'position', getSectionKey: (order) => `${order.state}/${order.shopId}` };

/** Inserted records keep their positions unless one is taken; then all of them go to the end, in their own order. */
function assignPositions(insertedRecords, existingRecords, field) {
  const positions = new Set([...existingRecords, ...insertedRecords].map((record) => record[field]));
  if (positions.size === existingRecords.length + insertedRecords.length) return insertedRecords;
  const firstPosition = getNextPosition(existingRecords, field);
  return [...insertedRecords]
    .sort((first, second) => first[field] - second[field])
    .map((record, index) => ({ ...record, [field]: firstPosition + index }));
}

/** Merges by id; a backup record is taken only if its updatedAt is newer. */
function mergeRecords(localRecords, backupRecords, { field, getSectionKey }) {
  const localById = indexById(localRecords);
  const mergedById = new Map(localById);
  const newerRecords = backupRecords.filter(
    ({ id, updatedAt }) => !localById.has(id) || updatedAt > localById.get(id).updatedAt,
  );

  // A newer record in the same section keeps its local position. The others are inserted into their section.
  const insertedIds = new Set();
  for (const newerRecord of newerRecords) {
    const local = localById.get(newerRecord.id);
    const isSameSection = local && getSectionKey(local) === getSectionKey(newerRecord);
    mergedById.set(newerRecord.id, isSameSection ? { ...newerRecord, [field]: local[field] } : newerRecord);
    if (!isSameSection) insertedIds.add(newerRecord.id);
  }
  for (const section of groupRecords(mergedById.values(), getSectionKey).values()) {
    const insertedRecords = section.filter(({ id }) => insertedIds.has(id));
    const existingRecords = section.filter(({ id }) => !insertedIds.has(id));
    for (const record of assignPositions(insertedRecords, existingRecords, field)) mergedById.set(record.id, record);
  }

  const addedCount = mergedById.size - localById.size;
  return { mergedById, newerRecords, addedCount, updatedCount: newerRecords.length - addedCount };
}

function keepLatestViews(mergedShopsById, localShops) {
  for (const { id, lastViewedAt } of localShops) {
    const shop = mergedShopsById.get(id);
    if ((lastViewedAt ?? '') > (shop.lastViewedAt ?? '')) mergedShopsById.set(id, { ...shop, lastViewedAt });
  }
}

/** Returns the photos of the newer backup records, each as { source, photo }, and relinks their owners. */
function importPhotos(local, backup, merges, createId) {
  const localPhotosById = indexById(local.photos);
  const backupPhotosById = indexById(backup.photos);
  const imports = [];

  for (const { mergedById, newerRecords } of merges) {
    for (const newerRecord of newerRecords) {
      const source = backupPhotosById.get(newerRecord.photoId);
      const localPhoto = localPhotosById.get(newerRecord.photoId);
      if (!source || (localPhoto?.ownerId === source.ownerId && localPhoto.ownerType === source.ownerType)) continue;

      // If another owner's photo has this id, reusing it would overwrite that photo's files.
      const id = localPhoto ? createId() : source.id;
      imports.push({ source, photo: { ...source, id, ...getPhotoUris(id) } });
      mergedById.set(newerRecord.id, { ...mergedById.get(newerRecord.id), photoId: id });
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
