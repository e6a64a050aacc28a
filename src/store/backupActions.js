import {
  getBackupFileName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  selectBackupNotebook,
  serializeManifest,
} from '../domain/backupFormat';
import { AppError } from '../domain/errors';
import { mergeNotebooks } from '../domain/merge';
import { createEmptyNotebook } from '../domain/notebook';
import { listPhotoPaths } from '../domain/photos';
import { deletePhotoFiles } from './deletePhotoFiles';
import { tryOrLog } from './tryOrLog';
import { createTimeSlicer } from './timeSlicer';

/** Returns a function to await after each step. It reports progress, lets the UI run, and throws once aborted. */
function createCheckpoint({ signal, onProgress }) {
  const slicer = createTimeSlicer();
  return async (progress) => {
    if (slicer.isExpired()) {
      onProgress(progress);
      await slicer.yieldToEventLoop();
    }
    if (signal.aborted) throw new AppError('cancelled', `Aborted at progress ${progress}`);
  };
}

/** The long actions take `task`: { signal: AbortSignal, onProgress: (fraction) => void }. */
export function createBackupActions(store, saveQueue, services) {
  const { backupArchive, backupTransfer, photoStorage, createId, getTimestamp, logError } = services;

  /** On the recovery screen, a backup is merged into the previous copy if there is one. */
  function mergeBackup(backup) {
    const { notebook, recovery } = store.getState();
    const localNotebook = recovery ? (recovery.previousNotebook ?? createEmptyNotebook()) : notebook;
    return mergeNotebooks(localNotebook, backup.notebook, createId);
  }

  async function readManifest(readEntry) {
    const entry = await readEntry();
    if (entry?.name !== MANIFEST_ENTRY_NAME) {
      throw new AppError('backupDamaged', `First entry is "${entry?.name}"; expected "${MANIFEST_ENTRY_NAME}"`);
    }
    return entry.bytes;
  }

  /** Verifies every photo entry, and calls `onEntry` with each. Only the names that the manifest lists are accepted. */
  async function readPhotos(backup, task, onEntry) {
    const passCheckpoint = createCheckpoint(task);
    const remainingPaths = new Set(listPhotoPaths(backup.notebook.photos));
    const pathCount = remainingPaths.size;

    await backupArchive.read(backup.uri, async (readEntry) => {
      await readManifest(readEntry);
      for (let entry = await readEntry(); entry; entry = await readEntry()) {
        if (!remainingPaths.delete(entry.name)) throw new AppError('backupDamaged', `Unexpected entry "${entry.name}"`);
        onEntry(entry);
        await passCheckpoint(1 - remainingPaths.size / pathCount);
      }
    });
    if (remainingPaths.size > 0) {
      throw new AppError('backupTruncated', `${remainingPaths.size} of ${pathCount} photo entries are missing`);
    }
    await passCheckpoint(1);
  }

  /** The save is the commit point. Until then the new files are unreferenced, and a launch would delete them. */
  async function applyBackup(backup, task) {
    const { notebook, importPaths } = mergeBackup(backup);
    const createdPaths = [];
    try {
      await readPhotos(backup, task, ({ name, bytes }) => {
        const path = importPaths.get(name);
        // An existing file is this same photo, and the stored document may still reference it.
        if (!path || photoStorage.hasFile(path)) return;
        createdPaths.push(path);
        photoStorage.writeFile(path, bytes);
      });
      await saveQueue.replaceNotebook(notebook, createId());
    } catch (error) {
      deletePhotoFiles(services, createdPaths);
      await tryOrLog(photoStorage.clearCache, logError);
      throw error;
    }
  }

  const closeBackup = () => tryOrLog(backupTransfer.clearIncoming, logError);

  return {
    /** Writes a backup and opens the share dialog. Resolves to its name and the number of photos that had no file. */
    async saveBackup(dialogTitle, task) {
      const passCheckpoint = createCheckpoint(task);
      const { notebook } = store.getState();
      const createdAt = getTimestamp();
      const fileName = getBackupFileName(createdAt);
      const uri = backupTransfer.getOutgoingUri(fileName);
      try {
        backupTransfer.clearOutgoing();
        const storedPaths = new Set(photoStorage.listPaths());
        const backupNotebook = selectBackupNotebook(
          notebook,
          (photo) => storedPaths.has(photo.fileUri) && storedPaths.has(photo.thumbUri),
        );
        const paths = listPhotoPaths(backupNotebook.photos);
        await backupArchive.write(uri, async (addEntry) => {
          await addEntry(MANIFEST_ENTRY_NAME, new TextEncoder().encode(serializeManifest(backupNotebook, createdAt)));
          for (const [index, path] of paths.entries()) {
            await passCheckpoint(index / paths.length);
            await addEntry(path, await photoStorage.readFile(path));
          }
        });
        await passCheckpoint(1);
        task.onProgress(1);
        await backupTransfer.share(uri, dialogTitle);
        return { fileName, missingPhotoCount: notebook.photos.length - backupNotebook.photos.length };
      } catch (error) {
        await tryOrLog(backupTransfer.clearOutgoing, logError);
        throw error;
      }
    },

    /** Lets the user pick a file and reads its manifest. Resolves to null on cancel. Follow with restore or close. */
    async openBackup(task) {
      const passCheckpoint = createCheckpoint(task);
      try {
        const uri = await backupTransfer.pick();
        if (!uri) return null;
        await passCheckpoint(0.5);
        const backup = parseManifest(new TextDecoder().decode(await backupArchive.read(uri, readManifest)));
        return { ...backup, uri, counts: mergeBackup(backup).counts };
      } catch (error) {
        await closeBackup();
        throw error;
      }
    },

    restoreBackup: (backup, task) => saveQueue.runExclusive(() => applyBackup(backup, task)).finally(closeBackup),

    closeBackup,
  };
}
