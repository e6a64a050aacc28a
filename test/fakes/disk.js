const DEFAULT_AVAILABLE_BYTES = 64e9;

/**
 * The state behind the fake expo-file-system. It outlives an app instance, as a phone's storage does.
 * Directory uris end with a slash.
 */
export function createDisk(containerUri = 'file:///container/') {
  const disk = {
    documentUri: `${containerUri}documents/`,
    cacheUri: `${containerUri}cache/`,
    files: new Map(),
    directories: new Set(),
    capacityBytes: Infinity,

    /** Called with (operation, uri) before each step that reads or changes the disk. Throw to inject a fault. */
    onOperation() {},

    getAvailableBytes() {
      if (disk.capacityBytes === Infinity) return DEFAULT_AVAILABLE_BYTES;
      return [...disk.files.values()].reduce((available, bytes) => available - bytes.length, disk.capacityBytes);
    },

    /** Leaves `byteCount` bytes free. */
    limitFreeSpace(byteCount) {
      disk.capacityBytes = [...disk.files.values()].reduce((sum, bytes) => sum + bytes.length, byteCount);
    },

    /** Writes without faults, and creates the parent directory. */
    putFile(uri, content) {
      disk.directories.add(uri.slice(0, uri.lastIndexOf('/') + 1));
      disk.files.set(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },

    putDocument: (path, content) => disk.putFile(disk.documentUri + path, content),
    getDocument: (path) => disk.files.get(disk.documentUri + path),
    deleteDocument: (path) => disk.files.delete(disk.documentUri + path),

    /** Sorted paths of the files under `directoryUri`, relative to it. */
    listPaths(directoryUri) {
      const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(directoryUri));
      return uris.map((uri) => uri.slice(directoryUri.length)).sort();
    },
  };
  disk.directories.add(disk.documentUri).add(disk.cacheUri);
  return disk;
}
