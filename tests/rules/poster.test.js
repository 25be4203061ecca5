import { EXPORT_FORMATS } from '@/lib/constants';
import { PALETTES } from '@/lib/theme';
import { createDateWording } from '@/utils/dateWording';
import { yearRange } from '@/utils/days';
import { sequence } from '@/utils/numbers';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { drawPoster } from '@/utils/poster/drawPoster';
import { svgMarkup } from '@/utils/poster/svgMarkup';

import { CONCERTS, FAMILY, plan, randomPlans, SCHOOL } from '../support/plans.mjs';

const svgOf = (plans, format) =>
  svgMarkup(
    drawPoster({
      year: 2027,
      format,
      lookup: createOccurrenceLookup(plans),
      palette: PALETTES.light,
      dates: createDateWording('en'),
      download: { address: 'https://example.com', caption: 'Get the app' }
    })
  );

/** Reads the titles back from the markup. Only they are written in spans. */
const titlesIn = (svg) =>
  [...svg.matchAll(/<text font-size="([\d.]+)"[^>]*>(<tspan.*?)<\/text>/g)].map(
    ([, size, spans]) => ({
      size: Number(size),
      text: spans.replace(/<[^>]+>/g, '').replaceAll('&amp;', '&')
    })
  );

const isImage = (format) => format === 'story' || format === 'post';

function unnamed(plans, format) {
  const smallest = isImage(format) ? 14 : 5;
  const read = titlesIn(svgOf(plans, format)).filter(({ size }) => size >= smallest);
  return createOccurrenceLookup(plans)(yearRange(2027))
    .map((occurrence) => occurrence.plan.title)
    .filter((title) => !read.some(({ text }) => text === title));
}

describe.each(EXPORT_FORMATS)('%s', (format) => {
  test.each([
    ['family', FAMILY],
    ['school', SCHOOL],
    ['concert', CONCERTS]
  ])('names every plan of the %s year in full, in under 300 native views', (_, plans) => {
    expect(unnamed(plans, format)).toEqual([]);

    // React-native-svg wraps a text's own words in a span.
    const views = svgOf(plans, format).match(/<\w|[^>]<\/text>/g);
    expect(views.length).toBeLessThan(300);
  });

  test('names 600 plans made by chance, in an image nearly all those of up to 16 letters', () => {
    const years = sequence(101, 120).map((seed) => randomPlans(30, { seed }));
    const missed = years.flatMap((plans) => unnamed(plans, format));

    // In an image, a day can be hemmed in on all sides.
    const owed = missed.filter((title) => !isImage(format) || title.length <= 16);
    expect(owed.length).toBeLessThanOrEqual(isImage(format) ? 2 : 0);
  });

  test('never cuts two titles to the same text', () => {
    const plans = sequence(1, 28).map((date) =>
      plan(
        `A long weekend away with the old friends in town ${date}`,
        `02-${String(date).padStart(2, '0')}`
      )
    );
    const texts = titlesIn(svgOf(plans, format)).map(({ text }) => text);
    expect([texts.length, new Set(texts).size]).toEqual([28, 28]);
  });

  test('draws no more for ten times the plans than there is room for', () => {
    const repeats = (count) =>
      sequence(1, count).map((number) =>
        plan(`Plan ${number}`, '2000-01-01', '2000-12-30', 'birthday')
      );
    expect(svgOf(repeats(2000), format)).toBe(svgOf(repeats(200), format));
  });
});

test('a title from right to left keeps its direction, cut or whole', () => {
  const crowd = ['טיול לים!', 'טיול ארוך מאוד לים עם כל המשפחה והחברים!', 'C'].map((title, at) =>
    plan(title, `02-0${3 - at}`)
  );
  const texts = titlesIn(svgOf([...crowd, plan('D', '02-04')], 'story')).map(({ text }) => text);
  expect(texts).toContain('\u2067טיול לים!\u2069');
  expect(texts.filter((text) => /^\u2067.*…\u2069$/.test(text))).toHaveLength(1);
});
