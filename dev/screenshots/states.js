import path from 'node:path';
import { longPress, startDrag, startSwipe, swipe } from '../../test/e2e/gestures';

const IMAGE_PATH = path.resolve(__dirname, '../../src/assets/icon.png');
const TEXT_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') };

// A step takes the driver. A state is [scenario, ...steps].
const press = (key) => (driver) => driver.press(key);
const fill = (key, text) => (driver) => driver.fill(key, text);
const search = (text) => (driver) => driver.search(text);
const openShop = (name) => (driver) => driver.openShop(name);
const pickPhoto = (file) => (driver) => driver.pickPhoto(file);
const waitForText = (key) => (driver) => driver.waitForText(key);
const tapRow = (testId, text) => (driver) => driver.getRow(testId, text).click();
const swipeOrder = (gesture, text, distance) => (driver) =>
  gesture(driver.page, driver.getRow('order-row', text), distance);

const openRamenShop = openShop('麺屋こはく');
const openLongestShop = openShop('Extra large');
const addShop = press('home.addShop');
const openSettings = press('settings.title');
const selectManualSort = (driver) => driver.selectManualSort();
const openRowMenu = (driver) => longPress(driver.page.getByTestId('shop-row').first());
const saveBackup = (driver) => driver.saveBackup();
const restoreOwnBackupInto = (scenario) => async (driver) => {
  const backupPath = await driver.saveBackup();
  await driver.launch(scenario);
  if (scenario !== 'empty') await driver.press('settings.title');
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
  'home-delete': ['sample', openRowMenu, press('common.delete')],
  'home-delete-longest': ['longest', openRowMenu, press('common.delete')],
  'home-missing-photos': ['missing-photos'],
  search: ['sample', search('onion')],
  'search-japanese': ['sample', search('らーめん')],
  'search-longest': ['longest', search('vanilla')],
  'search-none': ['sample', search('パンケーキ')],
  'search-too-long': ['sample', search('a'.repeat(2000))],
  'search-highlight': ['longest', search('300番'), tapRow('order-result', '300番')],

  detail: ['sample', openRamenShop],
  'detail-photo': ['sample', openShop('Harbor')],
  'detail-empty': ['sample', openShop('木もれび')],
  'detail-no-usual': ['sample', openShop('サンサン')],
  'detail-longest': ['longest', openLongestShop],
  'detail-memo-expanded': ['longest', openLongestShop, ({ page }) => page.getByTestId('shop-summary').click()],
  'detail-swipe-right': ['sample', openShop('サンサン'), swipeOrder(startSwipe, 'ロースト', 120)],
  'detail-swipe-left': ['sample', openShop('サンサン'), swipeOrder(swipe, 'ロースト', -120)],
  'detail-toast': ['sample', openShop('サンサン'), swipeOrder(swipe, 'ロースト', 120)],
  'detail-menu': ['sample', openRamenShop, press('shop.menu')],
  'detail-missing-photo': ['missing-photos', openRamenShop],
  reorder: ['sample', openRamenShop, press('shop.menu'), press('reorder.title')],
  counter: ['sample', openRamenShop, press('shop.counterView')],
  'counter-longest': ['longest', openLongestShop, press('shop.counterView')],
  viewer: ['sample', openShop('Harbor'), press('photo.view')],
  'viewer-missing': ['missing-photos', openShop('Harbor'), press('photo.view')],

  'add-shop-empty': ['empty', addShop],
  'add-shop': ['empty', addShop, fill('form.name', '麺屋こはく'), fill('form.orders', '味噌ラーメン\n味玉')],
  'add-shop-errors': [
    'empty',
    addShop,
    fill('form.orders', `Gyoza\n${'very '.repeat(30)}long`),
    fill('form.reading', 'kohaku'),
    press('common.save'),
  ],
  'add-shop-duplicate': ['sample', addShop, fill('form.name', 'harbor coffee')],
  'add-shop-discard': ['empty', addShop, fill('form.name', 'Aoi'), press('common.cancel')],
  'add-shop-after-restart': ['camera-restart'],
  'edit-shop': ['sample', openShop('Harbor'), press('shop.menu'), press('shop.edit')],
  'add-orders': ['sample', openRamenShop, press('shop.addOrders'), fill('form.orders', '・替え玉\n・チャーシュー丼')],
  'edit-order': ['sample', openRamenShop, tapRow('order-row', '味噌')],
  'edit-order-delete': ['sample', openRamenShop, tapRow('order-row', '味噌'), press('common.delete')],

  'photo-menu': ['sample', addShop, press('photo.add')],
  'photo-busy': ['slow-storage', addShop, pickPhoto(IMAGE_PATH)],
  'photo-denied': ['photo-denied', addShop, press('photo.add'), press('photo.library')],
  'photo-no-camera': ['no-camera', addShop, press('photo.add'), press('photo.camera')],
  'photo-no-space': ['low-space', addShop, pickPhoto(IMAGE_PATH)],
  'photo-unreadable': ['sample', addShop, pickPhoto(TEXT_FILE)],

  settings: ['sample', openSettings],
  'settings-large': ['generated', openSettings],
  'delete-all': ['sample', openSettings, press('settings.deleteAll'), press('common.delete')],
  'backup-progress': ['slow-storage', openSettings, press('backup.save')],
  'backup-shared': ['sample', saveBackup],
  'restore-preview': ['sample', restoreOwnBackupInto('empty')],
  'restore-done': ['sample', restoreOwnBackupInto('empty'), press('backup.confirm')],
  'restore-nothing': ['sample', restoreOwnBackupInto('sample')],
  'restore-foreign': ['empty', (driver) => driver.restoreBackup(TEXT_FILE)],

  'save-failure': ['save-failure', openRamenShop, press('shop.unpin'), waitForText('saveFailure.title')],
  'save-no-space': ['no-space', selectManualSort, waitForText('saveFailure.title')],
  recovery: ['damaged'],
  'recovery-retry': ['unreadable', press('common.retry')],
  'recovery-newer': ['newer-version'],
  'recovery-start-new': ['newer-version', press('recovery.startNew')],
  'render-error': ['render-error'],
};
