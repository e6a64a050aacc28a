import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getButton,
  getListOutline,
  launchApp,
  openShopMenu,
  pressButton,
  pressAndroidBack,
  selectOption,
  typeText,
  waitForSave,
} from '../support/app';
import { buildNotebook, buildShop } from '../support/builders';
import { readSavedNotebook } from '../support/testPhone';

async function openAddShop(notebook) {
  const phone = await launchApp({ notebook });
  await pressButton('Add shop');
  return phone;
}

test('focuses the name field', async () => {
  await openAddShop();

  expect(screen.getByLabelText('Shop name')).toHaveProp('autoFocus', true);
});

test('rejects a blank name inline', async () => {
  await openAddShop();

  await typeText('Shop name', '　');
  await pressButton('Save');

  expect(screen.getByText('Enter a shop name')).toBeOnTheScreen();
});

test('counts the orders as they are typed', async () => {
  await openAddShop();

  await typeText('Orders', '・味玉\n\n2. Latte');

  expect(screen.getByText('One per line · 2 orders')).toBeOnTheScreen();
});

test('saves the batch in the chosen state', async () => {
  await openAddShop();
  await typeText('Shop name', 'Aoi');
  await typeText('Orders', 'Gyoza');

  await selectOption('Next to try');
  await pressButton('Save');

  expect(getListOutline()).toEqual(['Usual, 0', 'Next to try, 1', 'Gyoza', 'Tried, 0']);
});

test('an over-long line blocks saving, and its text stays in the box', async () => {
  const ordersText = `Gyoza\n${'a'.repeat(121)}`;
  await openAddShop();
  await typeText('Shop name', 'Aoi');

  await typeText('Orders', ordersText);
  await pressButton('Save');

  expect(screen.getByText('Line 2 is longer than 120 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders')).toHaveDisplayValue(ordersText);
});

test('suggests a reading for a name that starts with kanji', async () => {
  await openAddShop();

  await typeText('Shop name', '𠮷田屋');

  expect(screen.getByText('Add a reading to sort this name by its sound.')).toBeOnTheScreen();
});

test('a double tap on Save saves once', async () => {
  const { disk } = await openAddShop();
  await typeText('Shop name', 'Aoi');

  fireEvent.press(getButton('Save'));
  fireEvent.press(getButton('Save'));
  await advanceTime(0);
  await waitForSave();

  expect(readSavedNotebook(disk).shops).toHaveLength(1);
});

test('Cancel closes an unchanged form at once', async () => {
  await openAddShop();

  await pressButton('Cancel');

  expect(screen.getByText('No shops yet')).toBeOnTheScreen();
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Android Back', pressAndroidBack],
])('%s asks before discarding changes', async (_, leaveForm) => {
  await openAddShop();
  await typeText('Memo', 'Cash only');

  await leaveForm();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('swiping the sheet down asks before discarding changes', async () => {
  await openAddShop();
  await typeText('Memo', 'Cash only');

  fireEvent(screen.getByLabelText('Memo'), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await advanceTime(50);

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Keep editing keeps the typed text', async () => {
  await openAddShop();
  await typeText('Shop name', 'Aoi');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Aoi');
});

test('Discard saves nothing', async () => {
  await openAddShop();
  await typeText('Shop name', 'Aoi');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.getByText('No shops yet')).toBeOnTheScreen();
});

test('saving an edit from Home opens the shop', async () => {
  await launchApp({ notebook: buildNotebook() });
  await openShopMenu('shop');
  await pressButton('Edit');

  await typeText('Shop name', 'Renamed');
  await pressButton('Save');

  expect(screen.getByTestId('shop-summary')).toHaveTextContent('Renamed');
});

describe('a duplicate name', () => {
  async function typeDuplicateName() {
    const phone = await openAddShop(buildNotebook({ shops: [buildShop({ name: 'ガスト' })] }));
    await typeText('Shop name', 'がすと');
    return phone;
  }

  test('shows a warning', async () => {
    await typeDuplicateName();

    expect(screen.getByText('You already have ガスト.')).toBeOnTheScreen();
  });

  test('can still be saved', async () => {
    const { disk } = await typeDuplicateName();

    await pressButton('Save');
    await waitForSave();

    expect(readSavedNotebook(disk).shops).toHaveLength(2);
  });

  test("carries the typed orders into the existing shop's Add orders", async () => {
    const { disk } = await typeDuplicateName();
    await typeText('Orders', 'Hamburg steak');

    await pressButton('Open that shop');
    await pressButton('Save');
    await waitForSave();

    expect(readSavedNotebook(disk).orders).toMatchObject([{ shopId: 'shop', content: 'Hamburg steak' }]);
  });

  test('asks before dropping a typed memo', async () => {
    await typeDuplicateName();
    await typeText('Memo', 'Cash only');

    await pressButton('Open that shop');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
