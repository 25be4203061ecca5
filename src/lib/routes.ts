import type { Day, DayRange, Plan, PlanOccurrence } from './types';

export type Routes = {
  Home: undefined;
  PlanEditor: { plan?: Plan; range?: DayRange };
  PlanDetail: PlanOccurrence;
  DayPlans: { day: Day };
  Paywall: undefined;
  Settings: undefined;
  ImportConfirm: { plans: Plan[] };
  Share: undefined;
};
