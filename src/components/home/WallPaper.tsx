import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { monthsOfYear } from '@/utils/days';
import type { ColumnLayout } from '@/utils/month/columnLayout';
import { monthHeight } from '@/utils/month/monthScale';

import Tile from '../tiles/Tile';

type WallPaperProps = { year: number; layout: ColumnLayout };

/** The ground of Year's months. It lies apart from them, so that the weekends' bands go between. */
export default function WallPaper({ year, layout }: WallPaperProps): ReactElement[] {
  const { palette } = useDisplay();

  const { width, radius } = layout.scale;

  return monthsOfYear(year).map((month, column) => {
    const { x: left, y: top } = layout.cornerOf(month);
    const height = monthHeight(month, layout.scale);
    const ground = { borderRadius: radius, backgroundColor: palette.group };
    return <Tile key={column} style={{ left, top, width, height, ...ground }} />;
  });
}
