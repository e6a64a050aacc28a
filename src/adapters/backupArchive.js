import { createTarDecoder, createTarPacker } from 'modern-tar';
import { checkBackupLimit, MANIFEST_ENTRY_NAME } from '../domain/backupFormat';
import { AppError } from '../domain/errors';
import { createWriteError } from './files';

const READ_CHUNK_BYTES = 256 * 1024;
// The first header is a PAX header, whose name ends with the name of the entry that it describes.
const HEADER_NAME_BYTES = 100;

function checkEntryLimits(name, size, entryCount) {
  checkBackupLimit('entryCount', entryCount);
  checkBackupLimit(name === MANIFEST_ENTRY_NAME ? 'manifestBytes' : 'photoBytes', size);
}

async function readBody(body, size) {
  const bytes = new Uint8Array(size);
  const reader = body.getReader();
  let offset = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes.set(chunk.value, offset);
    offset += chunk.value.length;
  }
  return bytes;
}

/**
 * Streams tar archives one entry at a time. Each entry carries its SHA-256 in the PAX `comment` record, which tar
 * tools ignore. Tar needs no per-byte work in JavaScript, and the digest is native.
 *
 * @param fileSystem The expo-file-system module.
 * @param crypto The expo-crypto module.
 */
export function createBackupArchive({ File, FileMode, Paths }, crypto) {
  async function computeChecksum(bytes) {
    const digest = new Uint8Array(await crypto.digest(crypto.CryptoDigestAlgorithm.SHA256, bytes));
    return `sha256:${Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('')}`;
  }

  async function packEntries(handle, produceEntries) {
    const { readable, controller } = createTarPacker();
    const written = readable.pipeTo(new WritableStream({ write: (chunk) => handle.writeBytes(chunk) }));
    let entryCount = 0;

    async function addEntry(name, bytes) {
      entryCount += 1;
      checkEntryLimits(name, bytes.length, entryCount);
      checkBackupLimit('archiveBytes', handle.offset + bytes.length);
      const pax = { comment: await computeChecksum(bytes) };
      const writer = controller.add({ name, size: bytes.length, type: 'file', pax }).getWriter();
      await writer.write(bytes);
      await writer.close();
    }

    // A failure on either side errors the stream, so `written` reports both.
    await produceEntries(addEntry).then(controller.finalize).catch(controller.error);
    await written;
  }

  async function unpackEntries(handle, consumeEntries) {
    const firstName = String.fromCharCode(...handle.readBytes(HEADER_NAME_BYTES));
    if (!firstName.includes(MANIFEST_ENTRY_NAME)) {
      throw new AppError('backupForeign', `The first archive entry is not ${MANIFEST_ENTRY_NAME}`);
    }
    handle.offset = 0;

    const source = new ReadableStream({
      pull(controller) {
        const chunk = handle.readBytes(READ_CHUNK_BYTES);
        if (chunk.length > 0) controller.enqueue(chunk);
        else controller.close();
      },
    });
    const reader = source.pipeThrough(createTarDecoder({ strict: true })).getReader();
    let entryCount = 0;

    async function readEntry() {
      try {
        const { done, value: entry } = await reader.read();
        if (done) return null;
        const { name, size, pax } = entry.header;
        entryCount += 1;
        checkEntryLimits(name, size, entryCount);
        const bytes = await readBody(entry.body, size);
        if (pax?.comment !== (await computeChecksum(bytes))) throw new Error(`Checksum mismatch in entry "${name}"`);
        return { name, bytes };
      } catch (error) {
        if (error instanceof AppError) throw error;
        const code = /truncated/.test(error.message) ? 'backupTruncated' : 'backupDamaged';
        throw new AppError(code, `Cannot read archive entry ${entryCount}: ${error.message}`, error);
      }
    }

    try {
      return await consumeEntries(readEntry);
    } finally {
      // Rejects with the stream's error if there was one, which readEntry has already reported.
      await reader.cancel(new Error('Archive reader closed')).catch(() => {});
    }
  }

  return {
    /** Creates the archive at `uri` and calls `produceEntries(addEntry)`, where addEntry takes (name, bytes). */
    async write(uri, produceEntries) {
      let handle;
      try {
        // iOS cannot open a file that does not exist.
        new File(uri).create({ intermediates: true, overwrite: true });
        handle = new File(uri).open(FileMode.WriteOnly);
        await packEntries(handle, produceEntries);
      } catch (error) {
        throw error instanceof AppError ? error : createWriteError(Paths, error);
      } finally {
        handle?.close();
      }
    },

    /** Returns `consumeEntries(readEntry)`, where readEntry resolves to a verified { name, bytes }, or null at the end. */
    async read(uri, consumeEntries) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        return await unpackEntries(handle, consumeEntries);
      } finally {
        handle.close();
      }
    },
  };
}
