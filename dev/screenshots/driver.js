import get from 'lodash/get';
import en from '../../src/i18n/en';
import ja from '../../src/i18n/ja';
import { uploadFile } from '../../test/e2e/gestures';

/** Operates the preview by i18n key, so that one definition of a state serves both languages. */
export function createDriver(page, locale, fontScale) {
  const getString = (key) => get({ en, ja }[locale], key);
  const getButton = (key) => page.getByRole('button', { name: getString(key), exact: true }).last();

  const driver = {
    page,
    getString,
    pressButton: (key) => getButton(key).click(),
    fillField: (key, text) => page.getByLabel(getString(key), { exact: true }).last().fill(text),
    searchText: (text) => driver.fillField('search.label', text),
    selectManualSort: () => page.getByRole('radio', { name: getString('home.sortModes.manual') }).click(),
    getRow: (testId, text) => page.getByTestId(testId).filter({ hasText: text }).first(),
    waitForText: (key) => page.getByText(getString(key)).last().waitFor(),

    async launchScenario(scenario) {
      await page.goto(`/?scenario=${scenario}&fontScale=${fontScale}`);
      await page.getByRole('heading').first().waitFor();
    },

    /** By search, which reaches a row at any list length and text size. */
    async openShop(name) {
      await driver.searchText(name);
      await page.getByText(getString('search.shops'), { exact: true }).last().waitFor();
      await page.getByTestId('shop-row').filter({ hasText: name }).last().click();
    },

    async pickPhoto(file) {
      await driver.pressButton('photo.add');
      await uploadFile(page, () => driver.pressButton('photo.library'), file);
    },

    /** Resolves to the path of the downloaded backup. */
    async saveBackup() {
      await driver.pressButton('settings.title');
      const download = page.waitForEvent('download');
      await driver.pressButton('backup.save');
      return (await download).path();
    },

    restoreBackup: (file) => uploadFile(page, () => driver.pressButton('backup.restore'), file),
  };
  return driver;
}
