export const PHOTO_DIRECTORY = 'photos';

const PHOTO_ID = /^[a-z0-9-]{1,64}$/;
const PHOTO_PATH = /^photos\/[a-z0-9-]{1,64}(\.thumb)?\.jpg$/;

export function isPhotoId(value) {
  return typeof value === 'string' && PHOTO_ID.test(value);
}

/** True only for a path that cannot leave PHOTO_DIRECTORY. */
export function isPhotoPath(value) {
  return typeof value === 'string' && PHOTO_PATH.test(value);
}

/** Paths are relative to the documents directory, whose absolute path changes on iOS at each app update. */
export function getPhotoUris(photoId) {
  return { fileUri: `${PHOTO_DIRECTORY}/${photoId}.jpg`, thumbUri: `${PHOTO_DIRECTORY}/${photoId}.thumb.jpg` };
}

export function listPhotoPaths(photos) {
  return photos.flatMap((photo) => [photo.fileUri, photo.thumbUri]);
}

/** Replaces the photo records, and queues for deletion exactly the files that no record references any more. */
export function replacePhotos(notebook, photos) {
  const referencedPaths = new Set(listPhotoPaths(photos));
  const knownPaths = [...notebook.pendingFileDeletions, ...listPhotoPaths(notebook.photos)];
  return { ...notebook, photos, pendingFileDeletions: knownPaths.filter((path) => !referencedPaths.has(path)) };
}

/** Drops the photos of `owners`, which are shop or order records. */
export function removeOwnedPhotos(notebook, owners) {
  const photoIds = new Set(owners.map((owner) => owner.photoId).filter(Boolean));
  if (photoIds.size === 0) return notebook;
  return replacePhotos(
    notebook,
    notebook.photos.filter((photo) => !photoIds.has(photo.id)),
  );
}

/** Makes `photo` (or null) the only photo record of `owner`. The caller updates `owner.photoId`. */
export function setOwnedPhoto(notebook, ownerType, owner, photo) {
  if ((photo?.id ?? null) === owner.photoId) return notebook;
  const otherPhotos = notebook.photos.filter(({ id }) => id !== owner.photoId);
  return replacePhotos(notebook, photo ? [...otherPhotos, { ...photo, ownerType, ownerId: owner.id }] : otherPhotos);
}

export function dequeueFileDeletions(notebook, deletedPaths) {
  const deletedPathSet = new Set(deletedPaths);
  return {
    ...notebook,
    pendingFileDeletions: notebook.pendingFileDeletions.filter((path) => !deletedPathSet.has(path)),
  };
}
