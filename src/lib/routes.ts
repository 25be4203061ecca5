import type { Day, DayRange, Plan, PlanOccurrence } from './types';

export type Routes = {
  Home: undefined;
  PlanEditor: { opened?: PlanOccurrence; range?: DayRange };
  PlanDetail: PlanOccurrence;
  DayPlans: { day: Day };
  Paywall: undefined;
  Settings: undefined;
  ImportConfirm: { plans: Plan[]; source: 'file' | 'replaced' };
  Share: undefined;
};
