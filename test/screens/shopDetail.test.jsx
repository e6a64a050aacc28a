import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  advanceTime,
  dropRow,
  getButton,
  getListOutline,
  launchApp,
  matchRow,
  openRow,
  performAccessibilityAction,
  pressButton,
  swipeOrder,
  typeText,
  waitForSave,
} from '../support/app';
import { buildNotebook, buildOrder } from '../support/builders';
import { readSavedNotebook } from '../support/testPhone';

const ORDERS = [
  buildOrder({ id: 'Miso', memo: 'First line\nSecond line' }),
  buildOrder({ id: 'Egg', position: 1 }),
  buildOrder({ id: 'Gyoza', state: 'next' }),
  buildOrder({ id: 'Shio', state: 'tried' }),
];
const INITIAL_OUTLINE = ['Usual, 2', 'Miso', 'Egg', 'Next to try, 1', 'Gyoza', 'Tried, 1', 'Shio'];

async function openShop(orders = ORDERS) {
  const phone = await launchApp({ notebook: buildNotebook({ orders }) });
  await openRow('shop');
  return phone;
}

test('an empty shop invites the first order', async () => {
  await openShop([]);

  expect(screen.getByText('No orders yet. Add your usual.')).toBeOnTheScreen();
});

test('a row shows only the first line of its memo', async () => {
  await openShop();

  expect(getButton(matchRow('Miso'))).toHaveTextContent('MisoFirst line');
});

test('Add orders appends to the section', async () => {
  await openShop();

  await pressButton('Add orders');
  await typeText('Orders', 'Rice');
  await pressButton('Save');

  expect(getListOutline().slice(0, 4)).toEqual(['Usual, 3', 'Miso', 'Egg', 'Rice']);
});

test('a right swipe promotes a tried order to the end of Usual', async () => {
  await openShop();

  await swipeOrder('Shio', 120);

  expect(getListOutline().slice(0, 4)).toEqual(['Usual, 3', 'Miso', 'Egg', 'Shio']);
});

test('a state change plays a haptic', async () => {
  await openShop();

  await swipeOrder('Shio', 120);

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['on a usual order', 'Miso', 120, {}],
  ['that is too short', 'Gyoza', 30, {}],
  ['from the screen edge', 'Gyoza', 200, { startX: 18 }],
  ['that the system cancels', 'Gyoza', 200, { endState: State.CANCELLED }],
])('a right swipe %s changes nothing', async (_, orderId, distance, options) => {
  await openShop();

  await swipeOrder(orderId, distance, options);

  expect(getListOutline()).toEqual(INITIAL_OUTLINE);
});

test('a left swipe offers the other states', async () => {
  await openShop();

  await swipeOrder('Gyoza', -120);
  await pressButton('Move to Usual');

  expect(getListOutline().slice(0, 4)).toEqual(['Usual, 3', 'Miso', 'Egg', 'Gyoza']);
});

test('swiping another row closes the open one', async () => {
  await openShop();

  await swipeOrder('Gyoza', -120);
  await swipeOrder('Miso', -120);

  expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
});

test('a swipe deletion can be undone', async () => {
  await openShop();
  await swipeOrder('Miso', -120);

  await pressButton('Delete');
  expect(getListOutline()).not.toContain('Miso');
  await pressButton('Undo');
  expect(getListOutline()).toEqual(INITIAL_OUTLINE);
});

test('Undo restores the whole stored record', async () => {
  const { disk } = await openShop();
  await swipeOrder('Gyoza', 120);
  await waitForSave();

  await pressButton('Undo');
  await waitForSave();

  expect(readSavedNotebook(disk).orders).toEqual(ORDERS);
});

test('Undo reverts the latest change only', async () => {
  await openShop();
  await swipeOrder('Gyoza', 120);
  await swipeOrder('Shio', 120);

  await pressButton('Undo');

  expect(getListOutline()).toEqual(['Usual, 2', 'Miso', 'Egg', 'Next to try, 0', 'Tried, 2', 'Shio', 'Gyoza']);
});

test('Undo is gone after 4 seconds', async () => {
  await openShop();
  await swipeOrder('Gyoza', 120);

  await advanceTime(4000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo stays longer with a screen reader', async () => {
  await openShop();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await swipeOrder('Gyoza', 120);

  await advanceTime(25000);

  expect(getButton('Undo')).toBeOnTheScreen();
});

test('a screen reader action changes the state, and the toast is announced', async () => {
  await openShop();

  await performAccessibilityAction(getButton(matchRow('Gyoza')), 'Move to Tried');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Moved to Tried, Undo');
});

test('Order edit saves the content', async () => {
  await openShop();

  await openRow('Gyoza');
  await typeText('Order', ' Fried gyoza ');
  await pressButton('Save');

  expect(getListOutline()).toContain('Fried gyoza');
});

test('Order edit deletes after confirmation', async () => {
  await openShop();
  await openRow('Gyoza');

  await pressButton('Delete');
  expect(screen.getByText('Delete this order?')).toBeOnTheScreen();
  await pressButton('Delete');

  expect(getListOutline()).not.toContain('Gyoza');
});

test('the header pins the shop', async () => {
  await openShop();

  await pressButton('Pin');
  await pressButton('Back');

  expect(getListOutline()).toEqual(['Pinned, 1', 'shop']);
});

test('reordering changes the first usual order on Home', async () => {
  await openShop();
  await pressButton('Shop menu');
  await pressButton('Reorder orders');

  await dropRow(2, 1);
  await pressButton('Back');
  await pressButton('Back');

  expect(getButton('shop, Egg, 2 usual')).toBeOnTheScreen();
});
