import type { Day, DayRange, Plan, PlanOccurrence } from './types';

export type Routes = {
  Home: undefined;

  /** It waits out of sight until a way to it gives it other params. */
  PlanEditor: { opened?: PlanOccurrence; range?: DayRange; isWaiting?: boolean };
  PlanDetail: PlanOccurrence;
  DayPlans: { day: Day };
  Paywall: undefined;
  Settings: undefined;
  ImportConfirm: { plans: Plan[]; source: 'file' | 'replaced' };
  Share: undefined;
};
