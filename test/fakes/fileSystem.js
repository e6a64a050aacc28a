// A fake of expo-file-system. It follows the native source, and takes the stricter behaviour where iOS and Android
// differ. `write` and an overwriting `move` are two steps each, so that a fault can land between them.

function joinUri(parts) {
  return parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/') + 1);
}

/** @param chooseFile Resolves to the uri of the file that the user picks in the system dialog, or to null. */
export function createFakeFileSystem(disk, chooseFile = async () => null) {
  function readExisting(uri) {
    disk.onOperation('read', uri);
    if (!disk.files.has(uri)) throw new Error(`No such file: ${uri}`);
    return disk.files.get(uri);
  }

  function checkParentExists(uri) {
    if (!disk.directories.has(getParentUri(uri))) throw new Error(`No such directory: ${getParentUri(uri)}`);
  }

  function writeBytes(uri, bytes) {
    disk.onOperation('write', uri);
    checkParentExists(uri);
    disk.files.delete(uri);
    const writableCount = disk.getAvailableBytes();
    disk.files.set(uri, bytes.slice(0, Math.min(bytes.length >> 1, writableCount)));
    disk.onOperation('finishWrite', uri);
    if (bytes.length > writableCount) throw new Error('ENOSPC: no space left on device');
    disk.files.set(uri, bytes.slice());
  }

  function openHandle(uri, mode) {
    let buffer = readExisting(uri);
    const handle = {
      offset: 0,
      readBytes(length) {
        const chunk = readExisting(uri).slice(handle.offset, handle.offset + length);
        handle.offset += chunk.length;
        return chunk;
      },
      writeBytes(chunk) {
        disk.onOperation('write', uri);
        if (mode === 'r') throw new Error('File opened read-only');
        if (chunk.length > disk.getAvailableBytes()) throw new Error('ENOSPC: no space left on device');
        const endOffset = handle.offset + chunk.length;
        if (endOffset > buffer.length) {
          const grownBuffer = new Uint8Array(endOffset * 2);
          grownBuffer.set(buffer);
          buffer = grownBuffer;
        }
        buffer.set(chunk, handle.offset);
        handle.offset = endOffset;
        disk.files.set(uri, buffer.subarray(0, endOffset));
      },
      close() {},
    };
    return handle;
  }

  class File {
    static async pickFileAsync() {
      const uri = await chooseFile();
      return uri ? { canceled: false, result: new File(uri) } : { canceled: true, result: null };
    }

    constructor(...parts) {
      this.uri = joinUri(parts);
    }

    get exists() {
      return disk.files.has(this.uri);
    }

    get size() {
      return disk.files.get(this.uri)?.length ?? null;
    }

    create({ intermediates, overwrite } = {}) {
      if (this.exists && !overwrite) throw new Error(`File already exists: ${this.uri}`);
      if (intermediates) disk.directories.add(getParentUri(this.uri));
      writeBytes(this.uri, new Uint8Array());
    }

    write(content) {
      writeBytes(this.uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    }

    async bytes() {
      return readExisting(this.uri).slice();
    }

    async text() {
      // iOS rejects invalid UTF-8.
      return new TextDecoder('utf-8', { fatal: true }).decode(readExisting(this.uri));
    }

    open(mode) {
      return openHandle(this.uri, mode);
    }

    delete() {
      disk.onOperation('delete', this.uri);
      if (!disk.files.delete(this.uri)) throw new Error(`Unable to delete: ${this.uri} does not exist`);
    }

    moveSync(destination, { overwrite } = {}) {
      checkParentExists(destination.uri);
      if (destination.exists && !overwrite) throw new Error(`Destination already exists: ${destination.uri}`);
      if (destination.exists) destination.delete();
      disk.onOperation('move', this.uri);
      if (!this.exists) throw new Error(`No such file: ${this.uri}`);
      disk.files.set(destination.uri, disk.files.get(this.uri));
      disk.files.delete(this.uri);
      this.uri = destination.uri;
    }

    async move(destination, options) {
      this.moveSync(destination, options);
    }

    async copy(destination) {
      if (destination.exists) throw new Error(`Destination already exists: ${destination.uri}`);
      writeBytes(destination.uri, readExisting(this.uri));
    }
  }

  class Directory {
    constructor(...parts) {
      this.uri = `${joinUri(parts)}/`;
    }

    get exists() {
      return disk.directories.has(this.uri);
    }

    get size() {
      return disk.listPaths(this.uri).reduce((sum, path) => sum + new File(this, path).size, 0);
    }

    info() {
      return { exists: this.exists, files: this.exists ? disk.listPaths(this.uri) : undefined };
    }

    create({ idempotent } = {}) {
      if (this.exists && idempotent) return;
      if (this.exists) throw new Error(`Directory already exists: ${this.uri}`);
      disk.onOperation('createDirectory', this.uri);
      disk.directories.add(this.uri);
    }

    delete() {
      if (!this.exists) throw new Error(`Unable to delete: ${this.uri} does not exist`);
      disk.listPaths(this.uri).forEach((path) => new File(this, path).delete());
      disk.onOperation('delete', this.uri);
      disk.directories.delete(this.uri);
    }
  }

  const Paths = {
    document: new Directory(disk.documentUri),
    cache: new Directory(disk.cacheUri),
    get availableDiskSpace() {
      return disk.getAvailableBytes();
    },
  };

  return { File, Directory, Paths, FileMode: { ReadOnly: 'r', WriteOnly: 'w' } };
}
