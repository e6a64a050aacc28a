import { AppError } from '../domain/errors';
import { parseNotebook } from '../domain/notebookValidation';
import { createDirectory, createWriteError, deleteIfExists } from './files';

const CURRENT = 'notebook.json';
const TEMPORARY = 'notebook.tmp.json';
const PREVIOUS = 'notebook.previous.json';
const DAMAGED_DIRECTORY = 'damaged';

/**
 * Stores the notebook as one JSON file. A move cannot replace a file atomically, so a save has three steps: write
 * TEMPORARY, move CURRENT to PREVIOUS, move TEMPORARY to CURRENT. load() handles an interruption after each.
 *
 * @param fileSystem The expo-file-system module.
 */
export function createNotebookStorage({ File, Directory, Paths }) {
  // A move changes the uri of its File object, so each operation gets a new one.
  const getFile = (name) => new File(Paths.document, name);
  const getDamagedDirectory = () => new Directory(Paths.document, DAMAGED_DIRECTORY);

  async function readNotebook(name) {
    return parseNotebook(await getFile(name).text());
  }

  /** Resolves to the previous copy, or to null if there is none. Rejects if it is invalid. */
  async function loadPrevious() {
    return getFile(PREVIOUS).exists ? readNotebook(PREVIOUS) : null;
  }

  /** Completes a save that was interrupted after its write. Returns null if the write itself was interrupted. */
  async function resumeSave() {
    try {
      const notebook = await readNotebook(TEMPORARY);
      getFile(TEMPORARY).moveSync(getFile(CURRENT));
      return notebook;
    } catch (error) {
      // iOS cannot decode a file that ends inside a UTF-8 sequence, so the bytes decide whether a read is at fault.
      if (await isIncomplete(getFile(TEMPORARY))) return null;
      throw error;
    }
  }

  async function isIncomplete(file) {
    const bytes = await file.bytes();
    return bytes[bytes.length - 1] !== '\n'.charCodeAt(0);
  }

  function writeNotebook(notebook, displaceCurrentFile) {
    // JSON.stringify escapes every newline, so a final newline marks a complete write.
    const text = `${JSON.stringify(notebook)}\n`;
    try {
      getFile(TEMPORARY).write(text);
      displaceCurrentFile();
      getFile(TEMPORARY).moveSync(getFile(CURRENT));
    } catch (error) {
      const writeError = createWriteError(Paths, error, text.length);
      try {
        // Otherwise load() could complete a save that was reported as failed.
        deleteIfExists(getFile(TEMPORARY));
      } catch (cleanupError) {
        writeError.message += `; cannot delete ${TEMPORARY}: ${cleanupError.message}`;
      }
      throw writeError;
    }
  }

  return {
    /** Resolves to the notebook, or to null on a fresh install. Never modifies a file that it cannot read. */
    async load() {
      try {
        if (getFile(CURRENT).exists) return await readNotebook(CURRENT);
        const resumedNotebook = getFile(TEMPORARY).exists ? await resumeSave() : null;
        return resumedNotebook ?? (await loadPrevious());
      } catch (error) {
        if (error instanceof AppError) throw error;
        throw new AppError('notebookUnreadable', `Cannot read the notebook: ${error.message}`, error);
      }
    },

    async save(notebook) {
      writeNotebook(notebook, () => {
        if (getFile(CURRENT).exists) getFile(CURRENT).moveSync(getFile(PREVIOUS), { overwrite: true });
      });
    },

    loadPrevious,

    /** Like save, but keeps the file that failed to load in DAMAGED_DIRECTORY, under `copyId`. */
    async replaceDamaged(notebook, copyId) {
      writeNotebook(notebook, () => {
        const damagedFile = [CURRENT, PREVIOUS].map(getFile).find((file) => file.exists);
        createDirectory(getDamagedDirectory());
        damagedFile?.moveSync(new File(getDamagedDirectory(), `notebook-${copyId}.json`));
      });
    },

    hasDamagedCopies() {
      return getDamagedDirectory().exists;
    },

    getSize() {
      const entries = [...[CURRENT, PREVIOUS].map(getFile), getDamagedDirectory()];
      return entries.reduce((byteCount, entry) => byteCount + (entry.exists ? entry.size : 0), 0);
    },

    /** CURRENT goes last, so an interruption cannot make load() fall back to an older copy. */
    erase() {
      deleteIfExists(getDamagedDirectory());
      [TEMPORARY, PREVIOUS, CURRENT].map(getFile).forEach(deleteIfExists);
    },
  };
}
