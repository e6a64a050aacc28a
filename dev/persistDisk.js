import { get, set } from 'idb-keyval';
import debounce from 'lodash/debounce';

const STORAGE_KEY = 'teiban-documents';

/** Loads the fake disk's documents directory from IndexedDB, and writes it back after each change. */
export async function persistDisk(disk) {
  for (const [path, bytes] of (await get(STORAGE_KEY)) ?? []) disk.putDocument(path, bytes);

  const listDocuments = () => disk.listPaths(disk.documentUri).map((path) => [path, disk.getDocument(path)]);
  const scheduleWrite = debounce(() => set(STORAGE_KEY, listDocuments()), 0);
  disk.onOperation = (operation) => {
    if (operation !== 'read') scheduleWrite();
  };
}
