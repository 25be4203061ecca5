import { APP_NAME } from '@/lib/constants';
import { FONTS } from '@/lib/theme';
import type { ExportFormat, Size } from '@/lib/types';

import { monthsOfYear } from '../days';
import { monthGeometry } from '../month/monthGeometry';
import { tieWidthOf } from '../month/runOn';
import type { OccurrenceLookup } from '../occurrences';
import { makeCutsDistinct } from './distinctCuts';
import { barNodes } from './posterBars';
import {
  captionNodes,
  groundNodes,
  HEAVY,
  type PosterLook,
  type PosterMonth
} from './posterMonths';
import { type PosterSheet, posterSheet } from './posterSheets';
import { qrNode } from './qrNode';
import { baseline, element, type SvgNode, textElement } from './svgNodes';

/** An image's size is in pixels and a page's in points. */
export type Poster = Size & { drawing: SvgNode; background: string; isPaper: boolean };

export type PosterContent = PosterLook & {
  year: number;
  format: ExportFormat;
  lookup: OccurrenceLookup;
  download: { address: string; caption: string };
};

const YEAR_WIDTH_EMS = 2.4;

function headerNodes({ year, palette, download }: PosterContent, sheet: PosterSheet): SvgNode[] {
  const { width, margin, header, yearFont, isPaper } = sheet;
  const y = baseline(margin + header / 2, yearFont);
  const caption = { y, fontSize: yearFont * 0.3, fill: palette.second };
  const title = [
    textElement(String(year), {
      ...HEAVY,
      x: margin + 2,
      y,
      fontSize: yearFont,
      fill: palette.text
    }),
    textElement(APP_NAME, { ...caption, x: margin + yearFont * (YEAR_WIDTH_EMS + 0.28) })
  ];
  if (!isPaper) return title;

  const qrLeft = width - margin - header;
  return [
    ...title,
    textElement(download.caption, {
      ...caption,
      fontSize: yearFont * 0.2,
      x: qrLeft - 6,
      textAnchor: 'end'
    }),
    qrNode(download.address, qrLeft, margin - 2, header)
  ];
}

/** The year's months, each in its place with its bars named. */
export function posterMonths(
  year: number,
  lookup: OccurrenceLookup,
  sheet: PosterSheet
): PosterMonth[] {
  const months = monthsOfYear(year).map((month) => ({
    ...monthGeometry(month, lookup, sheet.scale),
    month,
    corner: sheet.cornerOf(month)
  }));
  makeCutsDistinct(months.flatMap(({ stripes, bars }) => [...stripes, ...bars]));
  return months;
}

/** The one layout behind the preview, the PNG and the PDF. */
export function drawPoster(content: PosterContent): Poster {
  const { year, format, lookup, palette } = content;
  const sheet = posterSheet(format);
  const { width, height, isPaper } = sheet;
  const months = posterMonths(year, lookup, sheet);

  // A light page is left white, to spare ink.
  const background = isPaper ? palette.paper : palette.page;
  const drawing = element('g', { fontFamily: `${FONTS.bold}, sans-serif` }, [
    element('rect', { width, height, fill: background }),
    ...headerNodes(content, sheet),
    ...groundNodes(months, sheet, palette),
    ...months.flatMap((month) => captionNodes(month, sheet, content)),
    ...barNodes(months, tieWidthOf(sheet.scale), palette)
  ]);
  return { drawing, width, height, background, isPaper };
}
