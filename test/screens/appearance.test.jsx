import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import en from '../../src/i18n/en';
import ja from '../../src/i18n/ja';
import { AVATAR_GRADIENTS, THEMES, TONES, TOUCH_TARGET } from '../../src/utils/theme';
import { launchApp, openRow, openShopMenu, pressButton, searchText, selectOption, swipeOrder } from '../support/app';
import { buildNotebook, buildOrder, buildShop, TIMESTAMP } from '../support/builders';

function listStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  const describeStrings = (strings) =>
    listStrings(strings).map(([key, text]) => [key, text.match(/%\{\w+\}/g)?.sort()]);

  expect(describeStrings(ja)).toEqual(describeStrings(en));
});

test.each([
  [['ja', 'en'], 'お店はまだありません'],
  [['fr', 'ja'], 'お店はまだありません'],
  [['fr'], 'No shops yet'],
])('the phone languages %j show %j', async (languages, expectedText) => {
  await launchApp({ languages });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the theme follows the phone's dark mode", async () => {
  useColorScheme.mockReturnValue('dark');
  await launchApp();

  expect(screen.getByText('No shops yet')).toHaveStyle({ color: THEMES.dark.colors.text });
  useColorScheme.mockReturnValue('light');
});

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', ...TONES].flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['onFilled', tone],
  ]),
  ['textSecondary', 'primaryTint'],
  ['onHeader', 'headerStart'],
  ['onHeader', 'headerEnd'],
  ['onHeader', 'viewer'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors }) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (textToken, backgroundToken) => {
    expect(getContrastRatio(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(AVATAR_GRADIENTS.flat())('initials on %s meet WCAG AA', (gradientColor) => {
    expect(getContrastRatio(colors.onHeader, gradientColor)).toBeGreaterThanOrEqual(4.5);
  });

  test('an input border meets WCAG AA for controls', () => {
    expect(getContrastRatio(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ['Home in Manual mode', [() => selectOption('Manual')]],
  ['search', [() => searchText('order')]],
  ['the shop menu', [() => openShopMenu('shop')]],
  ['Add shop', [() => pressButton('Add shop')]],
  ['Shop detail', [() => openRow('shop'), () => swipeOrder('order', -120), () => pressButton('Move to Tried')]],
  ['Order edit', [() => openRow('shop'), () => openRow('order')]],
  ['Settings', [() => pressButton('Settings')]],
  ['a dialog', [() => pressButton('Settings'), () => pressButton('Delete all data')]],
])('every control of %s has a label and a 48-point target', async (_, steps) => {
  const shops = [buildShop({ photoId: 'front', lastViewedAt: TIMESTAMP })];
  await launchApp({ notebook: buildNotebook({ shops, orders: [buildOrder({ photoId: 'dish' })] }) });
  for (const step of steps) await step();

  for (const { props } of screen.getAllByRole(/^(button|radio)$/)) {
    expect(props.accessibilityLabel).toMatch(/^(?!.*\[missing).+/);
    expect(StyleSheet.flatten(props.style).minHeight).toBeGreaterThanOrEqual(TOUCH_TARGET);
  }
});
