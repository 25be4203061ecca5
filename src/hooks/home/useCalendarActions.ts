import { useStore } from 'jotai';
import { useMemo } from 'react';

import { lookupAtom } from '@/atoms/plans';
import { openDayListAtom } from '@/atoms/position';
import type { Day, Month, PlanOccurrence, Point } from '@/lib/types';
import { barNear, dayAtHeight, monthGeometry } from '@/utils/month/monthGeometry';
import type { ScreenScale } from '@/utils/month/screenScales';
import { singleDay } from '@/utils/ranges';

import { useRoutes } from '../useRoutes';

export type CalendarActions = {
  openPlan: (occurrence: PlanOccurrence) => void;
  openDayPlans: (day: Day) => void;
  openDayList: (day: Day) => void;

  /** A tap that no bar took, at a point measured from the month's corner. */
  tapMonth: (month: Month, point: Point, scale: ScreenScale) => void;
};

/** A tap this near to a bar or a stripe opens it, as they can be thinner than a fingertip. */
const BAR_REACH = 5;

/** What a tap on a month can lead to. It never changes, so it redraws no month. */
export function useCalendarActions(): CalendarActions {
  const routes = useRoutes();
  const store = useStore();

  return useMemo(() => {
    const actions: CalendarActions = {
      openPlan: (occurrence) => routes.navigate('PlanDetail', occurrence),
      openDayPlans: (day) => routes.navigate('DayPlans', { day }),
      openDayList: (day) => store.set(openDayListAtom, day),
      tapMonth(month, point, scale) {
        const { bars, stripes } = monthGeometry(month, store.get(lookupAtom), scale);
        const bar = barNear([...stripes, ...bars], point, BAR_REACH);
        const day = dayAtHeight(month, point.y, scale.rowHeight);
        if (bar) actions.openPlan(bar.occurrence);
        else if (scale.view === 'year') actions.openDayList(day);
        else routes.navigate('PlanEditor', { range: singleDay(day) });
      }
    };
    return actions;
  }, [routes, store]);
}
