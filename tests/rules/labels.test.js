import fc from 'fast-check';

import { barLabel } from '@/utils/month/barLabel';
import { textWidth } from '@/utils/textFit';

import { inkOf, liesIn, textOf } from './samples';

const RULE = { largest: 12, smallest: 9, titleFirst: false };
const boxOf = (width, height) => ({ left: 0, top: 0, width, height });
const labelIn = (title, width, height, rule = RULE) =>
  barLabel(title, [boxOf(width, height)], rule, 18);

test.each([
  ['across', 120, 18, { isTurned: false, fontSize: 12 }, ['Coast weekend']],
  ['wrapped', 70, 54, { isTurned: false, fontSize: 12 }, ['Coast', 'weekend']],
  ['turned', 18, 140, { isTurned: true, fontSize: 12 }, ['Coast weekend']],
  ['shrunk', 84, 18, { isTurned: false, fontSize: 9 }, ['Coast weekend']],
  ['cut', 60, 18, { fontSize: 9, isWhole: false }, ['Coast w…']],
  ['left to the icon', 20, 18, { isWhole: false }, []]
])('a title is %s', (_, width, height, expected, lines) => {
  const label = labelIn('Coast weekend', width, height);
  expect(label).toMatchObject(expected);
  expect([label.lines.map(({ text }) => text), label.iconCentre !== null]).toEqual([lines, true]);
});

test('in an export a whole title comes before the icon', () => {
  const label = labelIn('Coachella', 46, 16, { ...RULE, titleFirst: true });
  expect([textOf(label), label.iconCentre]).toEqual(['Coachella', null]);
});

test('an emoji is one letter, and Cyrillic is measured by the font', () => {
  expect(textWidth('👨‍👩‍👧‍👦', 10)).toBe(textWidth('🎸', 10));
  expect(textWidth('Щ', 10)).toBeGreaterThan(textWidth('г', 10) * 2);
});

test('a script without spaces wraps between its letters', () => {
  const label = labelIn('家族で北海道旅行', 66, 40);
  expect(label.lines.map(({ text }) => text)).toEqual(['家族で', '北海道旅', '行']);
});

test('no word is split, no text is too small, and none leaves its box', () => {
  const anyTitle = fc.lorem({ maxCount: 6 });
  const anySide = fc.integer({ min: 6, max: 200 });
  fc.assert(
    fc.property(anyTitle, anySide, anySide, (title, width, height) => {
      const label = labelIn(title, width, height);
      const text = textOf(label);
      expect(label.isWhole ? text === title : title.startsWith(text.replace(/ ?…$/, ''))).toBe(
        true
      );
      expect(text === '' || label.fontSize >= RULE.smallest).toBe(true);
      expect(inkOf(label).filter((line) => !liesIn(line, boxOf(width, height)))).toEqual([]);
    })
  );
});
