import { memo, type ReactElement, useMemo } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange, PlanOccurrence } from '@/lib/types';
import { isWeekend } from '@/utils/days';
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
import TodayRing from './TodayRing';
import type { DayTone, WeekStyles } from './weekStyles';

type PickerWeekProps = {
  row: number;
  grid: WeekGrid;
  metrics: PickerMetrics;
  styles: WeekStyles;
  lookup: OccurrenceLookup;
  range: DayRange | null;

  /** The range that the days' labels tell of. It stays as it was while a drag lasts. */
  settled: DayRange | null;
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

function toneOf(day: Day, range: DayRange | null, today: Day): DayTone {
  if (day === range?.start || day === range?.end) return 'handle';

  // The colours of today and of past days are too faint on the band.
  if (day <= today && !(range && covers(range, day))) return day < today ? 'past' : 'today';
  return isWeekend(day) ? 'weekend' : 'usual';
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
  const { row, grid, metrics, styles, lookup, range, settled, saved } = props;
  const { tabStop, takesFocus, hidesName, onTap, onFocus } = props;
  const { palette, today } = useDisplay();

  const { month, weekStart, days, namesMonth } = useMemo(() => grid.rowAt(row), [grid, row]);
  const occurrences = useMemo(() => (days ? lookup(days) : []), [days, lookup]);
  const titles = useMemo(() => titlesByColumn(occurrences, weekStart), [occurrences, weekStart]);

  return (
    <Tile style={[styles.row, { top: row * metrics.rowHeight }]}>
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
          {covers(days, today) && <TodayRing column={today - weekStart} metrics={metrics} />}
          {sequence(days.start, days.end).map((day) => (
            <PickerDay
              key={day}
              day={day}
              column={day - weekStart}
              styles={styles}
              titles={titles[day - weekStart]}
              tone={toneOf(day, range, today)}
              role={roleOf(day, settled)}
              isTabStop={day === tabStop}
              takesFocus={takesFocus && day === tabStop}
              onTap={onTap}
              onFocus={onFocus}
            />
          ))}
        </>
      )}
    </Tile>
  );
}

function looksSame(one: PickerWeekProps, other: PickerWeekProps): boolean {
  return (Object.keys(one) as (keyof PickerWeekProps)[]).every((key) =>
    key === 'range' || key === 'settled' || key === 'saved'
      ? isSameRange(one[key], other[key])
      : one[key] === other[key]
  );
}

export default memo(PickerWeek, looksSame);
