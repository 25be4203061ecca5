import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange, Month } from '@/lib/types';
import { monthRange, weekdayOf, weekendsWithin } from '@/utils/days';
import { rowsRect } from '@/utils/monthGeometry';
import type { ScreenScale } from '@/utils/monthScales';
import { clamp, sequence } from '@/utils/numbers';
import { covers, dayCount, gapsBetween } from '@/utils/ranges';

import Tile from '../tiles/Tile';
import DayColumn from './DayColumn';
import RowLines from './RowLines';

type MonthRowsProps = { month: Month; scale: ScreenScale; lit: DayRange[] };

/** What lies under a month's bars: weekends, lit free days, hairlines and day numbers. */
export default function MonthRows({ month, scale, lit }: MonthRowsProps): ReactElement {
  const { palette, dates, today } = useDisplay();

  const { rowHeight, gutter } = scale;
  const days = monthRange(month);
  const unlit = gapsBetween(lit, days);
  const rowCount = dayCount(days);
  const todayRow = clamp(today - days.start, -1, rowCount);
  const inset = scale.letters === 'under' ? { x: 7, y: 2 } : { x: 0.5, y: rowHeight * 0.08 };
  const numbers = (
    <DayColumn
      kind="numbers"
      text={sequence(1, rowCount).join('\n')}
      todayRow={todayRow}
      scale={scale}
    />
  );

  function shade(ranges: DayRange[], backgroundColor: string, testID?: string): ReactElement[] {
    return ranges.map((range, index) => (
      <Tile
        key={index}
        testID={testID}
        style={{ ...rowsRect(range, days.start, scale), backgroundColor }}
      />
    ));
  }

  // The weekend's veil also quietens the numbers under it, so a month to come keeps the same text
  // from year to year. Past numbers are quiet enough, and go over it.
  return (
    <>
      {shade(lit, palette.freeTint, 'lit-days')}
      {todayRow < 0 && numbers}
      {shade(unlit.flatMap(weekendsWithin), palette.weekendVeil)}
      {shade(lit.flatMap(weekendsWithin), palette.freeVeil)}
      <RowLines
        rowCount={rowCount}
        rowHeight={rowHeight}
        width={scale.width}
        color={`${palette.hairline}99`}
      />
      {covers(days, today) && (
        <Tile
          testID="today-mark"
          style={{
            left: inset.x,
            top: todayRow * rowHeight + inset.y,
            width: gutter - inset.x * 2,
            height: rowHeight - inset.y * 2,
            borderRadius: scale.radius,
            backgroundColor: palette.accent
          }}
        />
      )}
      {todayRow >= 0 && numbers}
      {scale.letters !== 'none' && (
        <DayColumn
          kind="letters"
          text={sequence(days.start, days.end)
            .map((day) => dates.weekdayLetters[weekdayOf(day)])
            .join('\n')}
          todayRow={todayRow}
          scale={scale}
        />
      )}
    </>
  );
}
