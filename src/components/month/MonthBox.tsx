import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { monthRange, monthToIso } from '@/utils/days';
import { dayCount } from '@/utils/ranges';

import Tile from '../tiles/Tile';
import MonthGrid, { type MonthGridProps } from './MonthGrid';

type MonthBoxProps = MonthGridProps & { left: number; top: number; isDrawn: boolean };

/** Exactly a month's day rows. Far off the screen it stays empty. */
function MonthBox({ left, top, isDrawn, ...grid }: MonthBoxProps): ReactElement {
  const { palette } = useDisplay();

  const { month, scale, place } = grid;
  const height = dayCount(monthRange(month)) * scale.rowHeight;

  // In the Day list, clipping would stop a browser from keeping labels in sight.
  const corners = place ? undefined : ({ borderRadius: scale.radius, overflow: 'hidden' } as const);

  return (
    <Tile
      testID={`month-${monthToIso(month)}`}
      style={{
        left,
        top,
        width: scale.width,
        height,
        backgroundColor: palette.group,
        ...corners
      }}
    >
      {isDrawn && <MonthGrid {...grid} />}
    </Tile>
  );
}

export default memo(MonthBox);
