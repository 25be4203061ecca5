import { memo, type ReactElement, useMemo } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange } from '@/lib/types';
import { sequence } from '@/utils/numbers';
import type { OccurrenceLookup } from '@/utils/occurrences';
import type { PickerMetrics } from '@/utils/pickerMetrics';
import { covers, overlaps } from '@/utils/ranges';
import type { WeekGrid } from '@/utils/weekRows';

import Tile from '../tiles/Tile';
import PickerDay, { type DayRole } from './PickerDay';
import PickerMonthName from './PickerMonthName';
import PlanLines from './PlanLines';
import RangeBand from './RangeBand';

type PickerWeekProps = {
  row: number;
  grid: WeekGrid;
  metrics: PickerMetrics;
  lookup: OccurrenceLookup;

  /** Given only to the rows that it touches, so that no other is drawn again when it changes. */
  range?: DayRange;
  tabStop?: Day;

  /** The month's name already stands right above, in the picker's bar. */
  hidesName: boolean;
  onTap: (day: Day) => void;
};

function roleOf(day: Day, range?: DayRange): DayRole | undefined {
  if (!range || !covers(range, day)) return undefined;
  if (day === range.start) return day === range.end ? 'only' : 'start';
  return day === range.end ? 'end' : 'inRange';
}

function PickerWeek(props: PickerWeekProps): ReactElement {
  const { row, grid, metrics, lookup, range, tabStop, hidesName, onTap } = props;
  const { palette, today } = useDisplay();

  const { month, weekStart, days, namesMonth } = useMemo(() => grid.rowAt(row), [grid, row]);
  const occurrences = useMemo(() => (days ? lookup(days) : []), [days, lookup]);

  const { width, cellWidth, rowHeight, disc } = metrics;

  function titlesOn(day: Day): string {
    const onDay = occurrences.filter((occurrence) => covers(occurrence, day));
    return onDay.map(({ plan }) => plan.title).join(', ');
  }

  return (
    <Tile style={{ left: 0, top: row * rowHeight, width, height: rowHeight }}>
      {namesMonth && !hidesName && (
        <PickerMonthName
          month={month}
          blankCells={days ? days.start - weekStart : 7}
          metrics={metrics}
        />
      )}
      {days && (
        <>
          <PlanLines
            days={days}
            weekStart={weekStart}
            occurrences={occurrences}
            metrics={metrics}
          />
          {range && overlaps(range, days) && (
            <RangeBand range={range} days={days} weekStart={weekStart} metrics={metrics} />
          )}
          {covers(days, today) && (
            <Tile
              testID="picker-today"
              style={{
                left: (today - weekStart + 0.5) * cellWidth - disc / 2,
                top: 0,
                width: disc,
                height: disc,
                borderRadius: disc / 2,
                borderWidth: 2,
                borderColor: palette.accent
              }}
            />
          )}
          {sequence(days.start, days.end).map((day) => (
            <PickerDay
              key={day}
              day={day}
              column={day - weekStart}
              metrics={metrics}
              titles={titlesOn(day)}
              role={roleOf(day, range)}
              isTabStop={day === tabStop}
              onTap={onTap}
            />
          ))}
        </>
      )}
    </Tile>
  );
}

export default memo(PickerWeek);
