import fc from 'fast-check';

import { monthsOfYear, yearRange } from '@/utils/days';
import {
  busyOnly,
  countedDays,
  findFree,
  freeRule,
  partsByMonth,
  requestedPart
} from '@/utils/freeDays';
import { sequence } from '@/utils/numbers';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { partsWithin, singleDay, totalDays } from '@/utils/ranges';

import { FAMILY, plan } from '../support/plans.mjs';
import { anyPlans, day, range } from './samples';

const TODAY = day('01-06');

test.each([
  [false, { days: 270, stretches: 17, fortnight: range('01-20', '02-12'), weekends: 31, july: 19 }],
  [true, { days: 273, stretches: 14, fortnight: range('01-06', '02-12'), weekends: 32, july: 20 }]
])('the family year, with birthdays free: %s', (birthdaysFree, expected) => {
  const busy = busyOnly(createOccurrenceLookup(FAMILY), freeRule(birthdaysFree));
  const find = (filter) => findFree(busy, countedDays(2027, TODAY), filter);
  expect({
    days: totalDays(find('any')),
    stretches: find('any').length,
    fortnight: find('14')[0],
    weekends: find('weekends').length,
    july: totalDays(partsWithin(find('any'), range('07-01', '07-31')))
  }).toEqual(expected);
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
  const parts = ['any', '7', '14'].map((filter) => requestedPart(range('08-12', '09-16'), filter));
  expect(parts).toEqual([
    range('08-12', '09-16'),
    range('08-12', '08-18'),
    range('08-12', '08-25')
  ]);
});

test('a stretch is labelled once, where no bar is in the way', () => {
  const lookup = createOccurrenceLookup([plan('Dad', '01-19', '01-19', 'birthday')]);
  const parts = partsByMonth([range('01-10', '02-14')], monthsOfYear(2027), lookup).flat();
  expect(parts.map(({ room, hasMostRoom }) => [room, hasMostRoom])).toEqual([
    [range('01-20', '01-31'), false],
    [range('02-01', '02-14'), true]
  ]);
});
