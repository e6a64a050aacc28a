import { getErrorCode } from '../domain/errors';
import { dequeueFileDeletions, listPhotoPaths } from '../domain/photos';
import { deletePhotoFiles } from './deletePhotoFiles';

// Serializing a large notebook occupies the JavaScript thread, so it waits until the screen has responded.
const SAVE_DELAY_MS = 300;

/** Writes the store's notebook to storage, one write at a time, and then deletes the files that it has queued. */
export function createSaveQueue(store, services) {
  const { notebookStorage, logError } = services;
  let savedNotebook = null;
  let lastTask = Promise.resolve();
  // A failed deletion stays queued in the document, and is retried at the next launch.
  const failedPaths = new Set();

  /** Runs `task` after every earlier task has settled. */
  function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  /** Deletes a queued file only if the saved document, the current one and Undo all no longer reference it. */
  function deleteQueuedFiles() {
    const { notebook, undo } = store.getState();
    const queuedPaths = savedNotebook.pendingFileDeletions.filter((path) => !failedPaths.has(path));
    if (queuedPaths.length === 0) return;

    const referencedPaths = new Set(listPhotoPaths([...notebook.photos, ...(undo?.previousNotebook.photos ?? [])]));
    const unreferencedPaths = queuedPaths.filter((path) => !referencedPaths.has(path));
    for (const path of deletePhotoFiles(services, unreferencedPaths)) failedPaths.add(path);
    const deletedPaths = unreferencedPaths.filter((path) => !failedPaths.has(path));
    if (deletedPaths.length === 0) return;
    store.setState({ notebook: dequeueFileDeletions(notebook, deletedPaths) });
    scheduleSave();
  }

  async function saveLatestNotebook() {
    const { status, notebook } = store.getState();
    if (status !== 'ready') return;
    try {
      if (notebook !== savedNotebook) await notebookStorage.save(notebook);
    } catch (error) {
      logError(error);
      store.setState({ saveErrorCode: getErrorCode(error) });
      return;
    }
    savedNotebook = notebook;
    store.setState({ saveErrorCode: null });
    deleteQueuedFiles();
  }

  /** Saves now. Never rejects: a failure sets `saveErrorCode`, and the change stays in memory for the next attempt. */
  function flushSaves() {
    return runExclusive(saveLatestNotebook);
  }

  /** The first timer to fire saves every change so far, which leaves nothing for the later ones to write. */
  function scheduleSave(delayMs = SAVE_DELAY_MS) {
    setTimeout(flushSaves, delayMs);
  }

  /** Publishes a notebook that storage already holds. */
  function adoptSavedNotebook(notebook) {
    savedNotebook = notebook;
    store.setState({ status: 'ready', notebook, undo: null, saveErrorCode: null, recovery: null });
  }

  /** Saves `notebook` first, and publishes it only on success. Call inside runExclusive. */
  async function replaceNotebook(notebook, damagedCopyId) {
    if (store.getState().status === 'ready') await notebookStorage.save(notebook);
    else await notebookStorage.replaceDamaged(notebook, damagedCopyId);
    adoptSavedNotebook(notebook);
    scheduleSave();
  }

  return { runExclusive, flushSaves, scheduleSave, adoptSavedNotebook, replaceNotebook };
}
