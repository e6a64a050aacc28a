import set from 'lodash/set';
import { Buffer } from 'node:buffer';
import { BACKUP_LIMITS } from '../../src/domain/backupFormat';
import { listPhotoPaths } from '../../src/domain/photos';
import {
  createBackup,
  createManifestEntry,
  createPhotoEntries,
  createTask,
  packEntries,
  restoreBackup,
  saveBackup,
} from '../support/backups';
import { buildNotebook, buildOrder, buildShop } from '../support/builders';
import {
  clearFaults,
  createDiskWith,
  failOperation,
  interruptAfter,
  launchStore,
  listPhotoFiles,
} from '../support/testPhone';

const LOCAL_NOTEBOOK = buildNotebook({ shops: [buildShop({ id: 'local', photoId: 'local-photo' })] });
const BACKUP_NOTEBOOK = buildNotebook({
  shops: [buildShop({ name: 'Backup shop', photoId: 'front' })],
  orders: [buildOrder({ photoId: 'dish' })],
});
const MANIFEST_ENTRY = createManifestEntry(BACKUP_NOTEBOOK);
const PHOTO_ENTRIES = createPhotoEntries(BACKUP_NOTEBOOK);

const launchLocal = () => launchStore(createDiskWith(LOCAL_NOTEBOOK));

/** Expects the restore to fail with `code`, and the notebook and every file of the app to be as they were. */
async function expectRefusal(bytes, code, { injectFault, task } = {}) {
  const phone = await launchLocal();
  const listFiles = () => [...phone.disk.files].filter(([uri]) => uri.startsWith('file:'));
  const expectedFiles = listFiles();
  injectFault?.(phone.disk);

  await expect(restoreBackup(phone, bytes, task)).rejects.toMatchObject({ code });

  expect(phone.getNotebook()).toEqual(LOCAL_NOTEBOOK);
  expect(listFiles()).toEqual(expectedFiles);
}

function alterText(bytes, text) {
  const alteredBytes = bytes.slice();
  alteredBytes[Buffer.from(bytes).lastIndexOf(text)] ^= 1;
  return alteredBytes;
}

function packAlteredNotebook(path, value) {
  return packEntries([createManifestEntry(set(structuredClone(BACKUP_NOTEBOOK), path, value)), ...PHOTO_ENTRIES]);
}

test.each([0.05, 0.2, 0.5, 0.9])('refuses a file truncated to %d of its length', async (fraction) => {
  const bytes = await createBackup(BACKUP_NOTEBOOK);
  await expectRefusal(bytes.slice(0, bytes.length * fraction), 'backupTruncated');
});

test('refuses a file that ends at an entry boundary', async () => {
  await expectRefusal(await packEntries([MANIFEST_ENTRY, ...PHOTO_ENTRIES.slice(0, -1)]), 'backupTruncated');
});

test.each([
  ['record', 'Backup shop'],
  ['photo', '"pixels"'],
  ['entry name', 'photos/dish.thumb.jpg\0'],
])('refuses an altered %s', async (_, text) => {
  await expectRefusal(alterText(await createBackup(BACKUP_NOTEBOOK), text), 'backupDamaged');
});

test.each([
  ['an empty file', async () => new Uint8Array()],
  ['a text file', async () => Uint8Array.from(Buffer.from('Shopping list'))],
  ['another tar file', () => packEntries([['notes.txt', 'Shopping list']])],
])('refuses %s as foreign', async (_, createBytes) => {
  await expectRefusal(await createBytes(), 'backupForeign');
});

test('refuses a newer formatVersion', async () => {
  await expectRefusal(await packEntries([createManifestEntry(null, { formatVersion: 2 })]), 'backupTooNew');
});

test('refuses a newer schemaVersion', async () => {
  await expectRefusal(await packAlteredNotebook('prefs.schemaVersion', 2), 'backupTooNew');
});

test.each([
  ['shops[0].name', 'a'.repeat(61)],
  ['orders[0].shopId', 'local'],
  ['photos[0].fileUri', 'photos/../notebook.json'],
  ['photos[0].fileUri', 'photos/local-photo.jpg'],
])('refuses the record value %s = %j', async (path, value) => {
  await expectRefusal(await packAlteredNotebook(path, value), 'backupDamaged');
});

test.each([
  '../notebook.json',
  '/notebook.json',
  'photos/../notebook.json',
  'photos/local-photo.jpg',
  'photos/dish.jpg',
])('refuses an extra entry named %j', async (name) => {
  await expectRefusal(await packEntries([MANIFEST_ENTRY, ...PHOTO_ENTRIES, [name, 'content']]), 'backupDamaged');
});

test("ignores the backup's deletion queue", async () => {
  const phone = await launchLocal();

  await restoreBackup(phone, await packAlteredNotebook('pendingFileDeletions', ['photos/local-photo.jpg']));

  expect(phone.getNotebook().pendingFileDeletions).toEqual([]);
});

describe.each([
  ['archiveBytes', 3000],
  ['manifestBytes', 100],
  ['photoBytes', 100],
  ['entryCount', 2],
])('beyond the %s limit', (limitName, limit) => {
  let backupBytes;
  beforeEach(async () => {
    backupBytes = await createBackup(BACKUP_NOTEBOOK);
    jest.replaceProperty(BACKUP_LIMITS, limitName, limit);
  });
  afterEach(() => jest.restoreAllMocks());

  test('a restore is refused', () => expectRefusal(backupBytes, 'backupTooLarge'));

  test('a backup is refused', async () => {
    await expect(saveBackup(await launchLocal())).rejects.toMatchObject({ code: 'backupTooLarge' });
  });
});

test('the limits fit 5,000 photos of 2 MB', () => {
  expect(BACKUP_LIMITS.entryCount).toBeGreaterThan(2 * 5000);
  expect(BACKUP_LIMITS.archiveBytes).toBeGreaterThan(5000 * 2e6);
});

test.each([
  ['a photo', 3000],
  ['the document', 8100],
])('refuses when the disk has no space for %s', async (_, spareBytes) => {
  const bytes = await createBackup(BACKUP_NOTEBOOK);
  // The picked file itself takes space on both platforms.
  const injectFault = (disk) => {
    disk.onOperation = (operation, uri) => {
      if (operation !== 'write' || !uri.endsWith('incoming-photo.jpg')) return;
      clearFaults(disk);
      disk.limitFreeSpace(spareBytes);
    };
  };
  await expectRefusal(bytes, 'noSpace', { injectFault });
});

test('a cancelled restore changes nothing', async () => {
  const task = { ...createTask(), signal: { aborted: true } };
  await expectRefusal(await createBackup(BACKUP_NOTEBOOK), 'cancelled', { task });
});

test('an interruption at any step leaves the notebook as it was, or fully restored', async () => {
  const bytes = await createBackup(BACKUP_NOTEBOOK);
  const shopCounts = new Set();

  for (let stepCount = 0, hasOccurred = true; hasOccurred; stepCount += 1) {
    const phone = await launchLocal();
    const interruption = interruptAfter(phone.disk, stepCount);
    await restoreBackup(phone, bytes).catch(() => {});
    ({ hasOccurred } = interruption);
    clearFaults(phone.disk);

    const notebook = (await launchStore(phone.disk)).getNotebook();
    expect([notebook.shops.length, notebook.orders.length]).toEqual(notebook.photos.length === 1 ? [1, 0] : [2, 1]);
    expect(listPhotoFiles(phone.disk)).toEqual(listPhotoPaths(notebook.photos).sort());
    shopCounts.add(notebook.shops.length);
  }

  expect([...shopCounts]).toEqual([1, 2]);
});

test('a restore never rewrites a photo file that the stored document references', async () => {
  const bytes = await createBackup(LOCAL_NOTEBOOK);
  const phone = await launchLocal();
  const expectedFile = phone.disk.getDocument('photos/local-photo.jpg');
  phone.actions.deleteShop('local');

  await restoreBackup(phone, bytes);

  expect(phone.disk.getDocument('photos/local-photo.jpg')).toBe(expectedFile);
});

test.each([
  ['a full disk', 'noSpace', (disk) => disk.limitFreeSpace(4000), {}],
  ['a write error', 'writeFailed', (disk) => failOperation(disk, 'write'), {}],
  ['a cancel', 'cancelled', () => {}, { signal: { aborted: true } }],
])('a backup stopped by %s shares nothing and leaves no file', async (_, code, injectFault, taskFields) => {
  const { actions, disk, user } = await launchLocal();
  injectFault(disk);

  await expect(actions.saveBackup('Save a backup', { ...createTask(), ...taskFields })).rejects.toMatchObject({ code });

  expect(user.receivedFiles).toEqual([]);
  expect(disk.listPaths(disk.cacheUri)).toEqual([]);
});
