import type { ReactElement, ReactNode } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Month } from '@/lib/types';
import { monthToIso } from '@/utils/days';
import { monthHeight } from '@/utils/month/monthScale';
import type { ScreenScale } from '@/utils/month/screenScales';

import Tile from '../tiles/Tile';

type MonthBoxProps = {
  month: Month;
  scale: ScreenScale;
  left: number;
  top: number;
  children?: ReactNode;
};

/** Exactly a month's day rows. Far off the screen it stays empty. */
export default function MonthBox({
  month,
  scale,
  left,
  top,
  children
}: MonthBoxProps): ReactElement {
  const { palette } = useDisplay();

  const { view, width, radius } = scale;
  const height = monthHeight(month, scale);

  // Year has its ground underneath. In the Day list, clipping would unstick a browser's labels.
  const backgroundColor = view === 'year' ? undefined : palette.group;
  const corners = view === 'day' ? null : ({ borderRadius: radius, overflow: 'hidden' } as const);

  return (
    <Tile
      testID={`month-${monthToIso(month)}`}
      style={{ left, top, width, height, backgroundColor, ...corners }}
    >
      {children}
    </Tile>
  );
}
