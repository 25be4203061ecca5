import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange, Month } from '@/lib/types';
import { Tile } from '@/platform/tiles';
import { monthRange, weekendsWithin } from '@/utils/days';
import { rowsRect } from '@/utils/monthGeometry';
import type { ScreenScale } from '@/utils/monthScales';
import { dayCount } from '@/utils/ranges';

import DayNumbers from './DayNumbers';
import RowLines from './RowLines';

type MonthRowsProps = { month: Month; scale: ScreenScale; lit: DayRange[] };

/** What lies under a month's bars: weekends, lit free days, hairlines and day numbers. */
export default function MonthRows({ month, scale, lit }: MonthRowsProps): ReactElement {
  const { palette } = useDisplay();

  const days = monthRange(month);

  function shade(ranges: DayRange[], backgroundColor: string, testID?: string): ReactElement[] {
    return ranges.map((range, index) => (
      <Tile
        key={index}
        testID={testID}
        style={{ ...rowsRect(range, days.start, scale), backgroundColor }}
      />
    ));
  }

  return (
    <>
      {shade(weekendsWithin(days), palette.weekend)}
      {shade(lit, palette.freeTint, 'lit-days')}
      {shade(lit.flatMap(weekendsWithin), palette.freeWeekend)}
      <RowLines
        rowCount={dayCount(days)}
        rowHeight={scale.rowHeight}
        width={scale.width}
        color={`${palette.hairline}99`}
      />
      <DayNumbers month={month} scale={scale} />
    </>
  );
}
