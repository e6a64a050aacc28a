import { expect, test } from '@playwright/test';
import path from 'node:path';
import { dragElement, swipeElement, uploadFile } from './gestures';

const IMAGE_PATH = path.resolve(__dirname, '../../src/assets/icon.png');

const getButton = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Lists recycle their cells, so the order on screen comes from the positions, not from the DOM. */
function getTextsByPosition(page, testId) {
  return page.getByTestId(testId).evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

function expectTexts(page, testId, expectedTexts) {
  const getLeadingTexts = async () => (await getTextsByPosition(page, testId)).slice(0, expectedTexts.length);
  return expect.poll(getLeadingTexts).toEqual(expectedTexts);
}

async function addShop(page, name, ordersText) {
  await getButton(page, 'Add shop').click();
  await page.getByLabel('Shop name').fill(name);
  await page.getByLabel('Orders', { exact: true }).fill(ordersText);
  await getButton(page, 'Save').click();
}

test.beforeEach(({ page, baseURL }) => {
  page.on('pageerror', (error) => expect.soft(error).toBeUndefined());
  page.on('request', (request) => expect.soft(request.url()).toMatch(new RegExp(`^(${baseURL}|blob:|data:)`)));
});

test('check 1: empty first run', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No shops yet')).toBeVisible();
  await expect(getButton(page, 'Add shop')).toBeVisible();
  await expect(page.getByText('Recently viewed')).toBeHidden();
});

test('check 2: batch entry', async ({ page }) => {
  await page.goto('/');

  await addShop(page, 'Sample Noodle', 'Miso ramen\n\nExtra egg\n');

  await expect(page.getByRole('heading', { name: 'Usual, 2' })).toBeVisible();
  await expectTexts(page, 'order-content', ['Miso ramen', 'Extra egg']);
});

test('check 4: swipe and undo', async ({ page }) => {
  const usualOrders = ['味噌ラーメン 麺かため', '味玉＋半ライス'];
  await page.goto('/?scenario=sample');
  await getButton(page, 'Recently viewed: 麺屋こはく').click();

  await swipeElement(page, page.getByText('辛つけ麺'), 120);
  await expect(page.getByText('Moved to Tried')).toBeVisible();
  await expectTexts(page, 'order-content', [...usualOrders, '焼き餃子', '塩ラーメン', '辛つけ麺']);

  await getButton(page, 'Undo').click();
  await expectTexts(page, 'order-content', [...usualOrders, '辛つけ麺', '焼き餃子', '塩ラーメン']);
});

test('check 7: manual reorder', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await page.getByRole('radio', { name: 'Manual' }).click();

  await dragElement(page, getButton(page, 'Reorder あおい亭'), -80);

  await expectTexts(page, 'shop-name', ['麺屋こはく', 'Harbor Coffee', 'あおい亭', 'さくら食堂']);
});

test('a drag out of its section returns to the edge of that section', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await page.getByRole('radio', { name: 'Manual' }).click();

  await dragElement(page, getButton(page, 'Reorder さくら食堂'), -200);

  await expectTexts(page, 'shop-name', ['麺屋こはく', 'Harbor Coffee', 'さくら食堂', 'あおい亭']);
});

test('check 8: a search result opens scrolled to the 300th order', async ({ page }) => {
  await page.goto('/?scenario=longest');

  await page.getByRole('searchbox').fill('３００番');
  await page.getByTestId('order-result').click();

  const highlightedRow = page.locator('[aria-selected=true]');
  await expect(highlightedRow).toHaveText('日替わり定食 300番');
  await expect(highlightedRow).toBeInViewport({ ratio: 1 });
});

for (const sortLabel of ['Gojūon', 'Manual']) {
  test(`in ${sortLabel}, the rows stay in position when a view adds Recently viewed above them`, async ({ page }) => {
    await page.goto('/?scenario=unviewed');
    await page.getByRole('radio', { name: sortLabel }).click();
    const row = getButton(page, /^Café Lune, /);
    await page.getByText('All shops').hover();
    await page.mouse.wheel(0, 300);
    await row.hover();
    const expectedBox = await row.boundingBox();

    await row.click();
    await getButton(page, 'Back').click();

    await expect(page.getByText('Recently viewed')).toBeAttached();
    await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
  });
}

test('the saved notebook survives a reload and a scenario', async ({ page }) => {
  await page.goto('/');
  await addShop(page, 'Aoi', 'Karaage');
  const reader = await page.context().newPage();

  await expect(async () => {
    await reader.goto('/?scenario=sample');
    await reader.getByText('Pinned').waitFor();
    await reader.goto('/');
    await expect(getButton(reader, 'Aoi, Karaage, 1 usual')).toBeVisible({ timeout: 3000 });
  }).toPass();
});

test('a picked image is shown as a 240 px thumbnail', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await getButton(page, 'Add shop').click();
  await getButton(page, 'Add photo').click();

  await uploadFile(page, () => getButton(page, 'Choose from library').click(), IMAGE_PATH);

  await expect(getButton(page, 'View photo').locator('img')).toHaveJSProperty('naturalWidth', 240);
});

test('a downloaded backup restores into an empty app, with its photos', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await getButton(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save a backup').click();
  const backupPath = await (await download).path();

  await page.goto('/?scenario=empty');
  await uploadFile(page, () => getButton(page, 'Restore from a backup').click(), backupPath);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Recently viewed: 麺屋こはく').click();
  await getButton(page, 'Counter view').click();
  await expect(page.getByTestId('counter-order').locator('img')).toHaveJSProperty('naturalWidth', 1600);
});
