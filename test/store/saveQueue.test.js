import { createNotebookStore } from '../../src/store/createNotebookStore';
import { createDisk } from '../fakes/disk';
import { createMemoryNotebookStorage } from '../fakes/memoryNotebookStorage';
import { buildNotebook, buildOrder, buildShop } from '../support/builders';
import {
  clearFaults,
  createDiskWith,
  createTestPhone,
  failOperation,
  launchStore,
  listPhotoFiles,
  readDocumentText,
  readSavedNotebook,
} from '../support/testPhone';

const PHOTO_FILES = ['photos/dish.jpg', 'photos/dish.thumb.jpg'];
const waitForSaves = () => jest.advanceTimersByTimeAsync(2000);

async function launchWithMemoryStorage() {
  const notebookStorage = createMemoryNotebookStorage(buildNotebook());
  const { actions } = createNotebookStore({ ...createTestPhone().services, notebookStorage }).getState();
  await actions.loadNotebook();
  return { actions, notebookStorage };
}

function launchWithPhoto() {
  return launchStore(createDiskWith(buildNotebook({ orders: [buildOrder({ photoId: 'dish' })] })));
}

test('starts no save while another is in progress', async () => {
  const { actions, notebookStorage } = await launchWithMemoryStorage();

  for (const sortMode of ['added', 'manual']) {
    actions.setSortMode(sortMode);
    await waitForSaves();
  }

  expect(notebookStorage.pendingSaves).toHaveLength(1);
});

test('saves a change that was made during a save', async () => {
  const { actions, notebookStorage } = await launchWithMemoryStorage();
  actions.setSortMode('added');
  await waitForSaves();
  actions.setSortMode('manual');

  notebookStorage.finishSave();
  await waitForSaves();
  notebookStorage.finishSave();

  expect(notebookStorage.notebook.prefs.sortMode).toBe('manual');
});

test('does not save a view during the screen transition', async () => {
  const { actions, notebookStorage } = await launchWithMemoryStorage();

  actions.recordShopView('shop');

  await jest.advanceTimersByTimeAsync(1000);
  expect(notebookStorage.pendingSaves).toHaveLength(0);
  await waitForSaves();
  expect(notebookStorage.pendingSaves).toHaveLength(1);
});

test('never saves over a notebook that failed to load', async () => {
  const disk = createDisk();
  disk.putDocument('notebook.json', 'damaged text');
  const { actions } = await launchStore(disk);

  await actions.flushSaves();

  expect(readDocumentText(disk, 'notebook.json')).toBe('damaged text');
});

test('keeps the files of a deleted order until its Undo expires', async () => {
  const { actions, disk } = await launchWithPhoto();

  actions.deleteOrder('order');
  await waitForSaves();
  expect(listPhotoFiles(disk)).toEqual(PHOTO_FILES);

  actions.expireUndo();
  await waitForSaves();
  expect(listPhotoFiles(disk)).toEqual([]);
});

test('keeps the files of a deleted shop until the deletion is saved', async () => {
  const { actions, disk } = await launchWithPhoto();
  failOperation(disk, 'write');

  actions.deleteShop('shop');
  await waitForSaves();

  expect(listPhotoFiles(disk)).toEqual(PHOTO_FILES);
});

describe('a failed file deletion', () => {
  async function failDeletion() {
    const phone = await launchWithPhoto();
    failOperation(phone.disk, 'delete', 'dish.jpg');
    phone.actions.deleteShop('shop');
    await waitForSaves();
    return phone;
  }

  test('is logged once', async () => {
    expect((await failDeletion()).loggedErrors).toMatchObject([{ message: 'Injected delete failure' }]);
  });

  test('stays queued in the saved document', async () => {
    expect(readSavedNotebook((await failDeletion()).disk).pendingFileDeletions).toEqual(['photos/dish.jpg']);
  });

  test('is retried at the next launch', async () => {
    const { disk } = await failDeletion();
    clearFaults(disk);

    await launchStore(disk);

    expect(listPhotoFiles(disk)).toEqual([]);
  });
});

test('a queued file that is already gone counts as deleted', async () => {
  const { getNotebook } = await launchStore(createDiskWith(buildNotebook({ pendingFileDeletions: PHOTO_FILES })));

  expect(getNotebook().pendingFileDeletions).toEqual([]);
});

test('a queued file that a record still references is not deleted', async () => {
  const notebook = buildNotebook({ shops: [buildShop({ photoId: 'dish' })], pendingFileDeletions: PHOTO_FILES });

  const { disk } = await launchStore(createDiskWith(notebook));

  expect(listPhotoFiles(disk)).toEqual(PHOTO_FILES);
});

test('a launch deletes photo files that nothing references', async () => {
  const disk = createDiskWith(buildNotebook());
  disk.putDocument('photos/orphan.jpg', 'bytes');

  await launchStore(disk);

  expect(listPhotoFiles(disk)).toEqual([]);
});

test('a launch keeps unreferenced photo files while a damaged copy exists', async () => {
  const disk = createDiskWith(buildNotebook());
  disk.putDocument('photos/orphan.jpg', 'bytes');
  disk.putDocument('damaged/notebook-1.json', 'damaged text');

  await launchStore(disk);

  expect(listPhotoFiles(disk)).toEqual(['photos/orphan.jpg']);
});
