import { useAtomValue, useStore } from 'jotai';
import { type RefObject, useCallback, useMemo, useRef } from 'react';
import type { View } from 'react-native';

import { deviceAtom } from '@/atoms/device';
import { toastAtom } from '@/atoms/messages';
import { lookupAtom } from '@/atoms/plans';
import { settingsAtom } from '@/atoms/settings';
import { PALETTES } from '@/lib/theme';
import type { ExportFormat } from '@/lib/types';
import { readDownloadUrl } from '@/platform/appConfig';
import { posterOutput } from '@/platform/posterOutput';
import { drawPoster, type Poster } from '@/utils/poster/drawPoster';

import { useDisplay } from './useDisplay';
import { useSingleRun } from './useSingleRun';

type PosterActions = {
  poster: Poster;
  previewRef: RefObject<View | null>;
  handleShare: () => void;
  handlePrint: () => void;
};

export function usePoster(year: number): PosterActions {
  const store = useStore();
  const { dates, t } = useDisplay();
  const runOnce = useSingleRun();

  const lookup = useAtomValue(lookupAtom);
  const { exportFormat, exportTheme } = useAtomValue(settingsAtom);

  const previewRef = useRef<View>(null);

  const draw = useCallback(
    (format: ExportFormat): Poster => {
      const download = { address: readDownloadUrl(), caption: t('share.getApp') };
      return drawPoster({ year, format, lookup, dates, download, palette: PALETTES[exportTheme] });
    },
    [year, lookup, dates, t, exportTheme]
  );
  const poster = useMemo(() => draw(exportFormat), [draw, exportFormat]);

  async function share(): Promise<void> {
    const name = `yearly-planner-${year}-${exportFormat}`;
    if (poster.isPaper) await posterOutput.sharePdf(name, poster);
    else if (previewRef.current) await posterOutput.shareImage(name, poster, previewRef.current);
  }

  /** An image format gives way to the region's paper, so the preview shows what is printed. */
  function print(): Promise<void> {
    if (poster.isPaper) return posterOutput.print(poster);
    const { paper } = store.get(deviceAtom);
    store.set(settingsAtom, { exportFormat: paper });
    return posterOutput.print(draw(paper));
  }

  function attempt(task: () => Promise<void>): void {
    runOnce(task).catch(() => store.set(toastAtom, { key: 'share.failed' }));
  }

  return {
    poster,
    previewRef,
    handleShare: () => attempt(share),
    handlePrint: () => attempt(print)
  };
}
