import { plan } from '../support/plans.mjs';
import { expect, test } from './harness.mjs';

test('Save names what is missing, and the error goes once it is mended', async ({ app }) => {
  await app.open();
  await app.openSheet();
  await app.get('plan-title').fill('   ');
  await app.tap('plan-save');
  await expect(app.get('plan-error')).toHaveText('Give your plan a name.');
  await app.get('plan-title').fill('x'.repeat(61));
  await expect(app.get('plan-error')).toContainText('60 characters');
  await app.get('plan-title').fill('Lisbon');
  await expect(app.get('plan-error')).toContainText('Choose the dates');
  await app.pick('01-12');
  await expect(app.get('plan-error')).toBeHidden();
});

test('the yearly switch is on and locked for a birthday, and hidden for a trip', async ({
  app
}) => {
  await app.open();
  await app.openSheet();
  await expect(app.get('plan-repeats')).toBeHidden();
  await app.tap('kind-birthday');
  await expect(app.get('plan-repeats')).toBeChecked();
  await expect(app.get('plan-repeats')).toBeDisabled();
});

const WAYS_OUT = {
  'the close button': (app) => app.tap('plan-close'),
  'a swipe down': (app) => app.finger.swipe({ x: 195, y: 55 }, { x: 195, y: 700 }),
  'a tap outside': (app) =>
    app.page.waitForTimeout(300).then(() => app.page.touchscreen.tap(195, 6)),
  Back: (app) => app.page.goBack(),
  Escape: (app) => app.page.keyboard.press('Escape')
};

for (const [name, leave] of Object.entries(WAYS_OUT)) {
  test(`${name} closes an untouched draft, and asks about a changed one`, async ({ app }) => {
    await app.open();
    await app.openSheet();
    await leave(app);
    await expect(app.get('plan-sheet')).toBeHidden();

    await app.openSheet();
    await app.get('plan-title').fill('Lisbon');
    await leave(app);
    await app.tap('confirm-no');
    await app.sheetSettled();
    await expect(app.get('plan-title')).toHaveValue('Lisbon');
    await leave(app);
    await app.tap('confirm-yes');
    await expect(app.get('plan-sheet')).toBeHidden();
  });
}

test('a double tap on Save stores one plan and opens nothing else', async ({ app }) => {
  await app.open();
  await app.fillDraft('Once', '03-09');
  const { x, y } = await app.centre('plan-save');
  await app.page.mouse.dblclick(x, y);
  await expect(app.get('plan-sheet')).toBeHidden();
  expect(await app.storedPlans()).toHaveLength(1);
});

test('markup in a title stays text', async ({ app }) => {
  const title = '<b>R&D</b> "ñ" 🎸';
  await app.open();
  await app.add(title, '01-12');
  await expect(app.all('bar-')).toContainText(title);
});

test('a failed write says so and keeps the draft', async ({ app }) => {
  await app.open();
  await app.fillDraft('Lisbon', '07-10');
  await app.page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new Error('Full');
    };
  });
  await app.tap('plan-save');
  await expect(app.get('toast')).toContainText('Nothing has changed');
  await expect(app.all('bar-')).toHaveCount(0);
  await app.save('Lisbon');
  expect(await app.get('toast').count()).toBe(0);
  expect(await app.storedPlans()).toHaveLength(1);
});

test('a save keeps what a second tab has stored', async ({ app }) => {
  await app.open();
  await app.fillDraft('Mine', '07-10');
  await app.store('plans', { version: 1, plans: [plan('Theirs', '07-12')] });
  await app.save('Mine');
  expect((await app.storedPlans()).map(({ title }) => title)).toEqual(['Theirs', 'Mine']);
  await expect(app.bar('07', 'Theirs')).toBeVisible();
});

test('a long title without spaces is whole in the detail, with every row in sight', async ({
  app
}) => {
  const title = 'W'.repeat(60);
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.open({ plans: [{ ...plan(title, '01-08', '01-12'), id: 'long' }] });
  await app.tap('bar-2027-01-long');
  const detail = app.get('plan-detail');
  await expect(detail.getByText('Does not repeat')).toBeInViewport({ ratio: 0.99 });
  const heading = detail.getByText(title);
  await expect(heading).toBeInViewport({ ratio: 0.99 });
  expect(await heading.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('Tab goes round inside the sheet', async ({ app }) => {
  await app.open();
  await app.openSheet();
  for (const [key, next] of [
    ['Tab', 'plan-save'],
    ['Tab', 'plan-title'],
    ['Shift+Tab', 'plan-save']
  ]) {
    await app.page.keyboard.press(key);
    await expect(app.get(next)).toBeFocused();
  }
});

test('the sheet fits a window that was resized', async ({ app }) => {
  await app.open();
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.openSheet();
  await expect(app.cell('01-31')).toBeInViewport({ ratio: 0.99 });
});

test('the field leaves out marks that no one could see, and an untouched title keeps them', async ({
  app
}) => {
  const title = `a${'\u0301'.repeat(3000)}`;
  await app.open({ plans: [{ ...plan('marked', '01-09'), title }] });
  await app.tap('bar-2027-01-marked', 'detail-edit');
  await expect(app.get('plan-title')).toHaveValue(title.slice(0, 9));
  await app.sheetSettled();
  await app.tap('kind-concert', 'plan-save');
  await expect.poll(app.storedPlans).toMatchObject([{ title, kind: 'concert' }]);
});
