import type { Poster } from '@/utils/poster/drawPoster';
import { printableHtml, standaloneSvg } from '@/utils/poster/posterFiles';

import { shareFile } from './files';
import type { PosterOutput } from './posterOutput';

const FRAME_ID = 'print-frame';

// view-shot loses the font of SVG text in a browser, so the SVG is drawn to a canvas.
async function shareImage(name: string, poster: Poster): Promise<void> {
  const { width, height } = poster;
  const image = new Image();
  image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(standaloneSvg(poster))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  await shareFile(`${name}.png`, URL.createObjectURL(await canvas.convertToBlob()));
}

async function print(poster: Poster): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: printableHtml(poster),
    tabIndex: -1,
    ariaHidden: 'true'
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

/** A browser makes a PDF only through its print dialog. */
export const posterOutput: PosterOutput = {
  shareImage,
  sharePdf: (_, poster) => print(poster),
  print
};
