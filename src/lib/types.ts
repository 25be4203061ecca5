import type { APPEARANCES, EXPORT_FORMATS, KINDS, LANGUAGES, THEMES, VIEWS } from './constants';

/** A calendar day, counted from 1 Jan 1970. It has no time and no zone. */
export type Day = number;

/** A calendar month, counted as `year * 12` plus 0 for January to 11 for December. */
export type Month = number;

/** Both ends are included. */
export type DayRange = { start: Day; end: Day };

export type Kind = (typeof KINDS)[number];
export type Theme = (typeof THEMES)[number];
export type Language = (typeof LANGUAGES)[number];
export type CalendarView = (typeof VIEWS)[number];
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type Plan = {
  id: string;
  title: string;
  kind: Kind;
  startDate: string;
  endDate: string;
  repeatsYearly: boolean;
  createdAt: number;
  updatedAt: number;

  /** Written only when true, and never on a plan that repeats. The code calls it a season. */
  leavesDaysFree?: true;
};

/** The days that a plan covers once. A yearly plan has one of these for each year. */
export type PlanOccurrence = DayRange & { plan: Plan };

export type Settings = {
  appearance: (typeof APPEARANCES)[number];
  language: Language | 'system';
  lastView: CalendarView;
  lastYear: number;
  exportTheme: Theme;
  exportFormat: ExportFormat;
  yearlyPlansLeaveDayFree: boolean;
};

export type Entitlement = {
  status: 'free' | 'lifetime' | 'subscribed' | 'expired';
  productId: string | null;
  expiresAt: number | null;
  lastVerifiedAt: number;
};

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = { left: number; top: number; width: number; height: number };
