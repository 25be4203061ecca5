import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { monthRange, monthsOfYear } from '@/utils/days';
import type { ColumnLayout } from '@/utils/month/columnLayout';
import { dayCount } from '@/utils/ranges';

import Tile from '../tiles/Tile';

type WallPaperProps = { year: number; layout: ColumnLayout };

/** The ground of Year's months. It lies apart from them, so that the weekends' bands go between. */
export default function WallPaper({ year, layout }: WallPaperProps): ReactElement[] {
  const { palette } = useDisplay();

  const { width, rowHeight, radius } = layout.scale;

  return monthsOfYear(year).map((month, column) => {
    const { x: left, y: top } = layout.cornerOf(month);
    const height = dayCount(monthRange(month)) * rowHeight;
    const ground = { borderRadius: radius, backgroundColor: palette.group };
    return <Tile key={column} style={{ left, top, width, height, ...ground }} />;
  });
}
