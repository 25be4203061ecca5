import { PALETTES } from '@/lib/theme';

const channels = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function contrast(...colors) {
  const [darker, lighter] = colors
    .map((color) => {
      const linear = channels(color).map((value) =>
        value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4
      );
      return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2] + 0.05;
    })
    .sort();
  return lighter / darker;
}

const TEXT_ON = {
  page: ['text', 'second', 'danger'],
  group: ['text', 'second', 'past', 'accent', 'free', 'danger'],
  weekend: ['text', 'second', 'past', 'accent', 'free'],
  freeTint: ['text', 'free'],
  accentTint: ['text'],
  accent: ['onAccent'],
  free: ['onAccent']
};

describe.each(Object.entries(PALETTES))('%s', (_, palette) => {
  test('text keeps a contrast of 4.5', () => {
    const pairs = [
      ...Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
        inks.map((ink) => [palette[ground], palette[ink]])
      ),
      ...Object.values(palette.kinds).map(({ fill, ink }) => [fill, ink])
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  });

  test.each([
    ['group', 'weekend'],
    ['text', 'second']
  ])("the weekend's veil turns %s into %s", (under, result) => {
    const [alpha] = channels(palette.weekendVeil).slice(3);
    channels(palette[under]).forEach((value, at) => {
      const veiled = value + ((channels(palette.weekendVeil)[at] - value) * alpha) / 255;
      expect(Math.abs(veiled - channels(palette[result])[at])).toBeLessThan(6);
    });
  });
});
