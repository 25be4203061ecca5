import { useSetAtom } from 'jotai';
import { useMemo } from 'react';

import { openDayListAtom } from '@/atoms/position';
import type { Day, PlanOccurrence } from '@/lib/types';

import { useRoutes } from './useRoutes';

export type CalendarActions = {
  openPlan: (occurrence: PlanOccurrence) => void;
  openDayPlans: (day: Day) => void;
  openDayList: (day: Day) => void;
};

/** What a tap on a month can lead to. It never changes, so it redraws no month. */
export function useCalendarActions(): CalendarActions {
  const routes = useRoutes();
  const openDayList = useSetAtom(openDayListAtom);

  return useMemo(
    () => ({
      openPlan: (occurrence) => routes.navigate('PlanDetail', occurrence),
      openDayPlans: (day) => routes.navigate('DayPlans', { day }),
      openDayList
    }),
    [routes, openDayList]
  );
}
