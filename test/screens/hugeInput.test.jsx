import { screen } from '@testing-library/react-native';
import { launchApp, openRow, pressButton, searchText, typeText } from '../support/app';
import { buildNotebook, buildOrder } from '../support/builders';

const MEGABYTE_TEXT = 'あ a'.repeat(350_000);

async function openOrderEdit() {
  await openRow('shop');
  await openRow('order');
}

async function openAddOrders() {
  await openRow('shop');
  await pressButton('Add orders');
}

const openAddShop = () => pressButton('Add shop');

beforeEach(() => launchApp({ notebook: buildNotebook({ orders: [buildOrder()] }) }));

test.each([
  ['Add shop', 'Shop name', openAddShop, 'Use 60 characters or fewer'],
  ['Add shop', 'Reading in kana', openAddShop, 'Use 60 characters or fewer'],
  ['Add shop', 'Memo', openAddShop, 'Use 500 characters or fewer'],
  ['Add shop', 'Orders', openAddShop, 'Line 1 is longer than 120 characters'],
  ['Add orders', 'Orders', openAddOrders, 'Line 1 is longer than 120 characters'],
  ['Order edit', 'Order', openOrderEdit, 'Use 120 characters or fewer'],
  ['Order edit', 'Memo', openOrderEdit, 'Use 500 characters or fewer'],
])('%s refuses 1 MB in %s', async (_, label, openForm, expectedMessage) => {
  await openForm();

  await typeText(label, MEGABYTE_TEXT);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Add orders refuses 1 MB of short lines', async () => {
  await openAddOrders();

  await typeText('Orders', 'a\n'.repeat(500_000));

  expect(screen.getByText('Add up to 50 orders at a time. Line 51 is over the limit.')).toBeOnTheScreen();
});

test('search refuses 1 MB', async () => {
  await searchText(MEGABYTE_TEXT);

  expect(screen.getByText('That search is too long')).toBeOnTheScreen();
});

test('Delete all data refuses 1 MB', async () => {
  await pressButton('Settings');
  await pressButton('Delete all data');

  await typeText('Type “delete” to confirm', MEGABYTE_TEXT);
  await pressButton('Delete');

  expect(screen.getByText('That doesn’t match “delete”')).toBeOnTheScreen();
});
