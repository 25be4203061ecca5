import { APP_NAME } from '@/lib/constants';
import posterFonts from '@/lib/generated/posterFonts.json';
import { FONTS } from '@/lib/theme';

import type { Poster } from './drawPoster';
import { svgMarkup } from './svgMarkup';

function fontFaces(): string {
  return (['bold', 'heavy'] as const)
    .map(
      (weight) =>
        `@font-face{font-family:${FONTS[weight]};src:url(data:font/woff2;base64,${posterFonts[weight]})}`
    )
    .join('');
}

/** The poster as an SVG file that needs nothing else. */
export function standaloneSvg(poster: Poster): string {
  return svgMarkup(poster, fontFaces());
}

/** The poster as one page to print. It is a little shorter than the page, or a second would follow. */
export function printableHtml(poster: Poster): string {
  const { width, height, background } = poster;
  const style =
    `@page{size:${width}pt ${height}pt;margin:0}` +
    `html{background:${background};-webkit-print-color-adjust:exact}body{margin:0}` +
    `svg{display:block;width:99.6%;height:auto;margin:0 auto}`;
  return (
    `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${APP_NAME}</title>` +
    `<style>${fontFaces()}${style}</style></head><body>${svgMarkup(poster)}</body></html>`
  );
}
