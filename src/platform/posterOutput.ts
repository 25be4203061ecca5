import * as Print from 'expo-print';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Poster } from '@/utils/poster/drawPoster';
import { printableHtml } from '@/utils/poster/posterFiles';

import { shareFile } from './files';

export type PosterOutput = {
  /** `preview` is the view that shows the poster at its full size. */
  shareImage: (name: string, poster: Poster, preview: View) => Promise<void>;
  sharePdf: (name: string, poster: Poster) => Promise<void>;
  print: (poster: Poster) => Promise<void>;
};

// How iOS reports that the print dialog was cancelled.
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

async function makePdf(poster: Poster): Promise<string> {
  const { width, height } = poster;
  const margins = { left: 0, top: 0, right: 0, bottom: 0 };
  const html = printableHtml(poster);

  // Without `textZoom`, Android enlarges the page's text by the system's text size.
  const { uri } = await Print.printToFileAsync({ html, width, height, margins, textZoom: 100 });
  return uri;
}

export const posterOutput: PosterOutput = {
  async shareImage(name, { width, height }, preview) {
    // view-shot takes points on iOS and pixels on Android.
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(preview, {
      format: 'png',
      width: width / unit,
      height: height / unit
    });

    // On iOS it gives a bare path.
    await shareFile(`${name}.png`, uri.startsWith('file:') ? uri : `file://${uri}`);
  },

  async sharePdf(name, poster) {
    await shareFile(`${name}.pdf`, await makePdf(poster));
  },

  async print(poster) {
    // Android's dialog ignores a page size, so it is handed the finished PDF.
    const uri = await makePdf(poster);
    try {
      await Print.printAsync({ uri, orientation: 'landscape' });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLED) throw error;
    }
  }
};
