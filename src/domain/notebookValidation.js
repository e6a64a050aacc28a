import { AppError } from './errors';
import { MAX_LENGTHS, ORDER_STATES, SCHEMA_VERSION, SORT_MODES } from './notebook';
import { getPhotoUris, isPhotoId, isPhotoPath } from './photos';
import { indexById } from './records';
import { isKanaReading, isWithinLength } from './text';

// These checks run on every record at launch. A schema library is more than ten times slower on Hermes.

/**
 * Checks the shape of toISOString only. Timestamps are just compared as strings, and a regular expression over all of
 * them takes about as long as parsing the document.
 */
export function isTimestamp(value) {
  return typeof value === 'string' && value.length === 24 && value[23] === 'Z';
}

function isText(value, minLength, maxLength) {
  if (typeof value !== 'string' || value.length < minLength) return false;
  // The first comparison saves a function call on almost every field.
  return value.length <= maxLength || isWithinLength(value, maxLength);
}

/** Removes the owner's photo from `unlinkedPhotos`. False if it is not there, or names another owner. */
function linkPhoto(owner, ownerType, unlinkedPhotos) {
  const photo = unlinkedPhotos.get(owner.photoId);
  return photo?.ownerType === ownerType && photo.ownerId === owner.id && unlinkedPhotos.delete(photo.id);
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

function findInvalidShopField(shop, references) {
  if (!isText(shop.name, 1, MAX_LENGTHS.name)) return 'name';
  if (shop.reading !== null && !(isText(shop.reading, 1, MAX_LENGTHS.reading) && isKanaReading(shop.reading))) {
    return 'reading';
  }
  if (!isText(shop.memo, 0, MAX_LENGTHS.memo)) return 'memo';
  if (shop.photoId !== null && !linkPhoto(shop, 'shop', references.unlinkedPhotos)) return 'photoId';
  if (typeof shop.pinned !== 'boolean') return 'pinned';
  if (!Number.isFinite(shop.manualOrder)) return 'manualOrder';
  if (!isTimestamp(shop.createdAt)) return 'createdAt';
  if (!isTimestamp(shop.updatedAt)) return 'updatedAt';
  if (shop.lastViewedAt !== null && !isTimestamp(shop.lastViewedAt)) return 'lastViewedAt';
  return null;
}

function findInvalidOrderField(order, references) {
  if (!references.shopIds.has(order.shopId)) return 'shopId';
  if (!isText(order.content, 1, MAX_LENGTHS.content)) return 'content';
  if (!ORDER_STATES.includes(order.state)) return 'state';
  if (!isText(order.memo, 0, MAX_LENGTHS.memo)) return 'memo';
  if (order.photoId !== null && !linkPhoto(order, 'order', references.unlinkedPhotos)) return 'photoId';
  if (!Number.isFinite(order.position)) return 'position';
  if (!isTimestamp(order.createdAt)) return 'createdAt';
  if (!isTimestamp(order.updatedAt)) return 'updatedAt';
  if (!isTimestamp(order.stateChangedAt)) return 'stateChangedAt';
  return null;
}

function createFieldError(path) {
  return new AppError('notebookDamaged', `Invalid value at notebook.${path}`);
}

/** Validates `notebook[collectionName]` and returns its ids. `references` is passed on to findInvalidField. */
function validateRecords(notebook, collectionName, findInvalidField, references) {
  const records = notebook[collectionName];
  if (!Array.isArray(records)) throw createFieldError(collectionName);

  const ids = records.map((record, index) => {
    const invalidField =
      typeof record?.id === 'string' && record.id !== '' ? findInvalidField(record, references) : 'id';
    if (invalidField) throw createFieldError(`${collectionName}[${index}].${invalidField}`);
    return record.id;
  });
  const uniqueIds = new Set(ids);
  if (uniqueIds.size < ids.length) {
    throw createFieldError(`${collectionName}[${ids.findIndex((id) => !uniqueIds.delete(id))}].id`);
  }
  return uniqueIds;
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

  const { shops, orders, photos, prefs, pendingFileDeletions = [] } = document;

  validateRecords(document, 'photos', findInvalidPhotoField);
  const unlinkedPhotos = indexById(photos);
  const shopIds = validateRecords(document, 'shops', findInvalidShopField, { unlinkedPhotos });
  validateRecords(document, 'orders', findInvalidOrderField, { unlinkedPhotos, shopIds });

  if (unlinkedPhotos.size > 0) {
    throw createFieldError(`photos[${photos.findIndex((photo) => unlinkedPhotos.has(photo.id))}].ownerId`);
  }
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
