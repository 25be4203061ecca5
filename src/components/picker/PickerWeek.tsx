import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange, PlanOccurrence } from '@/lib/types';
import { sequence } from '@/utils/numbers';
import type { OccurrenceLookup } from '@/utils/occurrences';
import { MOST_NAMES } from '@/utils/phrases';
import { bandStyle, type PickerMetrics } from '@/utils/picker/pickerMetrics';
import type { WeekGrid } from '@/utils/picker/weekRows';
import { covers, isSameRange, overlaps } from '@/utils/ranges';
import { drawableTitle } from '@/utils/titles';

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
  range: DayRange | null;
  saved: DayRange | null;
  tabStop?: Day;

  /** An arrow key has just led to the tab stop. */
  takesFocus: boolean;

  /** The month's name already stands right above, in the picker's bar. */
  hidesName: boolean;
  onTap: (day: Day) => void;
  onFocus: (day: Day) => void;
};

function roleOf(day: Day, range: DayRange | null): DayRole | undefined {
  if (!range || !covers(range, day)) return undefined;
  if (day === range.start) return day === range.end ? 'only' : 'start';
  return day === range.end ? 'end' : 'inRange';
}

function titlesByColumn(occurrences: PlanOccurrence[], weekStart: Day): string[] {
  return sequence(weekStart, weekStart + 6).map((day) =>
    occurrences
      .filter((occurrence) => covers(occurrence, day))
      .slice(0, MOST_NAMES)
      .map(({ plan }) => drawableTitle(plan.title))
      .join(', ')
  );
}

function PickerWeek(props: PickerWeekProps): ReactElement {
  const { row, grid, metrics, lookup, range, saved, tabStop, takesFocus, hidesName, ...handlers } =
    props;
  const { palette, today } = useDisplay();

  const { month, weekStart, days, namesMonth } = useMemo(() => grid.rowAt(row), [grid, row]);
  const occurrences = useMemo(() => (days ? lookup(days) : []), [days, lookup]);
  const titles = useMemo(() => titlesByColumn(occurrences, weekStart), [occurrences, weekStart]);

  const { width, cellWidth, rowHeight, bandTop, bandHeight } = metrics;

  return (
    <Tile
      style={{
        top: row * rowHeight,
        width,
        height: rowHeight,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: palette.hairline
      }}
    >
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
          {saved && overlaps(saved, days) && (
            <Tile
              testID="saved-band"
              style={{
                ...bandStyle(saved, days, weekStart, metrics),
                borderWidth: 1,
                borderStyle: 'dashed',
                borderColor: palette.accent
              }}
            />
          )}
          {covers(days, today) && (
            <Tile
              testID="picker-today"
              style={{
                left: (today - weekStart + 0.5) * cellWidth - bandHeight / 2,
                top: bandTop,
                width: bandHeight,
                height: bandHeight,
                borderRadius: bandHeight / 2,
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
              titles={titles[day - weekStart]}
              role={roleOf(day, range)}
              isTabStop={day === tabStop}
              takesFocus={takesFocus && day === tabStop}
              {...handlers}
            />
          ))}
        </>
      )}
    </Tile>
  );
}

function looksSame(one: PickerWeekProps, other: PickerWeekProps): boolean {
  return (Object.keys(one) as (keyof PickerWeekProps)[]).every((key) =>
    key === 'range' || key === 'saved' ? isSameRange(one[key], other[key]) : one[key] === other[key]
  );
}

export default memo(PickerWeek, looksSame);
