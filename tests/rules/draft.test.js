import fc from 'fast-check';

import { draftOf, draftSchemaFor, newDraft, planFromDraft, sinceAfter } from '@/utils/draft';
import { comingRepeat, createOccurrenceLookup } from '@/utils/occurrences';

import { plan } from '../support/plans.mjs';
import { anyPlans, day, range } from './samples';

const TODAY = day('01-06');
const born = (date) => plan('Born', date, date, 'birthday');
const openedIn = (one, year = 2027) =>
  createOccurrenceLookup([one])(range(`${year}-01-01`, `${year}-12-31`)).pop();

/** The stored dates after an edit, or the fault that stops it. */
function edit(opened, change) {
  const initial = draftOf(opened);
  const since = sinceAfter(initial, change.range ?? initial.range, initial, TODAY);
  const { data, error } = draftSchemaFor(TODAY, opened).safeParse({ ...initial, since, ...change });
  if (error) return error.issues[0].message;
  const { startDate, endDate } = planFromDraft(data, opened.plan, 0, opened);
  return startDate === endDate ? startDate : `${startDate} ${endDate}`;
}

test.each([
  ['1961-01-19', { kind: 'family' }, '2027-01-19'],
  ['2000-02-29', { title: 'Renamed' }, '2000-02-29'],
  ['2000-02-29', { since: '2004' }, '2004-02-29'],
  ['2000-02-29', { since: '2001' }, 'sinceNoLeapDay'],
  ['1941-05-17', { since: '1942' }, '1942-05-17'],
  ['1941-05-17', { range: range('1942-05-17') }, '1942-05-17'],
  ['1941-05-17', { range: range('11-18') }, '1941-11-18'],
  ['1961-01-02', { range: range('2026-12-31') }, '1961-12-31'],
  ['2027-05-17', { range: range('2028-05-17') }, '2028-05-17'],
  ['1941-05-17', { since: '41' }, 'sinceNotYear'],
  ['1941-05-17', { since: '1899' }, 'sinceNotYear'],
  ['1941-05-17', { since: '2041' }, 'sinceLate'],
  ['1941-05-17', { since: '', kind: 'trip' }, '2027-05-17'],
  ['1941-05-17', { title: '\u200B\u3164 \u0301' }, 'titleBlank']
])('a birthday on %s, opened in 2027, with %j', (date, change, expected) => {
  expect(edit(openedIn(born(date)), change)).toBe(expected);
});

test('saving any occurrence untouched changes nothing but its time', () => {
  fc.assert(
    fc.property(anyPlans, fc.integer({ min: 2026, max: 2100 }), (plans, year) => {
      for (const opened of plans.flatMap((one) => openedIn(one, year) ?? [])) {
        expect(planFromDraft(draftOf(opened), opened.plan, 0, opened)).toEqual({
          ...opened.plan,
          updatedAt: 0
        });
      }
    })
  );
});

test('a new plan takes the kind of the newest that does not repeat', () => {
  const plans = [
    plan('A', '09-01', '09-01', 'family'),
    plan('B', '02-01', '02-01', 'concert'),
    born('03-01')
  ];
  expect([plans, plans.slice(2)].map((some) => newDraft(some, null).kind)).toEqual([
    'concert',
    'trip'
  ]);
});

test('the coming repeat is never past, nor before the first year', () => {
  expect(comingRepeat(range('1950-05-05'), 1950, TODAY)).toEqual(range('05-05'));
  expect(comingRepeat(range('01-02'), 1950, TODAY)).toEqual(range('2028-01-02'));
  expect(comingRepeat(range('2030-05-05'), 2030, TODAY)).toEqual(range('2030-05-05'));
  expect(comingRepeat(range('12-30', '2028-01-08'), 2000, TODAY)).toEqual(
    range('2026-12-30', '01-08')
  );
});
