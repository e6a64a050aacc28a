import { createNotebookStorage } from '../../src/adapters/notebookStorage';
import { createDisk } from '../fakes/disk';
import { createFakeFileSystem } from '../fakes/fileSystem';
import { buildNotebook, buildShop } from '../support/builders';
import { clearFaults, failOperation, interruptAfter, readDocumentText } from '../support/testPhone';

// Mostly multi-byte text, so that a partial write ends inside a UTF-8 sequence.
const [FIRST, SECOND, THIRD, FOURTH] = ['一', '二', '三', '四'].map((name) =>
  buildNotebook({ shops: [buildShop({ name, memo: '麺'.repeat(500) })] }),
);
// Truncate the temporary file, fill it, delete the previous copy, move the current file, move the temporary file.
const STEP_COUNTS = [0, 1, 2, 3, 4];

function openStorage(disk) {
  clearFaults(disk);
  return createNotebookStorage(createFakeFileSystem(disk));
}

async function createDiskAfterSaves(...notebooks) {
  const disk = createDisk();
  for (const notebook of notebooks) await openStorage(disk).save(notebook);
  return disk;
}

async function interruptSave(disk, notebook, stepCount) {
  const storage = openStorage(disk);
  interruptAfter(disk, stepCount);
  await storage.save(notebook).catch(() => {});
}

test('loads null on a fresh install', async () => {
  expect(await openStorage(createDisk()).load()).toBeNull();
});

test('loads the last save', async () => {
  expect(await openStorage(await createDiskAfterSaves(FIRST, SECOND, THIRD)).load()).toEqual(THIRD);
});

test('keeps the save before the last as the previous copy', async () => {
  expect(await openStorage(await createDiskAfterSaves(FIRST, SECOND, THIRD)).loadPrevious()).toEqual(SECOND);
});

test.each([
  [0, SECOND],
  [1, SECOND],
  [2, SECOND],
  [3, SECOND],
  [4, THIRD],
  [5, THIRD],
])('an interruption after step %i loads the last save or the one in progress', async (stepCount, expectedNotebook) => {
  const disk = await createDiskAfterSaves(FIRST, SECOND);

  await interruptSave(disk, THIRD, stepCount);

  expect(await openStorage(disk).load()).toEqual(expectedNotebook);
});

test.each(STEP_COUNTS.flatMap((first) => STEP_COUNTS.map((second) => [first, second])))(
  'interruptions after steps %i and %i of two launches never lose what was loaded',
  async (firstStepCount, secondStepCount) => {
    const disk = await createDiskAfterSaves(FIRST, SECOND);
    await interruptSave(disk, THIRD, firstStepCount);
    const loadedNotebook = await openStorage(disk).load();

    await interruptSave(disk, FOURTH, secondStepCount);

    expect([loadedNotebook, FOURTH]).toContainEqual(await openStorage(disk).load());
  },
);

test('the very first save loads once its write is complete', async () => {
  const disk = createDisk();

  await interruptSave(disk, FIRST, 2);

  expect(await openStorage(disk).load()).toEqual(FIRST);
});

test('a partial very first save is not reported as damage', async () => {
  const disk = createDisk();

  await interruptSave(disk, FIRST, 1);

  expect(await openStorage(disk).load()).toBeNull();
});

test('a save that was reported as failed is not loaded', async () => {
  const disk = await createDiskAfterSaves(FIRST);
  const storage = openStorage(disk);
  failOperation(disk, 'move', 'notebook.tmp.json');

  await expect(storage.save(SECOND)).rejects.toMatchObject({ code: 'writeFailed' });

  expect(await openStorage(disk).load()).toEqual(FIRST);
});

test('a save on a full disk names the cause', async () => {
  const disk = await createDiskAfterSaves(FIRST);
  const storage = openStorage(disk);
  disk.limitFreeSpace(10);

  await expect(storage.save(SECOND)).rejects.toMatchObject({ code: 'noSpace' });
});

test.each([
  ['empty', '', 'notebookDamaged'],
  ['malformed', '{"shops":', 'notebookDamaged'],
  ['null', 'null', 'notebookDamaged'],
  ['not UTF-8', Uint8Array.of(0xff, 0xfe), 'notebookUnreadable'],
  ['newer', '{"prefs":{"schemaVersion":2}}', 'notebookTooNew'],
])('a file that is %s fails to load and changes nothing', async (_, content, code) => {
  const disk = await createDiskAfterSaves(FIRST, SECOND);
  disk.putDocument('notebook.json', content);
  const expectedFiles = new Map(disk.files);

  await expect(openStorage(disk).load()).rejects.toMatchObject({ code });

  expect(disk.files).toEqual(expectedFiles);
});

test('an unreadable temporary file is not skipped for an older copy', async () => {
  const disk = await createDiskAfterSaves(FIRST, SECOND);
  await interruptSave(disk, THIRD, 4);
  const storage = openStorage(disk);
  failOperation(disk, 'read', 'notebook.tmp.json');

  await expect(storage.load()).rejects.toMatchObject({ code: 'notebookUnreadable' });
});

test('replacing a damaged file keeps it', async () => {
  const disk = createDisk();
  disk.putDocument('notebook.json', 'damaged text');

  await openStorage(disk).replaceDamaged(FIRST, 'copy');

  expect(readDocumentText(disk, 'damaged/notebook-copy.json')).toBe('damaged text');
});

test.each([0, 1])('an erase interrupted after step %i never loads an older copy', async (stepCount) => {
  const disk = await createDiskAfterSaves(FIRST, SECOND);
  const storage = openStorage(disk);
  interruptAfter(disk, stepCount);

  expect(() => storage.erase()).toThrow('Injected interruption');

  expect(await openStorage(disk).load()).toEqual(SECOND);
});
