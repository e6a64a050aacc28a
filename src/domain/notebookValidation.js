import { AppError } from './errors';
import { MAX_LENGTHS, ORDER_STATES, SCHEMA_VERSION, SORT_MODES } from './notebook';
import { getPhotoUris, isPhotoId, isPhotoPath } from './photos';
import { isKanaReading, isWithinLength } from './text';

// These checks run on every record at launch. A schema library is more than ten times slower on Hermes.

const TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isTimestamp(value) {
  return typeof value === 'string' && TIMESTAMP.test(value);
}

function isText(value, minLength, maxLength) {
  return typeof value === 'string' && value.length >= minLength && isWithinLength(value, maxLength);
}

function isOwnPhoto(owner, ownerType, photosById) {
  const photo = photosById.get(owner.photoId);
  return photo?.ownerType === ownerType && photo.ownerId === owner.id;
}

function findInvalidPhotoField(photo) {
  if (!isPhotoId(photo.id)) return 'id';
  const { fileUri, thumbUri } = getPhotoUris(photo.id);
  if (photo.fileUri !== fileUri) return 'fileUri';
  if (photo.thumbUri !== thumbUri) return 'thumbUri';
  if (!Number.isInteger(photo.width) || photo.width < 1) return 'width';
  if (!Number.isInteger(photo.height) || photo.height < 1) return 'height';
  if (!Number.isInteger(photo.bytes) || photo.bytes < 0) return 'bytes';
  if (!isTimestamp(photo.createdAt)) return 'createdAt';
  return null;
}

function findInvalidShopField(shop, photosById) {
  if (!isText(shop.name, 1, MAX_LENGTHS.name)) return 'name';
  if (shop.reading !== null && !(isText(shop.reading, 1, MAX_LENGTHS.reading) && isKanaReading(shop.reading))) {
    return 'reading';
  }
  if (!isText(shop.memo, 0, MAX_LENGTHS.memo)) return 'memo';
  if (shop.photoId !== null && !isOwnPhoto(shop, 'shop', photosById)) return 'photoId';
  if (typeof shop.pinned !== 'boolean') return 'pinned';
  if (!Number.isFinite(shop.manualOrder)) return 'manualOrder';
  if (!isTimestamp(shop.createdAt)) return 'createdAt';
  if (!isTimestamp(shop.updatedAt)) return 'updatedAt';
  if (shop.lastViewedAt !== null && !isTimestamp(shop.lastViewedAt)) return 'lastViewedAt';
  return null;
}

function findInvalidOrderField(order, shopsById, photosById) {
  if (!shopsById.has(order.shopId)) return 'shopId';
  if (!isText(order.content, 1, MAX_LENGTHS.content)) return 'content';
  if (!ORDER_STATES.includes(order.state)) return 'state';
  if (!isText(order.memo, 0, MAX_LENGTHS.memo)) return 'memo';
  if (order.photoId !== null && !isOwnPhoto(order, 'order', photosById)) return 'photoId';
  if (!Number.isFinite(order.position)) return 'position';
  if (!isTimestamp(order.createdAt)) return 'createdAt';
  if (!isTimestamp(order.updatedAt)) return 'updatedAt';
  if (!isTimestamp(order.stateChangedAt)) return 'stateChangedAt';
  return null;
}

function createFieldError(path) {
  return new AppError('notebookDamaged', `Invalid value at notebook.${path}`);
}

/** Validates `notebook[collectionName]` and returns its records by id. */
function validateRecords(notebook, collectionName, findInvalidField) {
  const records = notebook[collectionName];
  if (!Array.isArray(records)) throw createFieldError(collectionName);

  const recordsById = new Map();
  for (let index = 0; index < records.length; index += 1) {
    const record = records[index];
    const id = record?.id;
    recordsById.set(id, record);
    const hasUniqueId = typeof id === 'string' && id !== '' && recordsById.size === index + 1;
    const invalidField = hasUniqueId ? findInvalidField(record) : 'id';
    if (invalidField) throw createFieldError(`${collectionName}[${index}].${invalidField}`);
  }
  return recordsById;
}

function validatePrefs(prefs) {
  const schemaVersion = prefs?.schemaVersion;
  if (Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION) {
    const message = `Unsupported schemaVersion ${schemaVersion}; expected at most ${SCHEMA_VERSION}`;
    throw new AppError('notebookTooNew', message);
  }
  if (schemaVersion !== SCHEMA_VERSION) throw createFieldError('prefs.schemaVersion');
  if (!SORT_MODES.includes(prefs.sortMode)) throw createFieldError('prefs.sortMode');
}

/** Returns the notebook in `document`, or throws an AppError that names the first invalid field. */
export function validateNotebook(document) {
  validatePrefs(document?.prefs);

  const photosById = validateRecords(document, 'photos', findInvalidPhotoField);
  const shopsById = validateRecords(document, 'shops', (shop) => findInvalidShopField(shop, photosById));
  const ordersById = validateRecords(document, 'orders', (order) =>
    findInvalidOrderField(order, shopsById, photosById),
  );

  const { shops, orders, photos, prefs, pendingFileDeletions = [] } = document;
  photos.forEach(({ id, ownerType, ownerId }, index) => {
    const owner = (ownerType === 'shop' ? shopsById : ordersById).get(ownerId);
    if (owner?.photoId !== id) throw createFieldError(`photos[${index}].ownerId`);
  });
  if (!Array.isArray(pendingFileDeletions) || !pendingFileDeletions.every(isPhotoPath)) {
    throw createFieldError('pendingFileDeletions');
  }
  return { shops, orders, photos, pendingFileDeletions, prefs };
}

/** JSON.parse that throws an AppError with `errorCode`. */
export function parseJson(text, errorCode) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError(errorCode, `Invalid JSON in a document of ${text.length} characters`, error);
  }
}

export function parseNotebook(text) {
  return validateNotebook(parseJson(text, 'notebookDamaged'));
}
