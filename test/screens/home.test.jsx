import { screen } from '@testing-library/react-native';
import { getInitials } from '../../src/domain/initials';
import {
  advanceTime,
  dropRow,
  getButton,
  getListOutline,
  launchApp,
  matchRow,
  openRow,
  openShopMenu,
  performAccessibilityAction,
  pressButton,
  pressAndroidBack,
  restartApp,
  searchText,
  selectOption,
  swipeOrder,
  typeText,
} from '../support/app';
import { buildNotebook, buildOrder, buildShop } from '../support/builders';

// Each rendered avatar calls getInitials, which shows which rows have rendered.
jest.mock('../../src/domain/initials', () => ({
  getInitials: jest.fn(jest.requireActual('../../src/domain/initials').getInitials),
}));

const SHOPS = ['A', 'B', 'C', 'D'].map((id, manualOrder) => buildShop({ id, manualOrder, pinned: manualOrder < 2 }));

function launchWithShops(fields) {
  return launchApp({ notebook: buildNotebook({ shops: SHOPS, ...fields }) });
}

test('a row shows the initials, name, first usual order and usual count', async () => {
  const orders = [
    buildOrder({ id: 'Bun', position: 1 }),
    buildOrder({ id: 'Latte' }),
    buildOrder({ id: 'Tea', state: 'tried' }),
  ];
  await launchApp({ notebook: buildNotebook({ shops: [buildShop({ name: 'Harbor Coffee' })], orders }) });

  expect(screen.getByTestId('shop-row')).toHaveTextContent('HCHarbor CoffeeLatte2 usual');
});

test('the sort mode survives a restart', async () => {
  const phone = await launchWithShops();

  await selectOption('Added');
  await restartApp(phone);

  expect(screen.getByRole('radio', { name: 'Added' })).toBeChecked();
});

test('Recently viewed lists the latest shop first', async () => {
  await launchWithShops();

  for (const name of ['C', 'A']) {
    await openRow(name);
    await pressButton('Back');
  }

  const labels = screen.getAllByLabelText(/^Recently viewed: /).map((tile) => tile.props.accessibilityLabel);
  expect(labels).toEqual(['Recently viewed: A', 'Recently viewed: C']);
});

test('the delete dialog counts what goes with the shop', async () => {
  await launchApp({
    notebook: buildNotebook({ orders: [buildOrder({ photoId: 'dish' }), buildOrder({ id: 'egg' })] }),
  });

  await openShopMenu('shop');
  await pressButton('Delete');

  expect(screen.getByText('Its 2 orders and 1 photo will be deleted too.')).toBeOnTheScreen();
});

test('Android Back closes the delete dialog without deleting', async () => {
  await launchWithShops();
  await openShopMenu('D');
  await pressButton('Delete');

  await pressAndroidBack();

  expect(getListOutline()).toContain('D');
});

test('a name that looks like a placeholder is shown as typed', async () => {
  await launchApp({ notebook: buildNotebook({ shops: [buildShop({ name: 'A, %{name} $& {{x}}' })] }) });

  await openShopMenu('A');
  await pressButton('Delete');

  expect(screen.getByText('Delete A, %{name} $& {{x}}?')).toBeOnTheScreen();
});

test('a screen reader action does what the long-press menu does', async () => {
  await launchWithShops();

  await performAccessibilityAction(getButton(matchRow('A')), 'Unpin');

  expect(getListOutline()).toEqual(['Pinned, 1', 'B', 'All shops, 3', 'A', 'C', 'D']);
});

test.each([
  ['above', 5, 1, ['A', 'B', 'All shops, 2', 'D', 'C']],
  ['below', 1, 5, ['B', 'A', 'All shops, 2', 'C', 'D']],
])('a drop %s its section lands at the edge of that section', async (_, from, to, expectedRows) => {
  await launchWithShops({ sortMode: 'manual' });

  await dropRow(from, to);

  expect(getListOutline()).toEqual(['Pinned, 2', ...expectedRows]);
});

test('a screen reader action does what a drag does', async () => {
  await launchWithShops({ sortMode: 'manual' });

  await performAccessibilityAction(getButton('Reorder D'), 'Move up');

  expect(getListOutline().slice(-2)).toEqual(['D', 'C']);
});

test("a change to one shop's orders re-renders no other shop's row", async () => {
  await launchWithShops({ orders: [buildOrder({ shopId: 'C', state: 'tried' })] });
  await openRow('C');
  getInitials.mockClear();

  await swipeOrder('order', 120);

  expect(new Set(getInitials.mock.calls.flat())).toEqual(new Set(['C']));
});

test("opening a shop re-renders no other shop's row", async () => {
  await launchWithShops();
  getInitials.mockClear();

  await openRow('C');

  expect(new Set(getInitials.mock.calls.flat())).toEqual(new Set(['C']));
});

test("pinning in Manual mode re-renders no other shop's row", async () => {
  await launchWithShops({ sortMode: 'manual' });
  getInitials.mockClear();

  await performAccessibilityAction(getButton(matchRow('D')), 'Pin');

  expect(new Set(getInitials.mock.calls.flat())).toEqual(new Set(['D']));
});

describe('search', () => {
  function launchForSearch() {
    const shops = [buildShop({ name: 'Onion Bros' }), buildShop({ id: 'other', name: '松屋', reading: 'まつや' })];
    const orders = [buildOrder({ id: 'Shio', shopId: 'other', state: 'tried', memo: 'Light\nmore green onion' })];
    return launchApp({ notebook: buildNotebook({ shops, orders }) });
  }

  test('waits for 150 ms of idle time', async () => {
    await launchForSearch();

    await typeText('Search shops, orders and memos', 'onion');
    await advanceTime(149);
    expect(screen.queryByTestId('order-result')).toBeNull();
    await advanceTime(1);
    expect(screen.getByTestId('order-result')).toBeOnTheScreen();
  });

  test('groups the results as Shops and Orders', async () => {
    await launchForSearch();

    await searchText('onion');

    expect(getListOutline()).toEqual(['Shops, 1', 'Onion Bros', 'Orders, 1']);
  });

  test('an order result shows the matching memo line, its shop and its state', async () => {
    await launchForSearch();

    await searchText('onion');

    expect(getButton('Shio, more green onion, 松屋, Tried')).toBeOnTheScreen();
  });

  test('a match on the reading shows the reading, highlighted', async () => {
    await launchForSearch();

    await searchText('マツ');

    expect(screen.getByTestId('search-match')).toHaveTextContent('まつ');
  });

  test('a shop result opens the shop', async () => {
    await launchForSearch();
    await searchText('まつや');

    await openRow('松屋');

    expect(screen.getByTestId('shop-summary')).toHaveTextContent('松屋');
  });

  test('names the query when nothing is found', async () => {
    await launchForSearch();

    await searchText('pizza');

    expect(screen.getByText("Nothing found for 'pizza'")).toBeOnTheScreen();
  });

  test('a query that finds nothing can start a new shop', async () => {
    await launchForSearch();
    await searchText('Pizza Sole');

    await pressButton('Add it as a shop');

    expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Pizza Sole');
  });

  test.each([
    ['the clear button', () => pressButton('Clear search')],
    ['Android Back', pressAndroidBack],
  ])('%s returns to the list', async (_, leaveSearch) => {
    await launchForSearch();
    await searchText('pizza');

    await leaveSearch();

    expect(getListOutline()).toEqual(['All shops, 2', '松屋', 'Onion Bros']);
  });

  test('Android Back from a result returns to the results', async () => {
    await launchForSearch();
    await searchText('まつや');
    await openRow('松屋');

    await pressAndroidBack();

    expect(getListOutline()).toEqual(['Shops, 1', '松屋']);
  });
});
