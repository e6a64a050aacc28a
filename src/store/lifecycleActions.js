import { AppError, getErrorCode } from '../domain/errors';
import { createEmptyNotebook } from '../domain/notebook';
import { listPhotoPaths } from '../domain/photos';
import { findRecord } from '../domain/records';
import { deletePhotoFiles } from './deletePhotoFiles';
import { tryOrLog } from './tryOrLog';

function hasDraftTarget({ shops, orders }, { params: { shopId, orderId } }) {
  return (!shopId || findRecord(shops, shopId)) && (!orderId || findRecord(orders, orderId));
}

/** Launch, recovery and "Delete all data". */
export function createLifecycleActions(store, saveQueue, services) {
  const { notebookStorage, draftStorage, photoStorage, backupTransfer, system, createId, logError } = services;

  async function loadDraft(notebook) {
    const draft = await draftStorage.load();
    return draft && hasDraftTarget(notebook, draft) ? draft : null;
  }

  /** An interrupted form or restore leaves such files. A damaged copy may reference them, and then they stay. */
  function deleteUnreferencedPhotos() {
    if (notebookStorage.hasDamagedCopies()) return;
    const { notebook, draft } = store.getState();
    const photos = draft?.values.photo ? [...notebook.photos, draft.values.photo] : notebook.photos;
    const knownPaths = new Set([...listPhotoPaths(photos), ...notebook.pendingFileDeletions]);
    const unreferencedPaths = photoStorage.listPaths().filter((path) => !knownPaths.has(path));
    deletePhotoFiles(services, unreferencedPaths);
  }

  return {
    async loadNotebook() {
      try {
        const notebook = (await notebookStorage.load()) ?? createEmptyNotebook();
        store.setState({ draft: (await tryOrLog(() => loadDraft(notebook), logError)) ?? null });
        await tryOrLog(draftStorage.erase, logError);
        saveQueue.adoptSavedNotebook(notebook);
      } catch (error) {
        logError(error);
        const previousNotebook = (await tryOrLog(notebookStorage.loadPrevious, logError)) ?? null;
        store.setState({ status: 'failed', recovery: { errorCode: getErrorCode(error), previousNotebook } });
      }
    },

    /** Removes what an earlier run left behind. Call once, after the first screen has rendered. */
    async cleanUpFiles() {
      const tasks = [deleteUnreferencedPhotos, backupTransfer.clearIncoming, backupTransfer.clearOutgoing];
      // With a draft, the picker's cache may hold the photo that was just taken.
      if (!store.getState().draft) tasks.push(photoStorage.clearCache);
      await Promise.all(tasks.map((task) => tryOrLog(task, logError)));
      await saveQueue.flushSaves();
    },

    /** Leaves the recovery screen with `notebook`. The damaged file is kept. */
    recoverWith: (notebook) => saveQueue.runExclusive(() => saveQueue.replaceNotebook(notebook, createId())),

    flushSaves: saveQueue.flushSaves,

    /** Bytes used by the photos and by every copy of the notebook. */
    measureStorage() {
      return store.getState().notebook.photos.reduce((sum, photo) => sum + photo.bytes, notebookStorage.getSize());
    },

    deleteAllData() {
      return saveQueue.runExclusive(async () => {
        try {
          notebookStorage.erase();
          saveQueue.adoptSavedNotebook(createEmptyNotebook());
          draftStorage.erase();
          photoStorage.erase();
          photoStorage.clearCache();
          backupTransfer.clearIncoming();
          backupTransfer.clearOutgoing();
          await system.clearImageCaches();
        } catch (error) {
          throw new AppError('deleteFailed', `Cannot delete all data: ${error.message}`, error);
        }
      });
    },
  };
}
