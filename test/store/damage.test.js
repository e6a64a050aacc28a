import * as fc from 'fast-check';
import { Buffer } from 'node:buffer';
import { validateNotebook } from '../../src/domain/notebookValidation';
import { searchNotebook } from '../../src/domain/search';
import { sortShops } from '../../src/domain/sorting';
import { createBackup, createManifestEntry, createPhotoEntries, packEntries, restoreBackup } from '../support/backups';
import { buildNotebook, buildOrder, buildShop } from '../support/builders';
import { createDiskWith, launchStore, readSavedNotebook } from '../support/testPhone';

const NOTEBOOK = buildNotebook({
  shops: [buildShop({ name: '麺屋こはく', reading: 'めんや', photoId: 'front' }), buildShop({ id: 'other' })],
  orders: [buildOrder({ photoId: 'dish', memo: '大盛り' }), buildOrder({ id: 'egg', position: 1 })],
});
const LOCAL_NOTEBOOK = buildNotebook({ shops: [buildShop({ id: 'local', photoId: 'local-photo' })] });
const BACKUP_ERROR_CODES = ['backupForeign', 'backupTruncated', 'backupDamaged', 'backupTooNew'];

function listSlots(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    [container, key],
    ...(value && typeof value === 'object' ? listSlots(value) : []),
  ]);
}

const WRONG_VALUES = [undefined, null, true, 0, -1, 1.5, 2, '', 'shop', 'order', 'dish', '../x', [], {}, [null]];

/** A copy of NOTEBOOK with one value removed, replaced by another type, or duplicated within its array. */
const damagedDocumentArbitrary = fc
  .tuple(fc.nat(), fc.constantFrom(...WRONG_VALUES), fc.boolean())
  .map(([slotNumber, wrongValue, shouldDuplicate]) => {
    const document = JSON.parse(JSON.stringify(NOTEBOOK));
    const slots = listSlots(document);
    const [container, key] = slots[slotNumber % slots.length];
    if (shouldDuplicate && Array.isArray(container)) container.push(container[key]);
    else container[key] = wrongValue;
    return document;
  });

/** Truncates `bytes`, or flips one bit. */
function createByteDamageArbitrary(bytes) {
  return fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.option(fc.nat(7), { freq: 3 })).map(([offset, bit]) => {
    if (bit === null) return bytes.slice(0, offset);
    return bytes.map((byte, index) => (index === offset ? byte ^ (1 << bit) : byte));
  });
}

function encodeJson(document) {
  return Uint8Array.from(Buffer.from(JSON.stringify(document)));
}

function expectUsable(notebook) {
  expect(sortShops(notebook.shops, notebook.prefs.sortMode)).toHaveLength(notebook.shops.length);
  expect(searchNotebook(notebook, 'no such text')).toEqual({ shops: [], orders: [] });
}

test('a damaged document gives recovery or a whole notebook, and no file changes', async () => {
  const bytesArbitrary = fc.oneof(
    damagedDocumentArbitrary.map(encodeJson),
    createByteDamageArbitrary(encodeJson(NOTEBOOK)),
  );
  const property = fc.asyncProperty(bytesArbitrary, async (bytes) => {
    const disk = createDiskWith(NOTEBOOK);
    disk.putDocument('notebook.json', bytes);
    const expectedFiles = new Map(disk.files);

    const { status, notebook, recovery } = (await launchStore(disk)).store.getState();

    if (status === 'ready') {
      expect([notebook.shops.length, notebook.orders.length, notebook.photos.length]).toEqual([2, 2, 2]);
      expectUsable(notebook);
    } else {
      expect(recovery.errorCode).toMatch(/^notebook/);
    }
    expect([...disk.files].every(([uri, fileBytes]) => expectedFiles.get(uri) === fileBytes)).toBe(true);
    expect(disk.files.size).toBe(expectedFiles.size);
  });
  await fc.assert(property, { numRuns: 500 });
});

/** Resolves to the restored notebook, or to null after a clear refusal that changed nothing. */
async function restoreOrRefuse(bytes) {
  const phone = await launchStore(createDiskWith(LOCAL_NOTEBOOK));
  const error = await restoreBackup(phone, bytes).catch((restoreError) => restoreError);
  if (!error) return readSavedNotebook(phone.disk);
  expect(BACKUP_ERROR_CODES).toContain(error.code);
  expect(readSavedNotebook(phone.disk)).toEqual(LOCAL_NOTEBOOK);
  return null;
}

test('a backup with damaged bytes is refused, unless only padding was hit', async () => {
  const bytes = await createBackup(NOTEBOOK);
  const expectedNotebook = await restoreOrRefuse(bytes);
  const property = fc.asyncProperty(createByteDamageArbitrary(bytes), async (damagedBytes) => {
    expect([null, expectedNotebook]).toContainEqual(await restoreOrRefuse(damagedBytes));
  });
  await fc.assert(property, { numRuns: 200 });
});

test('a backup with damaged records is refused, or restores to a valid notebook', async () => {
  const property = fc.asyncProperty(damagedDocumentArbitrary, async (document) => {
    const bytes = await packEntries([createManifestEntry(document), ...createPhotoEntries(NOTEBOOK)]);
    const notebook = await restoreOrRefuse(bytes);
    if (notebook) expectUsable(validateNotebook(notebook));
  });
  await fc.assert(property, { numRuns: 200 });
});
