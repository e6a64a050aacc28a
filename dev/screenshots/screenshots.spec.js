import { expect, test } from '@playwright/test';
import path from 'node:path';
import { createDriver } from './driver';
import { STATES } from './states';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
// Longer than the search debounce plus any entering animation.
const SETTLE_MS = 700;

/** Emulates the phone's text size setting. Icons and initials set their size inline and, as on a phone, keep it. */
function scaleFonts(fontScale) {
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['font-size', 'line-height']) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith('px')) style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}

for (const [stateName, [scenario, ...steps]] of Object.entries(STATES)) {
  test(stateName, async ({ page, locale }, { project }) => {
    const { insets, fontScale } = project.metadata;
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(`addEventListener('DOMContentLoaded', () => (${scaleFonts})(${fontScale}))`);

    await page.goto(`/?scenario=${scenario}`);
    await page.getByRole('heading').first().waitFor();
    const driver = createDriver(page, locale);
    for (const step of steps) await step(driver);
    await page.waitForTimeout(SETTLE_MS);

    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${stateName}.png`) });
    expect(pageErrors).toEqual([]);
  });
}
