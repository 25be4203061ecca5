import { createDateWording } from '@/utils/dateWording';
import { freeRule } from '@/utils/freeDays';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { countdown, dragNote, overlapNote } from '@/utils/phrases';
import { fitText } from '@/utils/textFit';
import { createTranslator, STRINGS } from '@/utils/translator';

import { plan, season } from '../support/plans.mjs';
import { day, range } from './samples';

const t = createTranslator('en');

test('Spanish fills the same placeholders as English', () => {
  const placeholders = ({ messages }) =>
    Object.entries(messages).map(([key, message]) => [
      key,
      new Set(JSON.stringify(message).match(/%\{\w+\}/g))
    ]);
  expect(Object.fromEntries(placeholders(STRINGS.es))).toEqual(
    Object.fromEntries(placeholders(STRINGS.en))
  );
});

test('plurals follow the count', () => {
  expect([0, 1, 2].map((count) => createTranslator('es')('days', { count }))).toEqual([
    '0 días',
    '1 día',
    '2 días'
  ]);
});

test.each([
  [range('07-16', '07-20'), 'Fri 16 – Tue 20 Jul'],
  [range('08-26', '09-04'), 'Thu 26 Aug – Sat 4 Sep'],
  [range('12-28', '2028-01-04'), 'Tue 28 Dec 2027 – Tue 4 Jan 2028'],
  [range('1941-05-17'), 'Sat 17 May 1941']
])('a range names what its ends do not share: %j', (days, text) => {
  expect(createDateWording('en').range(days, { weekdays: true, impliedYear: 2027 })).toBe(text);
});

test.each([
  ['en', 'US', range('01-10', '01-14'), 'Sun, Jan 10 – Thu, Jan 14', 'Jan 10 – 14, 2027'],
  [
    'en',
    'US',
    range('12-28', '2028-01-04'),
    'Tue, Dec 28, 2027 – Tue, Jan 4, 2028',
    'Dec 28, 2027 – Jan 4, 2028'
  ],
  ['en', 'AU', range('01-10'), 'Sun 10 Jan', '10 Jan 2027'],
  ['es', 'US', range('03-09', '03-16'), 'martes 9 – martes 16 marzo', '9 – 16 marzo 2027']
])('dates in %s-%s follow the region and read one way', (language, region, days, long, short) => {
  const dates = createDateWording(language, region);
  expect([dates.range(days, { weekdays: true, impliedYear: 2027 }), dates.range(days)]).toEqual([
    long,
    short
  ]);
});

test('a note follows the rule of free, then adds what leaves the days free', () => {
  const lookup = createOccurrenceLookup([
    season('Summer', '06-21', '09-07'),
    plan('Leo', '1958-07-14', '1958-07-14', 'birthday')
  ]);
  const note = (days, yearlyFree, words = t) =>
    overlapNote(words, days, lookup(days), freeRule(yearlyFree));
  expect(note(range('07-01', '07-02'), false)).toBe('All free, in Summer');
  expect(note(range('07-14'), false)).toBe('Overlaps Leo on 1 day, in Summer');
  expect(note(range('07-14'), true)).toBe('All free, in Summer, alongside Leo');
  expect(note(range('07-14'), false, createTranslator('es'))).toBe(
    'Coincide con Leo durante 1 día, en Summer'
  );
});

test('a title that looks like a placeholder stays as typed', () => {
  const lookup = createOccurrenceLookup([
    plan('%{days} $& {{x}}', '07-10'),
    plan('B', '07-10', '07-11')
  ]);
  const days = range('07-01', '07-31');
  expect(overlapNote(t, days, lookup(days), freeRule(false))).toBe(
    'Overlaps B and %{days} $& {{x}} on 2 days'
  );
});

test('the countdown', () => {
  const texts = ['06-28', '07-09', '07-10', '07-14', '07-15'].map((today) =>
    countdown(t, range('07-10', '07-14'), day(today))
  );
  expect(texts).toEqual(['in 12 days', 'tomorrow', 'today', 'under way', 'yesterday']);
});

test('a cut title never ends inside an emoji', () => {
  for (let room = 10; room < 200; room += 3)
    expect(fitText('👨‍👩‍👧'.repeat(20), 10, room)).toMatch(/^(👨‍👩‍👧)*…$/);
});

test("a drag's label names six plans, and counts the rest", () => {
  const days = range('03-01', '03-02');
  const found = createOccurrenceLookup([...'ABCDEFGH'].map((title) => plan(title, '03-01')))(days);
  expect(dragNote(t, days, found, freeRule(false))).toMatch(/A, B, C, D, E, F and 2 more$/);
});
