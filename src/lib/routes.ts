import type { Day, DayRange, Plan, PlanOccurrence } from './types';

/** A screen that is built ahead waits out of sight, until a way to it gives it other params. */
type Waiting = { isWaiting?: boolean };

export type Routes = {
  Home: undefined;
  PlanEditor: { opened?: PlanOccurrence; range?: DayRange } & Waiting;
  PlanDetail: PlanOccurrence;
  DayPlans: { day: Day };
  Paywall: undefined;
  Settings: undefined;
  ImportConfirm: { plans: Plan[]; source: 'file' | 'replaced' };
  Share: Waiting;
};
