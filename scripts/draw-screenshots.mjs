// Takes the README's screenshots from a running app. Usage: node scripts/draw-screenshots.mjs URL
import { chromium } from '@playwright/test';

import { createDriver } from '../tests/support/driver.mjs';
import { FAMILY } from '../tests/support/plans.mjs';
import { launchOptions } from './browser.mjs';

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true
});
const app = await createDriver(page);

async function shoot(name) {
  await page.waitForTimeout(600);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await app.open({ url: process.argv[2], plans: FAMILY, unlocked: true });
await app.scrollTo('07-06', 166);
await shoot('days');

await app.openSheet();
await app.get('plan-title').fill('Island weekend');
await app.tap('kind-getaway');
await app.pick('07-16', '07-20');
await shoot('picker');

await app.tap('plan-close', 'confirm-yes', 'view-year');
await shoot('year');

await page.emulateMedia({ colorScheme: 'dark' });
await app.tap('free-toggle', 'free-filter-14');
await shoot('free-days');
await browser.close();
