import { createCanvas } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PNG } from 'pngjs';

import { plan, randomPlans } from '../support/plans.mjs';
import { expect, test } from './harness.mjs';

const TITLE = '<b>R&D</b> "ñ" 🎸';
const LAST_DAYS = ['01-31', '02-28', '12-31']
  .map((date) => plan('End', date, date, 'friends'))
  .map((one, at) => ({ ...one, id: `end-${at}` }));
const PLANS = [plan(TITLE, '07-01', '07-28'), ...LAST_DAYS];

async function openShare(app, stored) {
  await app.open({ plans: PLANS, ...stored });
  await app.tap('menu', 'open-share');
}

function countPixels({ data }, [red, green, blue]) {
  let count = 0;
  for (let at = 0; at < data.length; at += 4)
    count += data[at] === red && data[at + 1] === green && data[at + 2] === blue;
  return count;
}

/** Has Chromium print the HTML that a phone prints, and reads the file that comes out. */
async function printedPdf(app, button) {
  await app.tap(button);
  const html = await app.page.locator('#print-frame').getAttribute('srcdoc');
  const printer = await app.page.context().newPage();
  await printer.setContent(html);
  const pdf = await getDocument({
    data: new Uint8Array(await printer.pdf({ preferCSSPageSize: true }))
  }).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: 3 });
  const canvasContext = createCanvas(viewport.width, viewport.height).getContext('2d');
  await page.render({ canvasContext, viewport }).promise;
  const corner = canvasContext.getImageData(viewport.width - 400, 0, 400, 400);
  return {
    pages: pdf.numPages,
    size: page.view.slice(2),
    text: (await page.getTextContent()).items.map(({ str }) => str).join(''),
    address: jsQR(corner.data, 400, 400)?.data
  };
}

for (const deviceScaleFactor of [2, 2.75, 3]) {
  test.describe(`at density ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('a dark Story is a 1080×1920 PNG with its bars', async ({ app }) => {
      await openShare(app);
      await app.tap('format-story', 'theme-dark');
      const image = PNG.sync.read(await app.download('share'));
      expect([image.width, image.height, ...image.data.subarray(0, 4)]).toEqual([
        1080, 1920, 0, 0, 0, 255
      ]);
      expect(countPixels(image, [0x8e, 0x8c, 0xff])).toBeGreaterThan(50_000);
    });
  });
}

test('the preview has the year, the signature, each plan and the title as typed', async ({
  app
}) => {
  await openShare(app);
  await expect(app.get('poster-preview')).toContainText('2027Yearly Planner');
  await expect(app.get('poster-preview')).toContainText(TITLE);
  await expect(app.get('poster-preview').getByText('End', { exact: true })).toHaveCount(3);
  await app.tap('share-year-next');
  await expect(app.get('poster-preview')).toContainText('2028Yearly Planner');
});

test('a double tap shares one light Post, and the format is remembered', async ({ app }) => {
  await openShare(app);
  await app.tap('format-post');
  const image = PNG.sync.read(await app.download('share'));
  expect([image.width, image.height, ...image.data.subarray(0, 3)]).toEqual([
    1080, 1080, 229, 229, 234
  ]);

  await app.page.reload();
  await app.tap('menu', 'open-share');
  await expect(app.get('format-post')).toBeChecked();
  const downloads = [];
  app.page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await app.get('share').dblclick();
  await expect.poll(() => downloads.length).toBeGreaterThan(0);
  await app.page.waitForTimeout(1000);
  expect(downloads).toEqual(['yearly-planner-2027-post.png']);
});

for (const [format, theme, button, size] of [
  ['a4', 'dark', 'print', [842, 595]],
  ['letter', 'light', 'share', [792, 612]]
]) {
  test(`offline, 45 plans make one ${format} page with December and a QR code that scans`, async ({
    app
  }) => {
    await openShare(app, { plans: [...PLANS, ...randomPlans(41)] });
    await app.page.context().setOffline(true);
    await app.tap(`format-${format}`, `theme-${theme}`);
    const pdf = await printedPdf(app, button);
    expect(pdf.pages).toBe(1);
    pdf.size.forEach((points, side) => expect(Math.abs(points - size[side])).toBeLessThan(1.5));
    expect(pdf.text).toContain('December');
    expect(pdf.text.replaceAll(' ', '')).toContain('<b>R&D</b>"ñ"');
    expect(pdf.address).toBe(
      'https://play.google.com/store/apps/details?id=app.yearlyplanner.calendar'
    );
  });
}

test.describe('in Mexican Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('Print from a Story takes Letter paper, with M and X on 13 and 14 July', async ({ app }) => {
    await openShare(app);
    const { text, size } = await printedPdf(app, 'print');
    expect(size).toEqual([792, 612]);
    const [, letters] = text.replaceAll(' ', '').match(/Julio\d+([LMXJVSD]{31})/);
    expect(letters.slice(12, 14)).toBe('MX');
  });
});

test('a failed share gives a toast and leaves the screen usable', async ({ app }) => {
  await openShare(app);
  await app.page.evaluate(
    () => void (HTMLImageElement.prototype.decode = () => Promise.reject(new Error('No')))
  );
  await app.tap('share');
  await expect(app.get('toast')).toContainText('couldn’t be shared');
  expect((await printedPdf(app, 'print')).pages).toBe(1);
});
