import { ALL_DAYS, fromIso, localDay, toIso, weekdayOf, weekendsWithin } from '@/utils/days';
import { createOccurrenceLookup } from '@/utils/occurrences';

import { plan } from '../support/plans.mjs';
import { day, range, written } from './samples';

test('every day from 1900 to 2100 agrees with Date in UTC', () => {
  const wrong = [];
  for (let number = ALL_DAYS.start; number <= ALL_DAYS.end; number++) {
    const date = new Date(number * 86_400_000);
    const iso = date.toISOString().slice(0, 10);
    const agrees =
      toIso(number) === iso &&
      fromIso(iso) === number &&
      weekdayOf(number) === (date.getUTCDay() + 6) % 7;
    if (!agrees) wrong.push(iso);
  }
  expect(wrong).toEqual([]);
  expect(written(ALL_DAYS)).toBe('1900-01-01 2100-12-31');
});

test.each([
  ['America/Los_Angeles', '2027-03-09T05:00Z', '03-08'],
  ['Pacific/Auckland', '2027-03-09T12:00Z', '03-10'],
  ['America/Santiago', '2027-09-05T02:00Z', '09-04'],
  ['Europe/Madrid', '2027-10-30T22:00Z', '10-31']
])('today in %s at %s', (zone, moment, date) => {
  expect(localDay(Date.parse(moment), zone)).toBe(day(date));
});

test('an unknown zone falls back to the system zone', () => {
  const now = Date.parse('2027-01-06T12:00Z');
  expect(localDay(now, 'Nowhere/Special')).toEqual(localDay(now, null));
});

test('a weekend that a range cuts has one day', () => {
  expect(weekendsWithin(range('08-01', '08-14'))).toEqual([
    range('08-01'),
    range('08-07', '08-08'),
    range('08-14')
  ]);
});

describe('occurrences', () => {
  const inYears = (one, first, last = first) =>
    createOccurrenceLookup([one])(range(`${first}-01-01`, `${last}-12-31`)).map(written);

  test('a birthday on 29 Feb falls on 28 Feb in other years', () => {
    const leapling = plan('Leap', '2000-02-29', '2000-02-29', 'birthday');
    expect([2027, 2028, 2100].flatMap((year) => inYears(leapling, year))).toEqual([
      '2027-02-28 2027-02-28',
      '2028-02-29 2028-02-29',
      '2100-02-28 2100-02-28'
    ]);
  });

  test('a repeat keeps its length across a leap day', () => {
    expect(inYears(plan('Us', '02-27', '03-01', 'anniversary'), 2028)).toEqual([
      '2028-02-27 2028-02-29'
    ]);
  });

  test('a repeat starts in its own year', () => {
    const grandma = plan('Grandma', '1941-05-17', '1941-05-17', 'birthday');
    expect(inYears(grandma, 1900, 1941)).toEqual(['1941-05-17 1941-05-17']);
  });

  test('a repeat spills into January, and is found once across the year end', () => {
    const party = plan('Party', '12-30', '2028-01-02', 'anniversary');
    expect(inYears(party, 2027)).toEqual(['2027-12-30 2028-01-02']);
    expect(inYears(party, 2027, 2028)).toEqual(['2027-12-30 2028-01-02', '2028-12-30 2029-01-02']);
  });
});
