import * as fc from 'fast-check';
import { Buffer } from 'node:buffer';
import { ORDER_STATES, SORT_MODES } from '../../src/domain/notebook';
import { listPhotoPaths } from '../../src/domain/photos';
import { createDisk } from '../fakes/disk';
import { createBackup, createTask, readPhotoBytes, restoreBackup, saveBackup } from '../support/backups';
import { buildNotebook, buildOrder, buildShop, getTimestampAfter } from '../support/builders';
import { createDiskWith, launchStore, listPhotoFiles, readSavedNotebook } from '../support/testPhone';

const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });
const commonFields = {
  memo: fc.oneof(fc.constant(''), textArbitrary),
  updatedAt: fc.nat(3).map(getTimestampAfter),
  hasPhoto: fc.boolean(),
};
const orderArbitrary = fc.record({ ...commonFields, content: textArbitrary, state: fc.constantFrom(...ORDER_STATES) });
const shopArbitrary = fc.record({
  ...commonFields,
  name: textArbitrary,
  pinned: fc.boolean(),
  lastViewedAt: fc.option(fc.nat(9).map(getTimestampAfter)),
  orders: fc.array(orderArbitrary, { maxLength: 3 }),
});

/** Ids depend on the index only, so two generated notebooks share some records. `photoPrefix` keeps photos apart. */
function createNotebookArbitrary(photoPrefix) {
  const assignIds = (id, { hasPhoto, ...fields }) => ({
    id,
    photoId: hasPhoto ? `${photoPrefix}-${id}` : null,
    ...fields,
  });
  return fc.tuple(fc.array(shopArbitrary, { maxLength: 4 }), fc.constantFrom(...SORT_MODES)).map(([shops, sortMode]) =>
    buildNotebook({
      sortMode,
      shops: shops.map(({ orders, ...fields }, index) =>
        buildShop({ ...assignIds(`s${index}`, fields), manualOrder: index }),
      ),
      orders: shops.flatMap(({ orders }, index) =>
        orders.map((fields, position) =>
          buildOrder({ ...assignIds(`s${index}-o${position}`, fields), shopId: `s${index}`, position }),
        ),
      ),
    }),
  );
}

// Includes contents that look like archive structure: zero blocks and a ZIP data descriptor.
const photoBytesArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 1500, size: 'max' }),
  fc.constantFrom(new Uint8Array(1024), Uint8Array.from(Buffer.from('PK\x07\x08ustar'))),
);

test('backup, then restore into an empty app, returns the same records and photo bytes', async () => {
  const property = fc.asyncProperty(
    createNotebookArbitrary('photo'),
    fc.infiniteStream(photoBytesArbitrary),
    async (notebook, photoBytes) => {
      const sourceDisk = createDiskWith(notebook);
      for (const path of listPhotoPaths(notebook.photos)) sourceDisk.putDocument(path, photoBytes.next().value);
      const target = await launchStore(createDisk());

      await restoreBackup(target, await saveBackup(await launchStore(sourceDisk)));

      expect(readSavedNotebook(target.disk)).toEqual(notebook);
      expect(readPhotoBytes(target.disk, notebook)).toEqual(readPhotoBytes(sourceDisk, notebook));
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

describe('restoring into another notebook', () => {
  function checkMerges(checkMerge) {
    const property = fc.asyncProperty(
      createNotebookArbitrary('local'),
      createNotebookArbitrary('backup'),
      async (localNotebook, backupNotebook) => {
        const phone = await launchStore(createDiskWith(localNotebook));
        const backupBytes = await createBackup(backupNotebook);
        await restoreBackup(phone, backupBytes);
        await phone.actions.flushSaves();
        await checkMerge({ phone, backupBytes, localNotebook, backupNotebook });
      },
    );
    return fc.assert(property, { numRuns: 25 });
  }

  test('changes nothing the second time', () =>
    checkMerges(async ({ phone, backupBytes }) => {
      const expectedNotebook = phone.getNotebook();
      await restoreBackup(phone, backupBytes);
      expect(phone.getNotebook()).toEqual(expectedNotebook);
    }));

  test('keeps each photo with its owner, and no other file', () =>
    checkMerges(async ({ phone }) => {
      const notebook = (await launchStore(phone.disk)).getNotebook();
      const expectedBytes = readPhotoBytes(createDiskWith(notebook), notebook);
      expect(notebook.photos.filter((photo) => !photo.id.endsWith(`-${photo.ownerId}`))).toEqual([]);
      expect(readPhotoBytes(phone.disk, notebook)).toEqual(expectedBytes);
      expect(listPhotoFiles(phone.disk)).toEqual(listPhotoPaths(notebook.photos).sort());
    }));

  test('leaves no two orders at one position', () =>
    checkMerges(({ phone }) => {
      const slots = phone.getNotebook().orders.map(({ shopId, state, position }) => `${shopId}/${state}/${position}`);
      expect(new Set(slots).size).toBe(slots.length);
    }));
});

test('names the file by its date', async () => {
  const phone = await launchStore(createDiskWith(buildNotebook()));
  jest.setSystemTime(new Date(2027, 0, 9, 23, 30));

  await saveBackup(phone);

  expect(phone.user.receivedFiles[0].name).toBe('teiban-backup-2027-01-09.tar');
});

test('leaves out a photo whose file is missing, and counts it', async () => {
  const source = await launchStore(createDiskWith(buildNotebook({ shops: [buildShop({ photoId: 'lost' })] })));
  source.disk.deleteDocument('photos/lost.jpg');
  const target = await launchStore(createDisk());

  const { missingPhotoCount } = await source.actions.saveBackup('Save a backup', createTask());
  await restoreBackup(target, source.user.receivedFiles[0].bytes);

  expect(missingPhotoCount).toBe(1);
  expect(target.getNotebook()).toEqual(buildNotebook());
});

test('a restore leaves nothing in the cache', async () => {
  const phone = await launchStore(createDisk());

  await restoreBackup(phone, await createBackup(buildNotebook({ shops: [buildShop({ photoId: 'front' })] })));

  expect(phone.disk.listPaths(phone.disk.cacheUri)).toEqual([]);
});

test('the shared file is gone by the next launch', async () => {
  const phone = await launchStore(createDiskWith(buildNotebook()));
  await saveBackup(phone);

  await launchStore(phone.disk);

  expect(phone.disk.listPaths(phone.disk.cacheUri)).toEqual([]);
});
