import type { Palette } from '@/lib/theme';
import type { Day, Month } from '@/lib/types';

import type { DateWording } from '../dateWording';
import { monthRange, weekdayOf, weekendsWithin } from '../days';
import { monthGeometry, type MonthScale, rowsRect } from '../monthGeometry';
import { sequence } from '../numbers';
import type { OccurrenceLookup } from '../occurrences';
import { posterBar } from './posterBar';
import { baseline, boxPath, element, rounded, textElement } from './svgMarkup';

export type PosterLook = { palette: Palette; dates: DateWording };

export type PosterScale = MonthScale & { numberFont: number };

export function posterScale(width: number, rowHeight: number): PosterScale {
  const numberFont = Math.min(rowHeight * 0.47, width * 0.23);
  return {
    width,
    rowHeight,
    gutter: numberFont * 1.6,
    gap: width * 0.025,
    radius: Math.min(width * 0.1, rowHeight * 0.25),
    barFont: Math.min(rowHeight * 0.55, width * 0.27),
    maxLanes: Infinity,
    moreWidth: 0,
    numberFont
  };
}

/** A month's day rows and bars, with its top left corner at 0, 0. */
export function posterMonth(
  month: Month,
  lookup: OccurrenceLookup,
  scale: PosterScale,
  look: PosterLook
): string {
  const { palette, dates } = look;
  const { width, rowHeight, radius, numberFont } = scale;
  const days = monthRange(month);
  const topOf = (day: Day): number => (day - days.start) * rowHeight;

  function dayColumn(
    fontSize: number,
    shift: number,
    fill: string,
    textOf: (day: Day) => string
  ): string {
    const texts = sequence(days.start, days.end).map((day) =>
      textElement(textOf(day), {
        x: scale.gutter / 2,
        y: baseline(topOf(day) + rowHeight / 2 + shift, fontSize)
      })
    );
    return element('g', { 'font-size': fontSize, 'text-anchor': 'middle', fill }, texts.join(''));
  }

  const outline = boxPath(rowsRect(days, days.start, scale), radius, radius);
  const weekends = weekendsWithin(days).map((weekend) =>
    boxPath(
      rowsRect(weekend, days.start, scale),
      weekend.start === days.start ? radius : 0,
      weekend.end === days.end ? radius : 0
    )
  );
  const lines = sequence(days.start + 1, days.end).map(
    (day) => `M0 ${rounded(topOf(day))}h${rounded(width)}`
  );

  return [
    element('path', { d: outline, fill: palette.group }),
    element('path', { d: weekends.join(''), fill: palette.weekend }),
    element('path', {
      d: outline + lines.join(''),
      fill: 'none',
      stroke: palette.hairline,
      'stroke-width': rowHeight / 40
    }),
    dayColumn(numberFont, -numberFont * 0.42, palette.text, (day) => String(day - days.start + 1)),
    dayColumn(
      numberFont * 0.72,
      numberFont * 0.5,
      palette.second,
      (day) => dates.weekdayLetters[weekdayOf(day)]
    ),
    ...monthGeometry(month, lookup, scale).bars.map((bar) => posterBar(bar, palette))
  ].join('');
}
