import { centreOf } from '../support/finger.mjs';
import { FAMILY, plan } from '../support/plans.mjs';
import { expect, scrollTopOf, test } from './harness.mjs';

const expectRange = (app, text) => expect(app.get('range-summary')).toContainText(text);
const pointOf = (app, date) => centreOf(app.cell(date));

async function openPicker(app, stored) {
  await app.open(stored);
  await app.openSheet();
}

test('+ opens at the month in view with no dates, and two taps choose a range', async ({ app }) => {
  await app.open();
  await app.scrollTo('07-10');
  await app.openSheet();
  await expectRange(app, 'Choose the dates');
  await expect(app.get('plan-title')).not.toBeFocused();
  await expect(app.get('kind-trip')).toBeChecked();
  const before = await pointOf(app, '07-10');
  await app.pick('07-14');
  await expectRange(app, /Wed 14 Jul.*1 day/);
  await app.pick('07-10');
  await expectRange(app, 'Sat 10–Wed 14 Jul5 days');
  expect(await pointOf(app, '07-10')).toEqual(before);
  await app.pick('07-20');
  await expectRange(app, /Tue 20 Jul.*1 day/);
  await app.tap('range-clear');
  await expectRange(app, 'Choose the dates');
});

test('hold and drag chooses across months, scrolls at the edge and stops at 366 days', async ({
  app
}) => {
  await openPicker(app);
  await app.finger.holdAndDrag(await pointOf(app, '02-02'), await pointOf(app, '01-27'));
  await expectRange(app, 'Wed 27 Jan–Tue 2 Feb7 days');
  await app.finger.hold(await pointOf(app, '01-12'));
  await app.finger.moveTo({ x: 200, y: 842 });
  await expect(app.get('range-summary')).toContainText('366 days', { timeout: 60_000 });
  await app.finger.up();
  await expectRange(app, 'Tue 12 Jan 2027–Wed 12 Jan 2028366 days');
});

test('either end moves by its handle or from the summary', async ({ app }) => {
  await openPicker(app);
  await app.pick('01-12', '01-14');
  const before = await scrollTopOf(app, 'picker-weeks');
  await app.finger.swipe(await pointOf(app, '01-14'), await pointOf(app, '01-21'));
  await expectRange(app, 'Tue 12–Thu 21 Jan');
  await app.finger.swipe(await pointOf(app, '01-12'), await pointOf(app, '01-27'));
  await expectRange(app, 'Thu 21–Wed 27 Jan');
  expect(await scrollTopOf(app, 'picker-weeks')).toBe(before);
  await app.tap('range-start');
  await app.pick('01-18');
  await expectRange(app, 'Mon 18–Wed 27 Jan');
  await app.tap('range-end');
  await app.pick('01-19');
  await expectRange(app, 'Mon 18–Tue 19 Jan');
});

test('a half-made choice survives scrolling and jumping, up to 366 days', async ({ app }) => {
  await openPicker(app);
  await app.jumpTo('12');
  await app.pick('12-28');
  await app.tap('picker-next');
  await app.pick('2028-01-04');
  await expectRange(app, 'Tue 28 Dec 2027–Tue 4 Jan 20288 days');
  await app.pick('2028-01-10');
  await app.jumpTo('2029-03');
  await app.pick('2029-03-01');
  await expectRange(app, /Thu 1 Mar 2029.*1 day/);
  await expect(app.get('range-note')).toContainText('366 days at most');
});

test('any month is five taps away, from 1900 to 2100', async ({ app }) => {
  await openPicker(app);
  await app.tap('picker-jump', 'jump-year', 'jump-decade-1940', 'jump-year-1941', 'jump-month-05');
  await expect(app.cell('1941-05-17')).toBeInViewport();
  for (const [month, arrow, date] of [
    ['1900-01', 'prev', '1900-01-01'],
    ['2100-12', 'next', '2100-12-31']
  ]) {
    await app.jumpTo(month);
    await app.tap(`picker-${arrow}`);
    await expect(app.cell(date)).toBeInViewport();
    await expect(app.get('picker-jump')).toContainText(month.slice(0, 4));
  }
  await expect(app.cell('2101-01-01')).toHaveCount(0);
});

test('plans show as lines and in the note, and an overlap does not block Save', async ({ app }) => {
  await openPicker(app, { plans: FAMILY, unlocked: true });
  await expect(app.get('picker-today')).toBeVisible();
  await expect(app.get(`line-${FAMILY[1].id}`)).toHaveCSS('background-color', 'rgb(255, 149, 0)');
  await app.pick('01-07', '01-08');
  await expect(app.get('range-note')).toHaveText('All free');
  await app.jumpTo('07');
  await app.pick('07-16', '07-20');
  await expect(app.get('range-note')).toHaveText('Overlaps Cousins visit on 2 days');
  await app.pick('07-01', '07-14');
  await expect(app.get('range-note')).toHaveText(
    'Overlaps on 6 days: Grandma, Lisbon, Fado night and Cousins visit'
  );
  await app.save('Busy');
  expect(await app.storedPlans()).toHaveLength(24);
});

test('Edit opens at the plan, which does not overlap itself', async ({ app }) => {
  await app.open({ plans: [plan('Late', '08-30', '08-31')], view: 'year' });
  await app.tap('bar-2027-08-Late', 'detail-edit');
  await expect(app.cell('08-31')).toBeInViewport();
  await expect(app.get('range-note')).toHaveText('All free');
});

test('the quick choices go on from the last one, and from the month in view', async ({ app }) => {
  await openPicker(app, { plans: FAMILY });
  for (const [button, range] of [
    ['weekend', 'Sat 9–Sun 10 Jan'],
    ['weekend', 'Sat 16–Sun 17 Jan'],
    ['week', 'Wed 6–Tue 12 Jan'],
    ['week', 'Wed 20–Tue 26 Jan']
  ]) {
    await app.tap(`next-free-${button}`);
    await expectRange(app, range);
  }
  await app.jumpTo('11');
  await app.tap(
    'range-clear',
    'picker-next',
    'next-free-week',
    'next-free-week',
    'next-free-week',
    'next-free-week'
  );
  await expectRange(app, 'Mon 3–Sun 9 Jan 2028');
  await expect(app.cell('2028-01-09')).toBeInViewport({ ratio: 0.9 });
});

test('the quick choices say when nothing is free for two years', async ({ app }) => {
  await openPicker(app, { plans: [plan('Always', '2020-01-01', '2020-12-31', 'anniversary')] });
  await app.tap('next-free-weekend');
  await expect(app.get('range-note')).toHaveText('No free weekend in the next two years.');
});

test('days are labelled buttons, and the summary is announced', async ({ app }) => {
  await openPicker(app, { plans: FAMILY });
  await app.pick('01-18', '01-20');
  await expect(app.cell('01-18')).toHaveAccessibleName('Monday 18 January 2027, Start');
  await expect(app.cell('01-19')).toHaveAccessibleName(
    'Tuesday 19 January 2027, Dad, In the range'
  );
  await expect(app.cell('01-20')).toHaveAccessibleName('Wednesday 20 January 2027, End');
  await expect(app.cell('01-20')).toHaveRole('button');
  await expect(app.page.locator('[aria-live=polite]', { has: app.get('range-note') })).toHaveCount(
    1
  );
});

test("a drag is drawn at once, and the days' labels follow when it ends", async ({ app }) => {
  await openPicker(app);
  await app.finger.hold(await pointOf(app, '01-04'));
  await app.finger.moveTo(await pointOf(app, '01-13'));
  await expect(app.all('range-band')).toHaveCount(2);
  await expect(app.cell('01-05')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expect(app.cell('01-13')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(app.cell('01-12')).toHaveAccessibleName('Tuesday 12 January 2027');
  await app.finger.up();
  await expect(app.cell('01-12')).toHaveAccessibleName('Tuesday 12 January 2027, In the range');
  await expect(app.cell('01-13')).toHaveAccessibleName('Wednesday 13 January 2027, End');
});

test('arrows move, Enter and Space pick, and focus is never lost', async ({ app }) => {
  const { keyboard } = app.page;
  await openPicker(app);
  await app.get('picker-next').focus();
  for (const key of [
    'Tab',
    'ArrowRight',
    'Enter',
    ...Array(20).fill('ArrowDown'),
    'ArrowLeft',
    'Space'
  ])
    await keyboard.press(key);
  await expectRange(app, 'Sat 2 Jan–Fri 21 May');
  await expect(app.cell('05-21')).toBeInViewport();
  await app.get('picker-weeks').evaluate((list) => (list.scrollTop += 5000));
  await expect(app.get('picker-jump')).toContainText('2028');
  await expect(app.cell('05-21')).toBeFocused();

  await app.get('picker-jump').press('Enter');
  for (const next of ['jump-year', 'jump-decade-2020', 'jump-year-2020']) {
    await expect(app.get(next)).toBeFocused();
    await keyboard.press('Enter');
  }
  await app.get('jump-month-03').press('Enter');
  await expect(app.get('picker-jump')).toBeFocused();
});

test('scrolling the calendar never drags the sheet', async ({ app }) => {
  await openPicker(app);
  const [save, before] = [await app.centre('plan-save'), await scrollTopOf(app, 'picker-weeks')];
  await app.finger.swipe(await pointOf(app, '01-06'), { x: 200, y: 830 });
  await expect.poll(() => scrollTopOf(app, 'picker-weeks')).toBeLessThan(before - 100);
  expect(await app.centre('plan-save')).toEqual(save);
  await expectRange(app, 'Choose the dates');
});

test.describe('at 360×640, dark, in Spanish, with large text and less motion', () => {
  test.use({
    viewport: { width: 360, height: 640 },
    colorScheme: 'dark',
    locale: 'es-MX',
    reducedMotion: 'reduce'
  });

  test('five weeks of 44-point days fit, with an error and the yearly switch showing', async ({
    app
  }) => {
    await app.finger.session.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
    await openPicker(app, { plans: FAMILY });
    await expect(app.get('plan-title')).toHaveCSS('font-size', '25.5px');
    await app.pick('01-18', '01-20');
    await app.tap('kind-birthday', 'plan-save');
    await expect(app.get('plan-error')).toHaveText('Ponle un nombre a tu plan.');
    await expectRange(app, 'lun 18–mié 20 ene3 días');
    const [cell, weeks] = [
      await app.cell('01-18').boundingBox(),
      await app.get('picker-weeks').boundingBox()
    ];
    expect(Math.min(cell.width, cell.height, weeks.height / 5)).toBeGreaterThanOrEqual(44);
    for (const id of ['plan-repeats', 'next-free-week', 'range-clear'])
      await expect(app.get(id)).toBeInViewport({ ratio: 1 });

    // A keyboard leaves about this much.
    await app.page.setViewportSize({ width: 360, height: 340 });
    for (const id of ['plan-title', 'plan-save'])
      await expect(app.get(id)).toBeInViewport({ ratio: 1 });
  });
});
