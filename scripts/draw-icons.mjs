// Draws the app's icon and splash mark from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from './browser.mjs';

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

// Android crops the mark to a circle, so it has a wide margin that the plain icon does not need.
await page.setContent(`<body style="margin:0">${mark}`);
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await page.setContent(`<body style="margin:0;scale:1.55;overflow:hidden">${mark}`);
await page.screenshot({ path: 'assets/icon.png' });
await browser.close();
