import fc from 'fast-check';

import { ALL_DAYS } from '@/utils/days';
import { sequence } from '@/utils/numbers';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { nextFree } from '@/utils/picker/nextFree';
import { endSetByTap, nextChoice } from '@/utils/picker/rangeChoice';
import { createWeekGrid } from '@/utils/picker/weekRows';
import { dayCount } from '@/utils/ranges';

import { plan } from '../support/plans.mjs';
import { day, range } from './samples';

const tap = (date) => ({ type: 'tap', day: day(date) });
const drag = (from, to, type = 'dragEnd') => [
  { type: 'dragStart', day: day(from) },
  { type: 'dragTo', day: day(to) },
  { type }
];
const ask = (end) => ({ type: 'ask', end });
const play = (opening, habit, actions) =>
  actions.flat().reduce((choice, action) => nextChoice(choice, action, habit), { range: opening });
const after = (...actions) => play(null, 'restart', actions);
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
  ['the summary opens an end', [chosen, ask('start'), tap('07-02')], range('07-02', '07-14')],
  ['a drag stops at 366 days', [drag('01-01', '2029-01-01')], range('01-01', '2028-01-01')],
  ['two taps reach 366 days', [tap('01-01'), tap('2028-01-01')], range('01-01', '2028-01-01')],
  ['Clear leaves nothing', [chosen, { type: 'set', range: null }], null]
])('%s', (_, actions, expected) => {
  expect(after(...actions).range).toEqual(expected);
});

test('a second tap too far away starts anew and says why', () => {
  expect(after(tap('01-01'), tap('2028-01-02'))).toEqual({
    range: range('2028-01-02'),
    awaits: 'secondDay',
    notice: 'tooLong'
  });
});

test.each([
  ['a one-day plan moves', range('03-09'), [ask('start'), tap('03-16')], range('03-16')],
  [
    'a start past the end keeps the length',
    range('07-10', '07-14'),
    [ask('start'), tap('07-20')],
    range('07-20', '07-24')
  ],
  [
    'a new start, then a new end',
    range('07-10', '07-18'),
    [ask('start'), tap('07-17'), tap('07-25')],
    range('07-17', '07-25')
  ],
  ['one tap moves it', range('04-30', '05-03'), [tap('05-05')], range('05-05', '05-08')],
  [
    'an end before the start keeps the length',
    range('07-10', '07-14'),
    [ask('end'), tap('07-08')],
    range('07-04', '07-08')
  ],
  [
    'a hold inside moves it whole',
    range('07-10', '07-14'),
    [drag('07-12', '07-19')],
    range('07-17', '07-21')
  ],
  [
    'it stops whole at 2100',
    range('2100-12-20', '2100-12-24'),
    [drag('2100-12-21', '2100-12-31')],
    range('2100-12-27', '2100-12-31')
  ],
  [
    'picking it up and putting it down changes nothing',
    range('07-10', '07-14'),
    [drag('07-12', '07-12'), drag('07-14', '07-14')],
    range('07-10', '07-14')
  ]
])('in Edit, %s', (_, saved, actions, expected) => {
  expect(play(saved, 'move', actions).range).toEqual(expected);
});

test.each([
  ['05-05', { sets: 'end', range: range('04-30', '05-05') }],
  ['04-28', { sets: 'start', range: range('04-28', '05-03') }],
  ['05-02', { sets: 'end', range: range('04-30', '05-02') }],
  ['05-01', { sets: 'start', range: range('05-01', '05-03') }],
  ['04-30', undefined],
  ['2029-01-01', undefined]
])('a tap on %s that replaces 30 Apr to 3 May has this other reading', (date, other) => {
  expect(play(range('04-30', '05-03'), 'move', [tap(date)]).other).toEqual(other);
});

test('a yearly plan moves with each tap, and grows only from the summary', () => {
  const taps = [tap('04-13'), tap('04-20')];
  expect(play(null, 'yearly', taps).range).toEqual(range('04-20'));
  expect(play(null, 'yearly', [taps, ask('end'), tap('04-22')]).range).toEqual(
    range('04-20', '04-22')
  );
});

const anyDay = fc.oneof(
  fc.integer({ min: ALL_DAYS.start, max: ALL_DAYS.end }),
  fc.constantFrom(ALL_DAYS.start, ALL_DAYS.end),
  fc.nat(800),
  fc.nat(4)
);
const anyEnd = fc.constantFrom('start', 'end');
const anyHabit = fc.constantFrom('restart', 'move', 'yearly');
const anyActions = fc.array(
  fc.record({
    type: fc.constantFrom('tap', 'dragStart', 'dragTo', 'dragEnd', 'dragCancel', 'set', 'ask'),
    day: anyDay,
    end: anyEnd,
    range: fc.constant(null)
  }),
  { maxLength: 40, size: 'max' }
);
const check = (...parts) => fc.assert(fc.property(...parts), { numRuns: 1000 });

test('any sequence of taps and drags leaves a valid range or none', () => {
  const isValid = (one) =>
    dayCount(one) >= 1 &&
    dayCount(one) <= 366 &&
    one.start >= ALL_DAYS.start &&
    one.end <= ALL_DAYS.end;
  check(anyHabit, anyActions, (habit, actions) => {
    const ranges = actions.map((_, at) => play(null, habit, actions.slice(0, at + 1)).range);
    expect(ranges.filter((one) => one && !isValid(one))).toEqual([]);
  });
});

test('a date that was asked for as the start or the end becomes just that', () => {
  check(anyHabit, anyActions, anyEnd, anyDay, (habit, actions, end, date) => {
    const chosenRange = play(null, habit, [actions, ask(end), { type: 'tap', day: date }]).range;
    expect(chosenRange[end]).toBe(date);
  });
});

test('a tap sets the date that the summary marks, or swaps with the start', () => {
  check(anyHabit, anyActions, anyDay, (habit, actions, date) => {
    const before = play(null, habit, actions);
    const { range: given, notice } = nextChoice(before, { type: 'tap', day: date }, habit);
    const swaps = before.awaits === 'secondDay' && date < before.range.start && !notice;
    expect(given[swaps ? 'start' : endSetByTap(before, habit)]).toBe(date);
  });
});

test("the first tap in Edit keeps the plan's length", () => {
  const anyStart = fc.integer({ min: ALL_DAYS.start, max: ALL_DAYS.end - 365 });
  check(
    fc.constantFrom('move', 'yearly'),
    anyStart,
    fc.nat(365),
    anyStart,
    (habit, start, extra, date) => {
      const moved = play({ start, end: start + extra }, habit, [{ type: 'tap', day: date }]).range;
      expect(moved).toEqual({ start: date, end: date + extra });
    }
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
