import { AppError } from './errors';
import { isTimestamp, parseJson, validateNotebook } from './notebookValidation';

const BACKUP_FORMAT_VERSION = 1;

/** The first entry of the archive. */
export const MANIFEST_ENTRY_NAME = 'teiban-backup.json';

const MEBIBYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  archiveBytes: 20 * 1024 * MEBIBYTE,
  manifestBytes: 64 * MEBIBYTE,
  photoBytes: 16 * MEBIBYTE,
  // The manifest, plus an image and a thumbnail for each of 25,000 photos.
  entryCount: 50001,
};

export function checkBackupLimit(limitName, value) {
  if (value > BACKUP_LIMITS[limitName]) {
    throw new AppError(
      'backupTooLarge',
      `Backup ${limitName} is ${value}; expected at most ${BACKUP_LIMITS[limitName]}`,
    );
  }
}

/** For example "teiban-backup-2027-01-10.tar", in local time. */
export function getBackupFileName(timestamp) {
  const date = new Date(timestamp);
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `teiban-backup-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.tar`;
}

/** The notebook to export: without the deletion queue, and without the photos for which `hasFiles` is false. */
export function selectBackupNotebook(notebook, hasFiles) {
  const photos = notebook.photos.filter(hasFiles);
  const photoIds = new Set(photos.map((photo) => photo.id));
  const detachMissingPhoto = (owner) =>
    owner.photoId === null || photoIds.has(owner.photoId) ? owner : { ...owner, photoId: null };
  return {
    shops: notebook.shops.map(detachMissingPhoto),
    orders: notebook.orders.map(detachMissingPhoto),
    photos,
    prefs: notebook.prefs,
  };
}

export function serializeManifest(notebook, createdAt) {
  return JSON.stringify({ formatVersion: BACKUP_FORMAT_VERSION, createdAt, notebook });
}

function validateBackupNotebook(document) {
  try {
    return validateNotebook(document);
  } catch (error) {
    throw new AppError(error.code === 'notebookTooNew' ? 'backupTooNew' : 'backupDamaged', error.message, error);
  }
}

/** @returns {{ createdAt: string, notebook: object }} */
export function parseManifest(text) {
  const { formatVersion, createdAt, notebook: document } = parseJson(text, 'backupDamaged') ?? {};
  if (Number.isInteger(formatVersion) && formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `Unsupported formatVersion ${formatVersion}; expected at most ${BACKUP_FORMAT_VERSION}`;
    throw new AppError('backupTooNew', message);
  }
  if (formatVersion !== BACKUP_FORMAT_VERSION || !isTimestamp(createdAt) || Number.isNaN(Date.parse(createdAt))) {
    throw new AppError('backupDamaged', 'Invalid formatVersion or createdAt in the backup manifest');
  }
  const notebook = validateBackupNotebook(document);
  checkBackupLimit('entryCount', 1 + notebook.photos.length * 2);
  return { createdAt, notebook };
}
