import { memo, type ReactElement, useMemo } from 'react';

import type { CalendarActions } from '@/hooks/home/useCalendarActions';
import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange, Month, Rect } from '@/lib/types';
import { monthRange, monthToIso } from '@/utils/days';
import { monthGeometry } from '@/utils/month/monthGeometry';
import { rowsRect } from '@/utils/month/monthScale';
import type { ScreenScale } from '@/utils/month/screenScales';
import type { OccurrenceLookup } from '@/utils/occurrences';
import { covers, dayCount, runsOf } from '@/utils/ranges';
import { roomIn, type StretchPart } from '@/utils/stretches';

import ColumnStretch from './ColumnStretch';
import DayNumbers from './DayNumbers';
import ListStretch from './ListStretch';
import MonthOutline from './MonthOutline';
import MonthRows from './MonthRows';
import MoreMark from './MoreMark';
import PlanBar from './PlanBar';
import TodayMark from './TodayMark';

export type MonthGridProps = {
  month: Month;
  scale: ScreenScale;
  lookup: OccurrenceLookup;
  stretchParts: StretchPart[];

  /** Free days are switched on: the stretches are lit and the bars dimmed. */
  isLit: boolean;

  /** Where the month's rows begin in the Day list. */
  listTop?: number;
  actions: CalendarActions;
};

/** One month's day rows by lanes, at any size. */
function MonthGrid(props: MonthGridProps): ReactElement {
  const { month, scale, lookup, stretchParts, isLit, listTop, actions } = props;
  const { today } = useDisplay();

  const geometry = useMemo(() => monthGeometry(month, lookup, scale), [month, lookup, scale]);

  const { bars, stripes, hidden, takenDays } = geometry;
  const days = monthRange(month);
  const isYear = scale.view === 'year';
  const lit = isLit ? stretchParts : [];
  const underBars = isYear ? takenDays : [];
  const isTodayUnderBar = underBars.some((range) => covers(range, today));
  const rowsOf = (range: DayRange): Rect => rowsRect(range, days.start, scale);
  const barPrefix = `bar-${monthToIso(month)}-`;

  // All are keyed by position, so that another year reuses the views of this one.
  const plans = [...stripes, ...bars].map((bar, index) => ({
    day: bar.days.start,
    element: (
      <PlanBar
        key={`bar${index}`}
        testID={barPrefix + bar.occurrence.plan.id}
        bar={bar}
        isDimmed={isLit}
        listTop={listTop}
        onOpen={actions.openPlan}
      />
    )
  }));

  // In Year the marks of neighbouring days are one button.
  const markOf = (day: Day): Day | boolean => hidden.has(day) && (isYear || day);
  const marks = (hidden.size > 0 ? runsOf(days, markOf) : [])
    .filter(({ value }) => value !== false)
    .map((run, index) => ({
      day: run.start,
      element: (
        <MoreMark
          key={`more${index}`}
          days={run}
          rows={rowsOf(run)}
          count={hidden.get(run.start) ?? 0}
          scale={scale}
          onOpen={isYear ? actions.openDayList : actions.openDayPlans}
        />
      )
    }));

  const stretches = stretchParts.flatMap(({ stretch, hasMostRoom, ...part }, index) => {
    const isLabelled = listTop === undefined ? hasMostRoom : isLit || dayCount(stretch) > 1;
    const room = isLabelled && roomIn(part, takenDays);
    if (!room) return [];
    const left = geometry.leftOf(room);
    const shared = { stretch, scale, box: { ...rowsOf(room), left, width: scale.width - left } };
    const key = `free${index}`;
    const element =
      listTop === undefined ? (
        <ColumnStretch key={key} {...shared} />
      ) : (
        <ListStretch key={key} listTop={listTop} {...shared} />
      );
    return { day: room.start, element };
  });

  // A screen reader follows this order.
  const items = [...plans, ...marks, ...stretches].sort((one, other) => one.day - other.day);
  const todayMark = covers(days, today) && (
    <TodayMark row={today - days.start} scale={scale} isRing={isTodayUnderBar} />
  );

  return (
    <>
      <MonthRows days={days} scale={scale} stripes={stripes} lit={lit} />
      {!isTodayUnderBar && todayMark}
      <DayNumbers days={days} scale={scale} stripes={stripes} lit={lit} blank={underBars} />
      {items.map(({ element }) => element)}
      {isTodayUnderBar && todayMark}
      <MonthOutline month={month} scale={scale} />
    </>
  );
}

export default memo(MonthGrid);
