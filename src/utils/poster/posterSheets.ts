import type { ExportFormat, Month, Point, Size } from '@/lib/types';

import type { MonthScale } from '../month/monthScale';

export type PosterScale = MonthScale & { numberFont: number; nameFont: number };

/** An image's measures are in pixels and a page's in points. */
export type PosterSheet = Size & {
  isPaper: boolean;
  margin: number;
  header: number;
  yearFont: number;
  scale: PosterScale;
  cornerOf: (month: Month) => Point;
};

// A page's margin keeps clear of what printers cannot reach.
const PAGE = {
  isPaper: true,
  margin: 16,
  header: 56,
  yearFont: 46,
  columns: 12,
  gap: 2.5,
  nameFont: 11
};
const IMAGE = { isPaper: false, width: 1080 };
const FORMATS = {
  story: {
    ...IMAGE,
    height: 1920,
    margin: 24,
    header: 104,
    yearFont: 92,
    columns: 6,
    gap: 8,
    nameFont: 28
  },
  post: {
    ...IMAGE,
    height: 1080,
    margin: 16,
    header: 58,
    yearFont: 58,
    columns: 12,
    gap: 3,
    nameFont: 21
  },
  a4: { ...PAGE, width: 842, height: 595 },
  letter: { ...PAGE, width: 792, height: 612 }
};

/** The smallest title that can be read, and the thinnest lane that can be seen. */
const LIMITS = { image: { title: 14, lane: 2 }, paper: { title: 5, lane: 1 } };

const LONGEST_MONTH = 31;
const NAME_ROW_EMS = 1.7;

export function posterSheet(format: ExportFormat): PosterSheet {
  const { columns, gap, nameFont, ...sheet } = FORMATS[format];
  const { margin, header } = sheet;
  const limits = LIMITS[sheet.isPaper ? 'paper' : 'image'];

  const across = (sheet.width - margin * 2 + gap) / columns;
  const down = (sheet.height - margin * 2 - header) / (12 / columns);
  const width = across - gap;
  const rowHeight = (down - nameFont * NAME_ROW_EMS) / LONGEST_MONTH;
  const numberFont = Math.min(rowHeight * 0.52, width * (sheet.isPaper ? 0.125 : 0.165));
  const gutter = numberFont * (columns === 12 ? 1.32 : 1.7);
  const space = limits.title * (columns === 12 ? 0.08 : 0.16);

  const scale: PosterScale = {
    width,
    rowHeight,
    gutter,
    margin: space,
    gap: space,
    radius: rowHeight * 0.2,
    maxLanes: Math.floor((width - gutter) / limits.lane),
    moreWidth: 0,
    widens: true,
    label: {
      largest: Math.min(rowHeight * 0.7, width * (sheet.isPaper ? 0.135 : 0.21)),
      smallest: limits.title,
      titleFirst: true
    },
    stripeWidth: limits.lane * 1.4,
    seasonTitle: 'onFreeDays',
    numberFont,
    nameFont
  };
  const cornerOf = (month: Month): Point => ({
    x: margin + (month % columns) * across,
    y: margin + header + Math.floor((month % 12) / columns) * down + nameFont * NAME_ROW_EMS
  });
  return { ...sheet, scale, cornerOf };
}
