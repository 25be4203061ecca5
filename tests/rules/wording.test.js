import { createDateWording } from '@/utils/dateWording';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { countdown, overlapNote } from '@/utils/phrases';
import { fitText, wrapText } from '@/utils/textFit';
import { createTranslator, STRINGS } from '@/utils/translator';

import { plan } from '../support/plans.mjs';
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

test('a title that looks like a placeholder stays as typed', () => {
  const lookup = createOccurrenceLookup([
    plan('%{days} $& {{x}}', '07-10'),
    plan('B', '07-10', '07-11')
  ]);
  const days = range('07-01', '07-31');
  expect(overlapNote(t, days, lookup(days))).toBe('Overlaps B and %{days} $& {{x}} on 2 days');
});

test('the countdown', () => {
  const texts = ['06-28', '07-09', '07-10', '07-14', '07-15'].map((today) =>
    countdown(t, range('07-10', '07-14'), day(today))
  );
  expect(texts).toEqual(['in 12 days', 'tomorrow', 'today', 'under way', 'yesterday']);
});

test('a title wraps between words, and its last line takes the cut', () => {
  expect(wrapText('New Year in the hills', 10, 46, 3)).toEqual(['New Year', 'in the', 'hills']);
  expect(wrapText('New Year in the hills', 10, 46, 2)).toEqual([
    'New Year',
    expect.stringMatching(/^in the.*…$/)
  ]);
});

test('a cut title never ends inside an emoji', () => {
  for (let room = 10; room < 200; room += 3)
    expect(fitText('👨‍👩‍👧'.repeat(20), 10, room)).toMatch(/^(👨‍👩‍👧)*…$/);
});
