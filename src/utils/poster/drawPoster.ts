import { APP_NAME } from '@/lib/constants';
import { FONTS } from '@/lib/theme';
import type { ExportFormat, Size } from '@/lib/types';

import { monthsOfYear } from '../days';
import type { OccurrenceLookup } from '../occurrences';
import { type PosterLook, posterMonth, posterScale } from './posterMonth';
import { qrMarkup } from './qrMarkup';
import { baseline, element, rounded, textElement } from './svgMarkup';

/** An image's size is in pixels and a page's in points. */
export type Poster = Size & { svg: string; background: string; isPaper: boolean };

export type PosterContent = PosterLook & {
  year: number;
  format: ExportFormat;
  lookup: OccurrenceLookup;
  download: { address: string; caption: string };
};

// A page's margin keeps clear of what printers cannot reach.
const SHEETS = {
  story: { width: 1080, height: 1920, margin: 24, header: 140, yearFont: 100, isPaper: false },
  post: { width: 1080, height: 1080, margin: 20, header: 76, yearFont: 68, isPaper: false },
  a4: { width: 842, height: 595, margin: 16, header: 58, yearFont: 46, isPaper: true },
  letter: { width: 792, height: 612, margin: 16, header: 58, yearFont: 46, isPaper: true }
};

const YEAR_WIDTH_EMS = 2.4;
const HEAVY = { 'font-family': `${FONTS.heavy}, sans-serif` };

function headerMarkup({ year, format, palette, download }: PosterContent): string {
  const { width, margin, header, yearFont, isPaper } = SHEETS[format];
  const y = baseline(margin + header / 2, yearFont);
  const caption = { y, 'font-size': yearFont * 0.3, fill: palette.second };
  const title =
    textElement(String(year), {
      ...HEAVY,
      x: margin + 2,
      y,
      'font-size': yearFont,
      fill: palette.text
    }) + textElement(APP_NAME, { ...caption, x: margin + yearFont * (YEAR_WIDTH_EMS + 0.28) });
  if (!isPaper) return title;

  const qrLeft = width - margin - header;
  return (
    title +
    textElement(download.caption, {
      ...caption,
      'font-size': yearFont * 0.2,
      x: qrLeft - 6,
      'text-anchor': 'end'
    }) +
    qrMarkup(download.address, qrLeft, margin - 2, header)
  );
}

/** The one layout behind the preview, the PNG and the PDF. */
export function drawPoster(content: PosterContent): Poster {
  const { year, format, lookup, palette, dates } = content;
  const { width, height, margin, header, isPaper } = SHEETS[format];

  const gap = width / 250;
  const pitch = (width - margin * 2 + gap) / 12;
  const nameFont = Math.min(pitch * 0.31, height / 54);
  const gridTop = margin + header + nameFont * 1.6;
  const scale = posterScale(pitch - gap, (height - margin - gridTop) / 31);

  const months = monthsOfYear(year).map((month, column) => {
    const name = textElement(isPaper ? dates.month(month) : dates.shortMonth(month), {
      ...HEAVY,
      x: scale.width / 2,
      y: -nameFont * 0.5,
      'font-size': nameFont,
      'text-anchor': 'middle',
      fill: palette.text
    });
    const transform = `translate(${rounded(margin + column * pitch)} ${rounded(gridTop)})`;
    return element('g', { transform }, name + posterMonth(month, lookup, scale, content));
  });

  // A light page is left white, to spare ink.
  const background = isPaper ? palette.paper : palette.page;
  const svg = element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `0 0 ${width} ${height}` },
    element('rect', { width, height, fill: background }) +
      element(
        'g',
        { 'font-family': `${FONTS.bold}, sans-serif` },
        headerMarkup(content) + months.join('')
      )
  );
  return { svg, width, height, background, isPaper };
}
