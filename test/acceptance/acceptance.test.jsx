import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advanceTime,
  dropRow,
  getButton,
  getListOutline,
  launchApp,
  matchRow,
  openRow,
  openShopMenu,
  pickPhoto,
  pressButton,
  restartApp,
  searchText,
  selectOption,
  swipeOrder,
  typeText,
  waitForSave,
} from '../support/app';
import { buildNotebook, buildOrder, buildShop, getTimestampAfter } from '../support/builders';
import { listPhotoFiles, readSavedNotebook } from '../support/testPhone';

function buildShops(names) {
  return names.map((id, index) => buildShop({ id, manualOrder: index, createdAt: getTimestampAfter(index) }));
}

test('check 1: empty first run', async () => {
  await launchApp();

  expect(screen.getByText('No shops yet')).toBeOnTheScreen();
  expect(getButton('Add shop')).toBeOnTheScreen();
  expect(screen.queryByText('Recently viewed')).toBeNull();
});

test('check 2: batch entry', async () => {
  await launchApp();

  await pressButton('Add shop');
  await typeText('Shop name', 'Sample Noodle');
  await typeText('Orders', 'Miso ramen\n\nExtra egg\n');
  await pressButton('Save');

  expect(getListOutline()).toEqual(['Usual, 2', 'Miso ramen', 'Extra egg', 'Next to try, 0', 'Tried, 0']);
});

test('check 3: usual first', async () => {
  const orders = [
    buildOrder({ id: 'Shio', state: 'tried', createdAt: getTimestampAfter(1) }),
    buildOrder({ id: 'Miso', state: 'usual', createdAt: getTimestampAfter(2) }),
  ];
  await launchApp({ notebook: buildNotebook({ orders }) });

  await openRow('shop');

  expect(getListOutline()).toEqual(['Usual, 1', 'Miso', 'Next to try, 0', 'Tried, 1', 'Shio']);
});

test('check 4: swipe and undo', async () => {
  const orders = ['Gyoza', 'Tsukemen'].map((id, position) => buildOrder({ id, position, state: 'next' }));
  await launchApp({ notebook: buildNotebook({ orders }) });
  await openRow('shop');

  await swipeOrder('Gyoza', 120);
  expect(getListOutline()).toEqual(['Usual, 0', 'Next to try, 1', 'Tsukemen', 'Tried, 1', 'Gyoza']);
  expect(screen.getByText('Moved to Tried')).toBeOnTheScreen();

  await advanceTime(3500);
  await pressButton('Undo');
  expect(getListOutline()).toEqual(['Usual, 0', 'Next to try, 2', 'Gyoza', 'Tsukemen', 'Tried, 0']);
});

test('check 5: gojūon sort', async () => {
  const shops = [
    buildShop({ id: 'Sakura', reading: 'さくら', createdAt: getTimestampAfter(2) }),
    buildShop({ id: 'Aoi', reading: 'あおい', createdAt: getTimestampAfter(1) }),
  ];
  await launchApp({ notebook: buildNotebook({ shops, sortMode: 'added' }) });

  await selectOption('Gojūon');

  expect(getListOutline()).toEqual(['All shops, 2', 'Aoi', 'Sakura']);
});

test('check 6: pin', async () => {
  const shops = buildShops(['Oldest', 'Middle', 'Newest']);
  const phone = await launchApp({ notebook: buildNotebook({ shops, sortMode: 'added' }) });
  const expectedOutline = ['Pinned, 1', 'Oldest', 'All shops, 2', 'Newest', 'Middle'];

  await openShopMenu('Oldest');
  await pressButton('Pin');
  expect(getListOutline()).toEqual(expectedOutline);

  await restartApp(phone);
  expect(getListOutline()).toEqual(expectedOutline);
});

test('check 7: manual reorder', async () => {
  const phone = await launchApp({
    notebook: buildNotebook({ shops: buildShops(['A', 'B', 'C']), sortMode: 'manual' }),
  });

  await dropRow(3, 1);
  expect(getListOutline()).toEqual(['All shops, 3', 'C', 'A', 'B']);

  await restartApp(phone);
  expect(getListOutline()).toEqual(['All shops, 3', 'C', 'A', 'B']);
});

test('check 8: search on memo', async () => {
  const shops = [buildShop({ name: 'Taco Verde' })];
  const orders = [buildOrder({ id: 'Fish taco' }), buildOrder({ id: 'Al pastor', memo: 'no onions', position: 1 })];
  await launchApp({ notebook: buildNotebook({ shops, orders }) });

  await searchText('ONIONS');
  expect(screen.getByRole('heading', { name: 'Orders, 1' })).toBeOnTheScreen();
  expect(within(screen.getByTestId('order-result')).getByText('Taco Verde')).toBeOnTheScreen();

  await openRow('Al pastor');
  expect(getButton(matchRow('Al pastor'))).toBeSelected();
  expect(getButton(matchRow('Fish taco'))).not.toBeSelected();
});

test('check 9: photo denied', async () => {
  const { device, disk } = await launchApp();
  device.permissions.library = 'denied';
  Linking.openSettings.mockResolvedValue();
  await pressButton('Add shop');
  await typeText('Shop name', 'Aoi');

  await pickPhoto();
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await pressButton('Save');
  await waitForSave();
  expect(readSavedNotebook(disk).shops).toMatchObject([{ name: 'Aoi', photoId: null }]);
});

test('check 10: cascade delete', async () => {
  const orders = ['miso', 'shio'].map((id) => buildOrder({ id, photoId: `${id}-photo` }));
  const { disk } = await launchApp({ notebook: buildNotebook({ shops: buildShops(['shop', 'other']), orders }) });
  await openRow('shop');

  await pressButton('Shop menu');
  await pressButton('Delete shop');
  await pressButton('Delete');
  await waitForSave();

  expect(getListOutline()).toEqual(['All shops, 1', 'other']);
  expect(screen.queryByText('Recently viewed')).toBeNull();
  expect(listPhotoFiles(disk)).toEqual([]);
  await pressButton('Settings');
  expect(screen.getByLabelText('Orders: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 0')).toBeOnTheScreen();
});

test('check 11: offline', async () => {
  const networkCall = jest.fn(() => {
    throw new Error('Network request failed');
  });
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
    Object.defineProperty(globalThis, name, { value: networkCall, configurable: true });
  }
  const { loggedErrors } = await launchApp();

  await pressButton('Add shop');
  await typeText('Shop name', 'Aoi');
  await typeText('Orders', 'Karaage');
  await pickPhoto();
  await pressButton('Save');
  await openRow('Karaage');
  await typeText('Memo', 'less rice');
  await pressButton('Save');
  await pressButton('Back');
  await searchText('less rice');
  await waitForSave();

  expect(getButton('Karaage, less rice, Aoi, Usual')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(loggedErrors).toEqual([]);
  expect(networkCall).not.toHaveBeenCalled();
});
