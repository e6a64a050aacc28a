import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import { createDisk } from '../fakes/disk';
import {
  advanceTime,
  getButton,
  getListOutline,
  launchApp,
  pressButton,
  selectOption,
  typeText,
  waitForSave,
} from '../support/app';
import { createBackup } from '../support/backups';
import { buildNotebook, buildShop } from '../support/builders';
import { clearFaults, createDiskWith, failOperation, readDocumentText, readSavedNotebook } from '../support/testPhone';

function createDamagedDisk(previousNotebook) {
  const disk = createDisk();
  disk.putDocument('notebook.json', 'damaged text');
  if (previousNotebook) disk.putDocument('notebook.previous.json', JSON.stringify(previousNotebook));
  return disk;
}

function readDamagedCopies(disk) {
  return disk.listPaths(`${disk.documentUri}damaged/`).map((name) => readDocumentText(disk, `damaged/${name}`));
}

test('the splash screen stays until the notebook has loaded', async () => {
  await launchApp({ preparePhone: ({ services }) => (services.notebookStorage.load = () => new Promise(() => {})) });

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen gives way to the recovery screen', async () => {
  await launchApp({ disk: createDamagedDisk() });

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('leaving the foreground saves at once', async () => {
  const { disk } = await launchApp({ notebook: buildNotebook() });
  await selectOption('Added');

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await advanceTime(0);

  expect(readSavedNotebook(disk).prefs.sortMode).toBe('added');
});

test('Retry opens the notebook once it can be read', async () => {
  const disk = createDiskWith(buildNotebook());
  failOperation(disk, 'read');
  await launchApp({ disk });
  expect(screen.getByText('Can’t open your notebook')).toBeOnTheScreen();

  clearFaults(disk);
  await pressButton('Retry');

  expect(getListOutline()).toEqual(['All shops, 1', 'shop']);
});

test('a Retry that fails says so', async () => {
  await launchApp({ disk: createDamagedDisk() });

  await pressButton('Retry');

  expect(screen.getByText('It still can’t be opened.')).toBeOnTheScreen();
});

test('a newer notebook asks for an update', async () => {
  await launchApp({ notebook: buildNotebook({ prefs: { schemaVersion: 2 } }) });

  expect(screen.getByText('Update Teiban')).toBeOnTheScreen();
});

test('an invalid previous copy is not offered', async () => {
  await launchApp({ disk: createDamagedDisk({ shops: 'invalid' }) });

  expect(screen.queryByRole('button', { name: 'Use the previous copy' })).toBeNull();
});

test('the previous copy opens, and the damaged file is kept', async () => {
  const { disk } = await launchApp({ disk: createDamagedDisk(buildNotebook()) });

  await pressButton('Use the previous copy');

  expect(getListOutline()).toEqual(['All shops, 1', 'shop']);
  expect(readDamagedCopies(disk)).toEqual(['damaged text']);
});

test('a backup is merged into the previous copy, and the damaged file is kept', async () => {
  const backupBytes = await createBackup(buildNotebook({ shops: [buildShop({ id: 'backup' })] }));
  const { disk, user } = await launchApp({ disk: createDamagedDisk(buildNotebook()) });
  user.chooseFile = async () => backupBytes;

  await pressButton('Restore from a backup');
  await pressButton('Restore');

  expect(getListOutline()).toEqual(['All shops, 2', 'backup', 'shop']);
  expect(readDamagedCopies(disk)).toEqual(['damaged text']);
});

test('a new notebook starts after confirmation, and the damaged file is kept', async () => {
  const { disk } = await launchApp({ disk: createDamagedDisk() });

  await pressButton('Start a new notebook');
  await pressButton('Start new');

  expect(screen.getByText('No shops yet')).toBeOnTheScreen();
  expect(readDamagedCopies(disk)).toEqual(['damaged text']);
});

describe('a failed save', () => {
  async function failSave() {
    const phone = await launchApp();
    failOperation(phone.disk, 'write');
    await pressButton('Add shop');
    await typeText('Shop name', 'Aoi');
    await typeText('Orders', 'Karaage');
    await pressButton('Save');
    await waitForSave();
    return phone;
  }

  test('is shown, beside what was typed', async () => {
    await failSave();

    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
    expect(getListOutline()).toContain('Karaage');
  });

  test('reaches the disk on Retry', async () => {
    const { disk } = await failSave();
    clearFaults(disk);

    await pressButton('Retry');

    expect(readSavedNotebook(disk).orders).toMatchObject([{ content: 'Karaage' }]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('says so when Retry fails too', async () => {
    await failSave();

    await pressButton('Retry');

    expect(screen.getByText('Still not saved')).toBeOnTheScreen();
  });
});

test('a render error shows the error screen, and Retry returns to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await launchApp();
  services.notebookStorage.getSize = () => {
    throw new Error('Injected render error');
  };

  await pressButton('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Retry');

  expect(getButton('Add shop')).toBeOnTheScreen();
  consoleError.mockRestore();
});
