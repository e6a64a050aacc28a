import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { version } from '../../package.json';
import { createDisk } from '../fakes/disk';
import { advanceTime, getListOutline, launchApp, pressButton, typeText, waitForSave } from '../support/app';
import { createBackup } from '../support/backups';
import { buildNotebook, buildOrder, buildPhoto, buildShop } from '../support/builders';
import { createDiskWith, failOperation } from '../support/testPhone';

const NOTEBOOK = buildNotebook({
  shops: [buildShop({ photoId: 'photo' })],
  orders: [buildOrder(), buildOrder({ id: 'egg', position: 1 })],
  photos: [buildPhoto({ ownerType: 'shop', ownerId: 'shop', bytes: 3_350_000 })],
});

async function openSettings(disk = createDiskWith(NOTEBOOK)) {
  const phone = await launchApp({ disk });
  await pressButton('Settings');
  return phone;
}

async function deleteAllData(typedText) {
  await pressButton('Delete all data');
  await typeText('Type “delete” to confirm', typedText);
  await pressButton('Delete');
}

test('summarizes the storage', async () => {
  await openSettings();

  for (const label of ['Shops: 1', 'Orders: 2', 'Photos: 1', 'MB used: 3.4']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(`Teiban ${version}`)).toBeOnTheScreen();
});

test('Delete all data refuses another word', async () => {
  const { disk } = await openSettings();

  await deleteAllData('yes');

  expect(screen.getByText('That doesn’t match “delete”')).toBeOnTheScreen();
  expect(disk.getDocument('notebook.json')).toBeDefined();
});

test('Delete all data removes every file and cached image', async () => {
  const { disk } = await openSettings();
  for (const path of ['notebook.previous.json', 'damaged/notebook-1.json', 'draft.json'])
    disk.putDocument(path, 'text');
  for (const path of ['ImagePicker/1.jpg', 'backup-outgoing/backup.tar']) disk.putFile(disk.cacheUri + path, 'bytes');

  await deleteAllData('ＤＥＬＥＴＥ');
  await waitForSave();

  expect([...disk.files.keys()]).toEqual([]);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(screen.getByText('No shops yet')).toBeOnTheScreen();
});

test('Delete all data takes the Japanese word in Japanese', async () => {
  await launchApp({ notebook: NOTEBOOK, languages: ['ja'] });
  await pressButton('設定');
  await pressButton('すべてのデータを削除');

  await typeText('確認のため「削除」と入力', '削除');
  await pressButton('削除');

  expect(screen.getByText('お店はまだありません')).toBeOnTheScreen();
});

test('Delete all data reports a failure', async () => {
  const { disk } = await openSettings();
  failOperation(disk, 'delete', 'photos/');

  await deleteAllData('delete');

  expect(screen.getByText('Couldn’t delete everything')).toBeOnTheScreen();
});

test('Save a backup shares one file, and does not claim that it was saved', async () => {
  const { user } = await openSettings();

  await pressButton('Save a backup');

  expect(user.receivedFiles).toHaveLength(1);
  expect(screen.getByText(/can’t tell whether the file was saved/)).toBeOnTheScreen();
});

test("a backup's progress does not measure the storage again", async () => {
  const { services } = await openSettings();
  const getSize = jest.spyOn(services.notebookStorage, 'getSize');

  await pressButton('Save a backup');

  expect(getSize).not.toHaveBeenCalled();
});

test('a backup in progress can be cancelled', async () => {
  const { user, services, disk } = await openSettings();
  const { readFile } = services.photoStorage;
  services.photoStorage.readFile = (path) => new Promise((resolve) => setTimeout(() => resolve(readFile(path)), 500));
  await pressButton('Save a backup');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await pressButton('Cancel');
  await advanceTime(2000);

  expect(user.receivedFiles).toEqual([]);
  expect(disk.listPaths(disk.cacheUri)).toEqual([]);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

describe('restore', () => {
  async function pickBackup({ user }, bytes) {
    user.chooseFile = async () => bytes;
    await pressButton('Restore from a backup');
  }

  test('first shows the date and what will be added', async () => {
    const backupBytes = await createBackup(NOTEBOOK);

    await pickBackup(await openSettings(createDisk()), backupBytes);

    expect(screen.getByText(/^Saved Jun [12], 2026/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New orders, 2')).toBeOnTheScreen();
  });

  test('Cancel in the preview leaves no file', async () => {
    const backupBytes = await createBackup(NOTEBOOK);
    const phone = await launchApp();
    await pickBackup(phone, backupBytes);

    await pressButton('Cancel');

    expect([...phone.disk.files.keys()].filter((uri) => uri.startsWith('file:'))).toEqual([]);
  });

  test('works from the empty Home screen', async () => {
    const backupBytes = await createBackup(NOTEBOOK);
    await pickBackup(await launchApp(), backupBytes);

    await pressButton('Restore');
    await pressButton('Done');

    expect(getListOutline()).toEqual(['All shops, 1', 'shop']);
  });

  test('says so when there is nothing to restore', async () => {
    const backupBytes = await createBackup(NOTEBOOK);

    await pickBackup(await openSettings(), backupBytes);

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('names the cause of a refusal', async () => {
    await pickBackup(await openSettings(), Uint8Array.of(1, 2, 3));

    expect(screen.getByText('Not a Teiban backup')).toBeOnTheScreen();
  });
});
