import { FONTS, type Palette } from '@/lib/theme';
import type { Day, DayRange, Month, Point } from '@/lib/types';

import type { DateWording } from '../dateWording';
import { monthRange, weekdayOf, weekendsWithin } from '../days';
import { type Bar, rowsRect } from '../month/monthScale';
import { tintsOf } from '../month/seasons';
import { sequence } from '../numbers';
import { textWidth } from '../textFit';
import type { PosterSheet } from './posterSheets';
import {
  baseline,
  boxPath,
  element,
  joinedPaths,
  moved,
  rounded,
  type SvgNode,
  textElement
} from './svgNodes';

export type PosterLook = { palette: Palette; dates: DateWording };

export type PosterMonth = { month: Month; corner: Point; bars: Bar[]; stripes: Bar[] };

export const HEAVY = { fontFamily: `${FONTS.heavy}, sans-serif` };

const LETTER_SIZE = 0.76;

/** The months' ground: weekends, the seasons' tints and the lines between days. */
export function groundNodes(
  months: PosterMonth[],
  { scale }: PosterSheet,
  palette: Palette
): SvgNode[] {
  const { width, rowHeight, radius } = scale;

  function pathOf({ month, corner }: PosterMonth, range: DayRange): string {
    const days = monthRange(month);
    const box = moved(rowsRect(range, days.start, scale), corner);
    return boxPath(
      box,
      range.start === days.start ? radius : 0,
      range.end === days.end ? radius : 0
    );
  }

  const outlines = months.map((one) => pathOf(one, monthRange(one.month))).join('');
  const weekends = months.flatMap((one) =>
    weekendsWithin(monthRange(one.month)).map((weekend) => pathOf(one, weekend))
  );
  const tints = months.flatMap((one) =>
    tintsOf(one.stripes, monthRange(one.month)).map((tint) => ({
      d: pathOf(one, tint),
      fill: palette.kinds[tint.kind].wash
    }))
  );
  const lines = months.flatMap(({ month, corner }) => {
    const { start, end } = monthRange(month);
    return sequence(1, end - start).map(
      (row) => `M${rounded(corner.x)} ${rounded(corner.y + row * rowHeight)}h${rounded(width)}`
    );
  });

  return [
    element('path', { d: outlines, fill: palette.group }),
    element('path', { d: weekends.join(''), fill: palette.weekend }),
    ...joinedPaths(tints),
    element('path', {
      d: outlines + lines.join(''),
      fill: 'none',
      stroke: palette.hairline,
      strokeWidth: rowHeight / 40
    })
  ];
}

/** A month's name, its numbers, and the weekday letters under them. */
export function captionNodes(
  { month, corner }: PosterMonth,
  { scale, isPaper }: PosterSheet,
  { palette, dates }: PosterLook
): SvgNode[] {
  const { width, rowHeight, gutter, numberFont, nameFont } = scale;
  const days = monthRange(month);

  /** One text that places each of its letters, as every element is a native view on a phone. */
  function column(
    fontSize: number,
    shift: number,
    fill: string,
    textOf: (day: Day) => string
  ): SvgNode {
    const letters = sequence(days.start, days.end).flatMap((day, row) => {
      const text = textOf(day);
      const left = corner.x + (gutter - textWidth(text, fontSize)) / 2;
      const y = rounded(baseline(corner.y + (row + 0.5) * rowHeight + shift, fontSize));
      return [...text].map((letter, at) => ({
        letter,
        x: rounded(left + textWidth(text.slice(0, at), fontSize)),
        y
      }));
    });
    return textElement(letters.map(({ letter }) => letter).join(''), {
      x: letters.map(({ x }) => x).join(' '),
      y: letters.map(({ y }) => y).join(' '),
      fontSize,
      fill
    });
  }

  const hasRoomForName = isPaper || width > nameFont * 5.5;
  return [
    textElement(hasRoomForName ? dates.month(month) : dates.shortMonth(month), {
      ...HEAVY,
      x: corner.x + width / 2,
      y: corner.y - nameFont * 0.42,
      fontSize: nameFont,
      textAnchor: 'middle',
      fill: palette.text
    }),
    column(numberFont, -numberFont * 0.35, palette.text, (day) => String(day - days.start + 1)),
    column(
      numberFont * LETTER_SIZE,
      numberFont * 0.44,
      palette.second,
      (day) => dates.weekdayLetters[weekdayOf(day)]
    )
  ];
}
