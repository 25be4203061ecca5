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

function over(ground, veil) {
  const [alpha] = channels(veil).slice(3);
  return channels(ground)
    .map((value, at) => Math.round(value + ((channels(veil)[at] - value) * alpha) / 255))
    .map((value) => value.toString(16).padStart(2, '0'))
    .join('');
}

const TEXT_ON = {
  page: ['text', 'second', 'danger'],
  group: ['text', 'second', 'past', 'accent', 'free', 'danger'],
  weekend: ['text', 'second', 'past', 'accent', 'free'],
  freeTint: ['text', 'free'],
  accentTint: ['text', 'second'],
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

  test('so do the numbers and dimmed titles, on every mix of weekend, season and lit day', () => {
    const { group, weekend, weekendBand, freeWash, onFreeWash, second, text } = palette;
    const plain = [group, weekend, over(group, weekendBand)];
    const kinds = Object.values(palette.kinds);
    const grounds = [...plain, ...plain.flatMap((one) => kinds.map(({ wash }) => over(one, wash)))];
    const pairs = [
      ...grounds.flatMap((one) => [
        [one, second],
        [one, onFreeWash],
        [over(one, freeWash), onFreeWash]
      ]),
      ...kinds.map(({ dim }) => [dim, text])
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  });
});
