import { getPhotoUris } from '../domain/photos';
import { findRecord } from '../domain/records';
import { deletePhotoFiles } from './deletePhotoFiles';
import { tryOrLog } from './tryOrLog';

/** A picked photo has its files at once, but no record until its form is saved. */
export function createPhotoActions(store, saveQueue, services) {
  const { photoPicker, photoProcessor, photoStorage, draftStorage, createId, getTimestamp, logError } = services;

  /** Deletes the files of `photoId`, if it is set, unless the notebook references or queues them. */
  function discardUnsavedPhoto(photoId) {
    const { photos, pendingFileDeletions } = store.getState().notebook;
    if (!photoId || findRecord(photos, photoId)) return;
    const unqueuedPaths = Object.values(getPhotoUris(photoId)).filter((path) => !pendingFileDeletions.includes(path));
    deletePhotoFiles(services, unqueuedPaths);
  }

  async function importImage(sourceUri) {
    const { imageUri, thumbnailUri, width, height, bytes } = await photoProcessor.process(sourceUri);
    const id = createId();
    const photo = { id, ...getPhotoUris(id), width, height, bytes, createdAt: getTimestamp() };
    try {
      photoStorage.moveIntoDirectory(imageUri, photo.fileUri);
      photoStorage.moveIntoDirectory(thumbnailUri, photo.thumbUri);
    } catch (error) {
      discardUnsavedPhoto(id);
      throw error;
    }
    return photo;
  }

  async function acquirePhoto(getSourceUri, draft) {
    await tryOrLog(() => draftStorage.save(draft), logError);
    try {
      const sourceUri = await getSourceUri();
      return sourceUri && (await importImage(sourceUri));
    } finally {
      await tryOrLog(draftStorage.erase, logError);
      // The picker's copy of the original still has its GPS position.
      await tryOrLog(photoStorage.clearCache, logError);
    }
  }

  return {
    discardUnsavedPhoto,

    /**
     * Resolves to a photo without an owner, or to null on cancel.
     *
     * @param {'camera' | 'library'} source
     * @param {{ routeName: string, params: object, values: object }} draft The form to reopen if the app is killed.
     */
    async pickPhoto(source, draft) {
      await saveQueue.flushSaves();
      return acquirePhoto(() => photoPicker.pick(source), draft);
    },

    /** Like pickPhoto, for the pick that was in progress when the app was killed. */
    resumePhotoPick(draft) {
      return acquirePhoto(photoPicker.takePendingImage, draft).finally(() => store.setState({ draft: null }));
    },
  };
}
