import fc from 'fast-check';

import { ALL_DAYS } from '@/utils/days';
import { sequence } from '@/utils/numbers';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { nextChoice, nextFree } from '@/utils/rangeChoice';
import { dayCount } from '@/utils/ranges';
import { createWeekGrid } from '@/utils/weekRows';

import { plan } from '../support/plans.mjs';
import { day, range } from './samples';

const tap = (date) => ({ type: 'tap', day: day(date) });
const drag = (from, to, type = 'dragEnd') => [
  { type: 'dragStart', day: day(from) },
  { type: 'dragTo', day: day(to) },
  { type }
];
const after = (...actions) => actions.flat().reduce(nextChoice, { range: null });
const chosen = [tap('07-10'), tap('07-14')];

test.each([
  ['one tap is a one-day range', [tap('07-10')], range('07-10')],
  ['an earlier second tap swaps', [tap('07-14'), tap('07-10')], range('07-10', '07-14')],
  ['a third tap starts anew', [chosen, tap('07-12')], range('07-12')],
  ['a drag runs backwards', [drag('08-02', '07-30')], range('07-30', '08-02')],
  ['a handle moves its end', [chosen, drag('07-14', '07-20')], range('07-10', '07-20')],
  ['crossed handles swap', [chosen, drag('07-10', '07-20')], range('07-14', '07-20')],
  [
    'a cancelled drag changes nothing',
    [chosen, drag('07-01', '07-03', 'dragCancel')],
    range('07-10', '07-14')
  ],
  [
    'a slow second tap completes the range',
    [tap('07-10'), drag('07-14', '07-14')],
    range('07-10', '07-14')
  ],
  [
    'the summary opens an end',
    [chosen, { type: 'openEnd', end: 'start' }, tap('07-02')],
    range('07-02', '07-14')
  ],
  ['a drag stops at 366 days', [drag('01-01', '2029-01-01')], range('01-01', '2028-01-01')],
  ['two taps reach 366 days', [tap('01-01'), tap('2028-01-01')], range('01-01', '2028-01-01')],
  ['Clear leaves nothing', [chosen, { type: 'clear' }], null]
])('%s', (_, actions, expected) => {
  expect(after(...actions).range).toEqual(expected);
});

test('a second tap too far away starts anew and says why', () => {
  expect(after(tap('01-01'), tap('2028-01-02'))).toEqual({
    range: range('2028-01-02'),
    openEnd: 'end',
    notice: 'tooLong'
  });
});

test('any sequence of taps and drags leaves a valid range or none', () => {
  const anyAction = fc.record({
    type: fc.constantFrom(
      'tap',
      'dragStart',
      'dragTo',
      'dragEnd',
      'dragCancel',
      'clear',
      'openEnd'
    ),
    day: fc.oneof(fc.integer({ min: ALL_DAYS.start, max: ALL_DAYS.end }), fc.nat(800), fc.nat(4)),
    end: fc.constantFrom('start', 'end')
  });
  fc.assert(
    fc.property(fc.array(anyAction, { maxLength: 40, size: 'max' }), (actions) => {
      const ranges = actions.map((_, at) => after(actions.slice(0, at + 1)).range).filter(Boolean);
      const isValid = (one) =>
        dayCount(one) >= 1 &&
        dayCount(one) <= 366 &&
        one.start >= ALL_DAYS.start &&
        one.end <= ALL_DAYS.end;
      expect(ranges.filter((one) => !isValid(one))).toEqual([]);
    }),
    { numRuns: 1000 }
  );
});

test('the next free range skips plans, and is none beyond two years or 2100', () => {
  const lookup = createOccurrenceLookup([plan('A', '01-10'), plan('B', '01-17')]);
  expect(nextFree(lookup, day('01-06'), 'weekends')).toEqual(range('01-23', '01-24'));
  expect(nextFree(lookup, day('01-06'), '7')).toEqual(range('01-18', '01-24'));
  expect(nextFree(() => [range('01-01', '2029-01-10')], day('01-06'), '7')).toBeNull();
  expect(nextFree(lookup, day('2100-12-28'), '7')).toBeNull();
});

test('Sunday 1 August is last in a Monday week and first in a Sunday week', () => {
  expect([0, 6].map((first) => createWeekGrid(first).columnOf(day('08-01')))).toEqual([6, 0]);
});

test.each([0, 5, 6])(
  'with weeks from weekday %i, the rows hold every day once, in its cell',
  (first) => {
    const grid = createWeekGrid(first);
    const rows = sequence(0, grid.rowCount - 1).map(grid.rowAt);
    const days = rows.flatMap((row) => (row.days ? sequence(row.days.start, row.days.end) : []));
    expect(days.join()).toBe(sequence(ALL_DAYS.start, ALL_DAYS.end).join());
    expect(
      days.filter((date) => grid.dayAt(grid.rowOf(date), grid.columnOf(date)) !== date)
    ).toEqual([]);
    expect(rows.filter((row) => row.namesMonth)).toHaveLength(201 * 12);
  }
);
