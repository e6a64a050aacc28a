import { expect, test } from '@playwright/test';
import path from 'node:path';
import { createDriver } from './driver';
import { STATES } from './states';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
// Longer than the search debounce plus any entering animation.
const SETTLE_MS = 700;

for (const [stateName, [scenario, ...steps]] of Object.entries(STATES)) {
  test(stateName, async ({ page, locale }, { project }) => {
    const { insets, fontScale } = project.metadata;
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    const driver = createDriver(page, locale, fontScale);
    await driver.launchScenario(scenario);
    for (const step of steps) await step(driver);
    await page.waitForTimeout(SETTLE_MS);

    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${stateName}.png`) });
    expect(pageErrors).toEqual([]);
  });
}
