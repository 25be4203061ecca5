import { backupOf, fillerPlans, plan } from '../support/plans.mjs';
import { expect, test } from './harness.mjs';

const INTERVALS_MS = [40, 120, 200, 300];
const SETTLE_MS = 1200;

const PLANS = [plan('A', '01-08', '01-10'), plan('B', '01-13', '01-15')];
const CROWD = [...'ABCDE'].map((title) => plan(title, '01-08'));
const FULL = { plans: fillerPlans(5) };
const LANDSCAPE = { width: 844, height: 390 };

const draft = (app) => app.fillDraft('Lisbon', '07-10', '07-14');
const taps =
  (...testIds) =>
  (app) =>
    app.tap(...testIds);
const chooseFile = (app) => app.importFile(backupOf([plan('New', '01-20')]));
const EDITING = [taps('bar-2027-01-A', 'detail-edit'), (app) => app.sheetSettled()];
const IMPORTING = [taps('menu'), chooseFile];
const AT_PAYWALL = [draft, taps('plan-save')];
const DELETED = [taps('bar-2027-01-A', 'detail-delete', 'confirm-yes')];

// Each control that opens or closes something: its id, the way to it, and what the app opens with.
const CONTROLS = {
  'the + button': ['add-plan', []],
  'the menu': ['menu', []],
  'the free-days chip': ['free-toggle', []],
  "a stretch's +": ['add-stretch-2027-01-11', [taps('free-toggle')]],
  'a bar': ['bar-2027-01-A', []],
  'a bar in Quarter': ['bar-2027-01-A', [], { view: 'quarter' }],
  'a bar in Year': ['bar-2027-01-A', [], { view: 'year' }],
  'a +n mark': ['more-2027-01-08', [], { plans: CROWD }],
  "a row of a day's list": ['day-plan-C', [taps('more-2027-01-08')], { plans: CROWD }],
  "the detail's Close": ['back', [taps('bar-2027-01-A')]],
  "the detail's Edit": ['detail-edit', [taps('bar-2027-01-A')]],
  "the detail's Delete": ['detail-delete', [taps('bar-2027-01-A')]],
  'Delete, confirmed': ['confirm-yes', [taps('bar-2027-01-A', 'detail-delete')]],
  'Delete, cancelled': ['confirm-no', [taps('bar-2027-01-A', 'detail-delete')]],
  Undo: ['toast-undo', DELETED],
  "the toast's Close": ['toast-close', DELETED],
  "the plan sheet's Close": ['plan-close', EDITING],
  "the plan sheet's Delete": ['plan-delete', EDITING],
  'Close on a changed draft': ['plan-close', [draft]],
  'Keep editing': ['confirm-no', [draft, taps('plan-close')]],
  Discard: ['confirm-yes', [draft, taps('plan-close')]],
  "the picker's month": ['picker-jump', [draft]],
  'a month in the jump panel': ['jump-month-08', [draft, taps('picker-jump')]],
  'the year in the jump panel': ['jump-year', [draft, taps('picker-jump')]],
  Save: ['plan-save', [draft]],
  'Save on a sixth plan': ['plan-save', [draft], FULL],
  "the Paywall's Close": ['paywall-close', AT_PAYWALL, FULL],
  'a purchase': ['buy-weekly', AT_PAYWALL, FULL],
  'a refused purchase': ['buy-weekly', AT_PAYWALL, { ...FULL, mode: 'refuse' }],
  'Back in Settings': ['back', [taps('menu')]],
  'Share or print': ['open-share', [taps('menu')]],
  'Back in Share': ['back', [taps('menu', 'open-share')]],
  'Export backup': ['export-backup', [taps('menu')]],
  'Import backup': ['import-backup', [taps('menu')]],
  'Unlock in Settings': ['open-paywall', [taps('menu')]],
  Merge: ['import-merge', IMPORTING],
  'Replace all': ['import-replace', IMPORTING, { viewport: LANDSCAPE }],
  'Replace all, confirmed': ['confirm-yes', [...IMPORTING, taps('import-replace')]],
  'Bring back': [
    'bring-back-replaced',
    [...IMPORTING, taps('import-replace', 'confirm-yes', 'menu')]
  ]
};

const STATE_IDS = ['year-title', 'range-summary', 'picker-jump', 'toast', 'import-count'];

/** What is open, what it says, the draft and what is stored, but for ids and times. */
async function stateOf(app) {
  const shown = await app.page.evaluate((testIds) => {
    const all = (selector) =>
      [...document.querySelectorAll(selector)].filter((node) =>
        node.checkVisibility({ visibilityProperty: true })
      );
    return {
      open: all('[role=dialog], [role=alertdialog]').map((node) => node.ariaLabel),
      backs: all('[data-testid=back]').length,
      switches: all('[role=radio], [role=switch], [aria-expanded]').map(
        (node) => `${node.dataset.testid} ${node.ariaChecked ?? node.ariaExpanded}`
      ),
      jumps: all('[data-testid^=jump-]').length,
      typed: all('[data-testid=plan-title]').map(({ value }) => value),
      texts: testIds.map((id) => all(`[data-testid=${id}]`).at(-1)?.textContent)
    };
  }, STATE_IDS);
  const plans = (await app.storedPlans()).map((one) => [one.title, one.startDate, one.endDate]);
  const saves = (await app.stored('plans')).revision;
  return { ...shown, plans, saves, purchase: (await app.stored('purchase'))?.status };
}

/** Taps with the page's clock held, so that the interval is the same on a busy machine. */
async function tapAt(app, points, intervalMs) {
  const { clock } = app.page;
  await clock.pauseAt(await app.page.evaluate(() => Date.now() + 2000));
  for (const [index, point] of points.entries()) {
    await app.finger.down(point);
    await app.finger.up();
    await app.page.waitForTimeout(60);
    await clock.runFor(index < points.length - 1 ? intervalMs : SETTLE_MS);
  }
  await clock.resume();
}

for (const [name, [testId, steps, { viewport, ...stored } = {}]] of Object.entries(CONTROLS)) {
  test(`a double tap on ${name} does what one tap does`, async ({ app }) => {
    test.slow();
    if (viewport) await app.page.setViewportSize(viewport);
    await app.open({ plans: PLANS, ...stored });
    const before = await app.page.evaluate(() => JSON.stringify(localStorage));
    let handedOver = 0;
    app.page.on('download', () => handedOver++);
    app.page.on('filechooser', () => handedOver++);

    async function outcomeOf(count, intervalMs) {
      await app.page.evaluate((text) => {
        localStorage.clear();
        Object.assign(localStorage, JSON.parse(text));
      }, before);
      await app.page.reload();
      for (const step of steps) await step(app);
      await app.atRest(testId);
      const untouched = { ...(await stateOf(app)), handedOver: (handedOver = 0) };
      await tapAt(app, Array(count).fill(await app.centre(testId)), intervalMs);
      const outcome = { ...(await stateOf(app)), handedOver };
      expect(outcome).not.toEqual(untouched);
      return outcome;
    }

    const afterOne = await outcomeOf(1);
    for (const intervalMs of INTERVALS_MS) {
      expect(await outcomeOf(2, intervalMs), `${intervalMs} ms apart`).toEqual(afterOne);
    }
  });
}

test('a Paywall that is closing takes no second purchase', async ({ app }) => {
  await app.open(FULL);
  for (const step of AT_PAYWALL) await step(app);
  await app.atRest('buy-weekly');
  await tapAt(app, [await app.centre('buy-weekly'), await app.centre('buy-lifetime')], 40);
  expect(await app.stored('purchase')).toMatchObject({ status: 'subscribed' });
});

test('a detail that is closing takes no tap on Delete', async ({ app }) => {
  await app.open({ plans: PLANS });
  await app.tap('bar-2027-01-A');
  await app.atRest('back');
  await tapAt(app, [await app.centre('back'), await app.centre('detail-delete')], 10);
  expect((await stateOf(app)).open).toEqual([]);
});
