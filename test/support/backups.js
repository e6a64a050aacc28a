import { packTar } from 'modern-tar';
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { listPhotoPaths } from '../../src/domain/photos';
import { TIMESTAMP } from './builders';
import { createDiskWith, launchStore } from './testPhone';

export function createTask() {
  return { signal: new AbortController().signal, onProgress() {} };
}

/** Resolves to the bytes that "Save a backup" shares. */
export async function saveBackup({ actions, user }) {
  await actions.saveBackup('Save a backup', createTask());
  return user.receivedFiles.at(-1).bytes;
}

export async function createBackup(notebook) {
  return saveBackup(await launchStore(createDiskWith(notebook)));
}

export async function restoreBackup({ actions, user }, bytes, task = createTask()) {
  user.chooseFile = async () => bytes;
  await actions.restoreBackup(await actions.openBackup(createTask()), task);
}

/** Packs [name, content] pairs with valid checksums, to build an archive that the app would never write. */
export function packEntries(entries) {
  return packTar(
    entries.map(([name, content]) => {
      const body = Uint8Array.from(Buffer.from(content));
      const pax = { comment: `sha256:${createHash('sha256').update(body).digest('hex')}` };
      return { header: { name, size: body.length, pax }, body };
    }),
  );
}

export function createManifestEntry(notebook, fields) {
  return ['teiban-backup.json', JSON.stringify({ formatVersion: 1, createdAt: TIMESTAMP, notebook, ...fields })];
}

export function createPhotoEntries(notebook) {
  return listPhotoPaths(notebook.photos).map((path) => [path, `bytes of ${path}`]);
}

/** The bytes of each photo file of `notebook`, as hex. */
export function readPhotoBytes(disk, notebook) {
  return listPhotoPaths(notebook.photos).map((path) => Buffer.from(disk.getDocument(path)).toString('hex'));
}
