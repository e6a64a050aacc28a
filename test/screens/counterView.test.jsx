import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getButton, getText, launchApp, openRow, openShopMenu, pressButton } from '../support/app';
import { buildNotebook, buildOrder, buildShop, TIMESTAMP } from '../support/builders';

const NOTEBOOK = buildNotebook({
  shops: [buildShop({ lastViewedAt: TIMESTAMP })],
  orders: [
    buildOrder({ content: '味噌ラーメン 麺かため', memo: '食券: 小ラーメン\nコール: ニンニク少なめ', photoId: 'dish' }),
    buildOrder({ id: 'Gyoza', state: 'next' }),
  ],
});

async function openCounterView() {
  await launchApp({ notebook: NOTEBOOK });
  await pressButton('Recently viewed: shop');
  await pressButton('Counter view');
}

test('two taps from launch show only the usual orders, with their whole memo', async () => {
  await openCounterView();

  expect(screen.getAllByTestId('counter-order').map(getText)).toEqual([
    '味噌ラーメン 麺かため食券: 小ラーメン\nコール: ニンニク少なめ',
  ]);
});

test('shows the full-size photo', async () => {
  await openCounterView();

  expect(screen.getByTestId('photo').props.source.uri).toMatch(/photos\/dish\.jpg$/);
});

test('has no control but Close', async () => {
  await openCounterView();

  expect(screen.getAllByRole('button')).toEqual([getButton('Close')]);
});

test('keeps the screen awake until it closes', async () => {
  await openCounterView();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await pressButton('Close');

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("opens from Home's long-press menu", async () => {
  await launchApp({ notebook: NOTEBOOK });

  await openShopMenu('shop');
  await pressButton('Counter view');

  expect(screen.getByTestId('counter-order')).toBeOnTheScreen();
});

test.each([
  ['Shop detail', openRow],
  ['the long-press menu', openShopMenu],
])('%s does not offer it for a shop without usual orders', async (_, open) => {
  await launchApp({ notebook: buildNotebook({ orders: [buildOrder({ state: 'tried' })] }) });

  await open('shop');

  expect(screen.queryByRole('button', { name: 'Counter view' })).toBeNull();
});
