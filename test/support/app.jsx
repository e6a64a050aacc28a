import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '../../src/App';
import { createDisk } from '../fakes/disk';
import { createDiskWith, createTestPhone } from './testPhone';

let backHandlers = [];

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Long enough for any scheduled save, and shorter than the Undo timeout. */
export function waitForSave() {
  return advanceTime(2000);
}

/**
 * Renders the real App, on a fresh install unless `notebook` or `disk` is given.
 *
 * @param preparePhone Takes the phone before the app starts.
 */
export async function launchApp({ notebook, disk, languages = ['en'], preparePhone } = {}) {
  const phone = createTestPhone(disk ?? (notebook ? createDiskWith(notebook) : createDisk()));
  preparePhone?.(phone);
  useLocales.mockReturnValue(languages.map((languageCode) => ({ languageCode })));
  backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
  render(<App services={phone.services} />);
  await advanceTime(50);
  return phone;
}

/** Ends the process without letting it touch the disk again. Returns a disk with the same files. */
export function killApp({ disk }) {
  const survivingDisk = createDisk();
  for (const [uri, bytes] of disk.files) survivingDisk.putFile(uri, bytes);
  screen.unmount();
  jest.clearAllTimers();
  return survivingDisk;
}

export async function restartApp(phone) {
  await waitForSave();
  return launchApp({ disk: killApp(phone) });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime(50);
}

export async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(50);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function pressAndroidBack() {
  act(() => [...backHandlers].reverse().some((handler) => handler()));
  await advanceTime(50);
}

export async function searchText(query) {
  await typeText('Search shops, orders and memos', query);
  await advanceTime(150);
  await advanceTime(50);
}

/** Matches the label of the shop or order row whose name or content is `text`. */
export function matchRow(text) {
  return new RegExp(`^${text}, `);
}

export function openRow(text) {
  return pressButton(matchRow(text));
}

export async function openShopMenu(name) {
  fireEvent(getButton(matchRow(name)), 'longPress');
  await advanceTime(50);
}

export async function performAccessibilityAction(element, label) {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await advanceTime(50);
}

export async function swipeOrder(orderId, translationX, { startX = 150, endState = State.END } = {}) {
  act(() => {
    fireGestureHandler(getByGestureTestId(`swipe-${orderId}`), [
      { state: State.BEGAN, absoluteX: startX, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: endState, translationX },
    ]);
  });
  await advanceTime(0);
  await advanceTime(300);
}

/** Jest has no layout, so this reports the drop as the list does. The indexes count section headers. */
export async function dropRow(from, to) {
  fireEvent(screen.getByTestId('sortable-list'), 'reorder', { from, to });
  await advanceTime(50);
}

export async function pickPhoto(buttonName = 'Add photo', sourceName = 'Choose from library') {
  await pressButton(buttonName);
  await pressButton(sourceName);
}

export function getText(element) {
  return element.children.map((child) => (typeof child === 'string' ? child : getText(child))).join('');
}

/** FlashList recycles cells, so their order in the tree differs from their order on screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** The section headers ("Usual, 2") and rows of the visible list, from top to bottom. */
export function getListOutline() {
  const headers = screen
    .queryAllByRole('heading', { name: /, [\d,]+$/ })
    .map((element) => [element, element.props['aria-label']]);
  const rows = screen.queryAllByTestId(/^(shop-name|order-content)$/).map((element) => [element, getText(element)]);
  return [...headers, ...rows]
    .map(([element, text]) => ({ index: getCellIndex(element), text }))
    .sort((first, second) => first.index - second.index)
    .map(({ text }) => text);
}
