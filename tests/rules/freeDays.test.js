import fc from 'fast-check';

import { monthsOfYear, yearRange } from '@/utils/days';
import { busyOnly, countedDays, findFree, freeRule } from '@/utils/freeDays';
import { sequence } from '@/utils/numbers';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { covers, dayCount, overlaps, partsWithin, singleDay, totalDays } from '@/utils/ranges';
import { createStretchLookup, daysToPlan, matchAfter, partsByMonth } from '@/utils/stretches';

import { FAMILY, plan, SCHOOL } from '../support/plans.mjs';
import { anyPlans, day, range, written } from './samples';

const busyOf = (plans, birthdaysFree = false) =>
  busyOnly(createOccurrenceLookup(plans), freeRule(birthdaysFree));
const stretchesOf = (plans, birthdaysFree) =>
  createStretchLookup(busyOf(plans, birthdaysFree), TODAY);

const TODAY = day('01-06');

test.each([
  [false, { days: 270, stretches: 17, fortnight: range('01-20', '02-12'), weekends: 31, july: 19 }],
  [true, { days: 273, stretches: 14, fortnight: range('01-06', '02-12'), weekends: 32, july: 20 }]
])('the family year, with birthdays free: %s', (birthdaysFree, expected) => {
  const find = (filter) => stretchesOf(FAMILY, birthdaysFree)(2027, filter);
  expect({
    days: totalDays(find('any')),
    stretches: find('any').length,
    fortnight: find('14')[0],
    weekends: find('weekends').length,
    july: totalDays(partsWithin(find('any'), range('07-01', '07-31')))
  }).toMatchObject(expected);
});

test('free and busy days add up to the year, and no two stretches touch', () => {
  fc.assert(
    fc.property(anyPlans, (plans) => {
      const lookup = createOccurrenceLookup(plans);
      const year = yearRange(2027);
      const stretches = findFree(lookup, year, 'any');
      const busy = sequence(year.start, year.end).filter(
        (date) => lookup(singleDay(date)).length > 0
      );
      expect(totalDays(stretches) + busy.length).toBe(365);
      expect(stretches.flatMap(lookup)).toEqual([]);
      expect(stretches.slice(1).every(({ start }, at) => start > stretches[at].end + 1)).toBe(true);
    })
  );
});

test('other years count every day', () => {
  expect([2026, 2028].map((year) => totalDays([countedDays(year, TODAY)]))).toEqual([365, 366]);
});

test('a weekend across New Year belongs to the year of its Saturday', () => {
  const weekends = (year) => findFree(() => [], yearRange(year), 'weekends');
  expect(weekends(2033).pop()).toEqual(range('2033-12-31', '2034-01-01'));
  expect(weekends(2034)[0]).toEqual(range('2034-01-07', '2034-01-08'));
});

test('a filter asks for the first days of a stretch', () => {
  const parts = ['any', '7', '14'].map((filter) => daysToPlan(range('08-12', '09-16'), filter));
  expect(parts).toEqual([
    range('08-12', '09-16'),
    range('08-12', '08-18'),
    range('08-12', '08-25')
  ]);
});

test('a stretch is labelled once, where no bar is in the way', () => {
  const lookup = createOccurrenceLookup([plan('Dad', '01-19', '01-19', 'birthday')]);
  const parts = partsByMonth([range('01-10', '02-14')], monthsOfYear(2027), lookup).flat();
  expect(parts.map(({ hasMostRoom }) => hasMostRoom)).toEqual([false, true]);
});

test('school holidays leave their days free', () => {
  const stretchesIn = stretchesOf(SCHOOL);
  const summer = stretchesIn(2027, '7').filter((one) => overlaps(one, range('06-21', '09-07')));
  expect([totalDays(stretchesIn(2027, 'any')), stretchesIn(2027, 'any').length]).toEqual([265, 17]);
  expect(summer.map(written)).toEqual([
    '2027-06-07 2027-06-23',
    '2027-07-18 2027-07-28',
    '2027-08-12 2027-09-16'
  ]);
});

describe('across New Year', () => {
  const BEFORE = plan('Before', '01-01', '12-22');
  const AFTER = plan('After', '2028-01-10', '2028-12-31');

  test('both years list the whole stretch', () => {
    const whole = { ...range('12-23', '2028-01-09'), endedBy: AFTER };
    const stretchesIn = stretchesOf([BEFORE, AFTER]);
    expect([stretchesIn(2027, '14'), stretchesIn(2028, '14')]).toEqual([[whole], [whole]]);
  });

  test('with no plan in the next year a stretch is open, and passes every length', () => {
    const [open] = stretchesOf([BEFORE])(2027, '14');
    expect(open).toEqual({ ...range('12-23', '12-31'), isOpen: true });
    expect(daysToPlan(open, '14')).toEqual(range('12-23', '2028-01-05'));
  });

  test.each([
    ['to today at most', [plan('Past', '01-02'), AFTER], '2027-01-06 2028-01-09'],
    ['to 1 January when the year before has no plan', [AFTER], '2028-01-01 2028-01-09']
  ])('a stretch goes back %s', (_, plans, expected) => {
    expect(stretchesOf(plans)(2028, 'any').map(written)).toEqual([expected]);
  });

  test('a stretch longer than a plan offers 366 days', () => {
    const [stretch] = stretchesOf([plan('Far', '2028-12-01')])(2027, 'any');
    expect(dayCount(daysToPlan(stretch, 'any'))).toBe(366);
  });

  test('a later year has the next match', () => {
    const stretchesIn = stretchesOf([
      plan('All', '01-01', '12-31'),
      AFTER,
      plan('Then', '2029-02-01')
    ]);
    expect(written(matchAfter(stretchesIn, 2027, '14'))).toBe('2029-01-01 2029-01-31');
  });

  test('every stretch is free and as long as it can be, and both of its years agree on it', () => {
    fc.assert(
      fc.property(anyPlans, (plans) => {
        const all = [...plans, plan('First', '06-01'), plan('Last', '2028-06-01')];
        const [busy, stretchesIn] = [busyOf(all), stretchesOf(all)];
        const isBusy = (date) => busy(singleDay(date)).length > 0;
        for (const stretch of stretchesIn(2027, 'any')) {
          expect(busy(stretch)).toEqual([]);
          expect([
            stretch.start === TODAY || isBusy(stretch.start - 1),
            isBusy(stretch.end + 1)
          ]).toEqual([true, true]);
        }
        const crossing = (year) =>
          stretchesIn(year, 'any').filter(
            (one) => covers(one, day('12-31')) && covers(one, day('2028-01-01'))
          );
        expect(crossing(2028)).toEqual(crossing(2027));
      })
    );
  });
});
