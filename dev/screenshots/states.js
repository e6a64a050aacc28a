import path from 'node:path';
import { longPressElement, startDrag, startSwipe, swipeElement } from '../../test/e2e/gestures';

const IMAGE_PATH = path.resolve(__dirname, '../../src/assets/icon.png');
const TEXT_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') };

// A step takes the driver. A state is [scenario, ...steps].
const pressButton = (key) => (driver) => driver.pressButton(key);
const fillField = (key, text) => (driver) => driver.fillField(key, text);
const searchText = (text) => (driver) => driver.searchText(text);
const openShop = (name) => (driver) => driver.openShop(name);
const pickPhoto = (file) => (driver) => driver.pickPhoto(file);
const waitForText = (key) => (driver) => driver.waitForText(key);
const tapRow = (testId, text) => (driver) => driver.getRow(testId, text).click();
const swipeOrder = (gesture, text, distance) => (driver) =>
  gesture(driver.page, driver.getRow('order-row', text), distance);

const openRamenShop = openShop('麺屋こはく');
const openLongestShop = openShop('Extra large');
const addShop = pressButton('home.addShop');
const openSettings = pressButton('settings.title');
const selectManualSort = (driver) => driver.selectManualSort();
const openRowMenu = (driver) => longPressElement(driver.page.getByTestId('shop-row').first());
const saveBackup = (driver) => driver.saveBackup();
const restoreOwnBackupInto = (scenario) => async (driver) => {
  const backupPath = await driver.saveBackup();
  await driver.launchScenario(scenario);
  if (scenario !== 'empty') await driver.pressButton('settings.title');
  await driver.restoreBackup(backupPath);
};

export const STATES = {
  'home-empty': ['empty'],
  home: ['sample'],
  'home-longest': ['longest'],
  'home-end': ['sample', async ({ page }) => page.mouse.move(160, 400).then(() => page.mouse.wheel(0, 5000))],
  'home-manual': ['sample', selectManualSort],
  'home-dragging': [
    'sample',
    selectManualSort,
    ({ page }) => startDrag(page, page.getByTestId('shop-row').first().getByRole('button').last(), 50),
  ],
  'home-menu': ['sample', openRowMenu],
  'home-delete': ['sample', openRowMenu, pressButton('common.delete')],
  'home-delete-longest': ['longest', openRowMenu, pressButton('common.delete')],
  'home-missing-photos': ['missing-photos'],
  search: ['sample', searchText('onion')],
  'search-japanese': ['sample', searchText('らーめん')],
  'search-longest': ['longest', searchText('vanilla')],
  'search-none': ['sample', searchText('パンケーキ')],
  'search-too-long': ['sample', searchText('a'.repeat(2000))],
  'search-highlight': ['longest', searchText('300番'), tapRow('order-result', '300番')],

  detail: ['sample', openRamenShop],
  'detail-photo': ['sample', openShop('Harbor')],
  'detail-empty': ['sample', openShop('木もれび')],
  'detail-no-usual': ['sample', openShop('サンサン')],
  'detail-longest': ['longest', openLongestShop],
  'detail-memo-expanded': ['longest', openLongestShop, ({ page }) => page.getByTestId('shop-summary').click()],
  'detail-swipe-right': ['sample', openShop('サンサン'), swipeOrder(startSwipe, 'ロースト', 120)],
  'detail-swipe-left': ['sample', openShop('サンサン'), swipeOrder(swipeElement, 'ロースト', -120)],
  'detail-toast': ['sample', openShop('サンサン'), swipeOrder(swipeElement, 'ロースト', 120)],
  'detail-menu': ['sample', openRamenShop, pressButton('shop.menu')],
  'detail-missing-photo': ['missing-photos', openRamenShop],
  reorder: ['sample', openRamenShop, pressButton('shop.menu'), pressButton('reorder.title')],
  counter: ['sample', openRamenShop, pressButton('shop.counterView')],
  'counter-longest': ['longest', openLongestShop, pressButton('shop.counterView')],
  viewer: ['sample', openShop('Harbor'), pressButton('photo.view')],
  'viewer-missing': ['missing-photos', openShop('Harbor'), pressButton('photo.view')],

  'add-shop-empty': ['empty', addShop],
  'add-shop': ['empty', addShop, fillField('form.name', '麺屋こはく'), fillField('form.orders', '味噌ラーメン\n味玉')],
  'add-shop-errors': [
    'empty',
    addShop,
    fillField('form.orders', `Gyoza\n${'very '.repeat(30)}long`),
    fillField('form.reading', 'kohaku'),
    pressButton('common.save'),
  ],
  'add-shop-duplicate': ['sample', addShop, fillField('form.name', 'harbor coffee')],
  'add-shop-discard': ['empty', addShop, fillField('form.name', 'Aoi'), pressButton('common.cancel')],
  'add-shop-after-restart': ['camera-restart'],
  'edit-shop': ['sample', openShop('Harbor'), pressButton('shop.menu'), pressButton('shop.edit')],
  'add-orders': [
    'sample',
    openRamenShop,
    pressButton('shop.addOrders'),
    fillField('form.orders', '・替え玉\n・チャーシュー丼'),
  ],
  'edit-order': ['sample', openRamenShop, tapRow('order-row', '味噌')],
  'edit-order-delete': ['sample', openRamenShop, tapRow('order-row', '味噌'), pressButton('common.delete')],

  'photo-menu': ['sample', addShop, pressButton('photo.add')],
  'photo-busy': ['slow-storage', addShop, pickPhoto(IMAGE_PATH)],
  'photo-denied': ['photo-denied', addShop, pressButton('photo.add'), pressButton('photo.library')],
  'photo-no-camera': ['no-camera', addShop, pressButton('photo.add'), pressButton('photo.camera')],
  'photo-no-space': ['low-space', addShop, pickPhoto(IMAGE_PATH)],
  'photo-unreadable': ['sample', addShop, pickPhoto(TEXT_FILE)],

  settings: ['sample', openSettings],
  'settings-large': ['generated', openSettings],
  'delete-all': ['sample', openSettings, pressButton('settings.deleteAll'), pressButton('common.delete')],
  'delete-all-failed': [
    'delete-failure',
    openSettings,
    pressButton('settings.deleteAll'),
    ({ page, getString }) => page.getByRole('textbox').fill(getString('settings.deleteAllWord')),
    pressButton('common.delete'),
  ],
  'backup-progress': ['slow-storage', openSettings, pressButton('backup.save')],
  'backup-shared': ['sample', saveBackup],
  'restore-preview': ['sample', restoreOwnBackupInto('empty')],
  'restore-done': ['sample', restoreOwnBackupInto('empty'), pressButton('backup.confirm')],
  'restore-nothing': ['sample', restoreOwnBackupInto('sample')],
  'restore-foreign': ['empty', (driver) => driver.restoreBackup(TEXT_FILE)],

  'save-failure': ['save-failure', openRamenShop, pressButton('shop.unpin'), waitForText('saveFailure.title')],
  'save-no-space': ['no-space', selectManualSort, waitForText('saveFailure.title')],
  recovery: ['damaged'],
  'recovery-retry': ['unreadable', pressButton('common.retry')],
  'recovery-newer': ['newer-version'],
  'recovery-start-new': ['newer-version', pressButton('recovery.startNew')],
  'render-error': ['render-error'],
};
