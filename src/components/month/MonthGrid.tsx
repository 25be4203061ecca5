import type { ReactElement } from 'react';

import type { CalendarActions } from '@/hooks/useCalendarActions';
import type { Day, DayRange, Month, Rect } from '@/lib/types';
import { monthRange, monthToIso } from '@/utils/days';
import type { StretchPart } from '@/utils/freeDays';
import { monthGeometry, rowsRect } from '@/utils/monthGeometry';
import type { ScreenScale } from '@/utils/monthScales';
import type { OccurrenceLookup } from '@/utils/occurrences';
import { dayCount, runsOf } from '@/utils/ranges';

import ColumnStretch from './ColumnStretch';
import type { ListPlace } from './InSight';
import ListStretch from './ListStretch';
import MonthRows from './MonthRows';
import MoreMark from './MoreMark';
import PlanBar from './PlanBar';

export type MonthGridProps = {
  month: Month;
  scale: ScreenScale;
  lookup: OccurrenceLookup;
  stretchParts: StretchPart[];

  /** Free days are switched on: the stretches are lit and the bars dimmed. */
  isLit: boolean;

  /** Only in the Day list. */
  place?: ListPlace;
  actions: CalendarActions;
};

/** One month's day rows by lanes, at any size. */
export default function MonthGrid(props: MonthGridProps): ReactElement {
  const { month, scale, lookup, stretchParts, isLit, place, actions } = props;

  const days = monthRange(month);
  const { bars, hidden } = monthGeometry(month, lookup, scale);
  const rowsOf = (range: DayRange): Rect => rowsRect(range, days.start, scale);
  const barPrefix = `bar-${monthToIso(month)}-`;
  const items: { day: Day; element: ReactElement }[] = [];

  // Keyed by position, so that another year reuses the views of this one.
  bars.forEach((bar, index) => {
    const testID = barPrefix + bar.occurrence.plan.id;
    const element = (
      <PlanBar
        key={`bar${index}`}
        testID={testID}
        bar={bar}
        isDimmed={isLit}
        place={place}
        onOpen={actions.openPlan}
      />
    );
    items.push({ day: bar.days.start, element });
  });

  // Plain marks on neighbouring days join into one.
  const markOf = (day: Day): Day | boolean => hidden.has(day) && (!scale.countsMore || day);
  const openCrowded = scale.countsMore ? actions.openDayPlans : actions.openDayList;
  runsOf(days, markOf)
    .filter(({ value }) => value !== false)
    .forEach((run, index) => {
      const count = hidden.get(run.start) ?? 0;
      const element = (
        <MoreMark
          key={`more${index}`}
          days={run}
          rows={rowsOf(run)}
          count={count}
          scale={scale}
          onPress={() => openCrowded(run.start)}
        />
      );
      items.push({ day: run.start, element });
    });

  stretchParts.forEach(({ stretch, room, hasMostRoom }, index) => {
    if (!room || !(place ? isLit || dayCount(stretch) > 1 : hasMostRoom)) return;
    const shared = { stretch, rows: rowsOf(room), scale };
    const key = `free${index}`;
    const element = place ? (
      <ListStretch key={key} place={place} {...shared} />
    ) : (
      <ColumnStretch key={key} {...shared} />
    );
    items.push({ day: room.start, element });
  });

  // A screen reader follows this order.
  items.sort((one, other) => one.day - other.day);

  return (
    <>
      <MonthRows month={month} scale={scale} lit={isLit ? stretchParts : []} />
      {items.map(({ element }) => element)}
    </>
  );
}
