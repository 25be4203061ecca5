import { DateTime } from 'luxon';

import { DAY_MS, FIRST_YEAR, LAST_YEAR } from '@/lib/constants';
import type { Day, DayRange, Month } from '@/lib/types';

import { modulo, sequence } from './numbers';

export const SATURDAY = 5;
export const FIRST_MONTH: Month = FIRST_YEAR * 12;
export const LAST_MONTH: Month = LAST_YEAR * 12 + 11;

const EPOCH_MONTH: Month = 1970 * 12;
const EPOCH_WEEKDAY = 3;
const MEAN_MONTH_DAYS = 30.436875;

// A named locale stops luxon from asking Intl for one, which is slow.
const FIXED_LOCALE = { locale: 'en-US' };

// Luxon is asked once for each month, as it is slow without a JIT. The rest is whole numbers.
const firstDays: Day[] = [];

export function firstDayOf(month: Month): Day {
  return (firstDays[month - FIRST_MONTH] ??=
    DateTime.utc(yearOfMonth(month), (month % 12) + 1, 1, FIXED_LOCALE).toMillis() / DAY_MS);
}

export function monthRange(month: Month): DayRange {
  return { start: firstDayOf(month), end: firstDayOf(month + 1) - 1 };
}

export function yearRange(year: number): DayRange {
  return { start: firstDayOf(year * 12), end: firstDayOf(year * 12 + 12) - 1 };
}

export const ALL_DAYS: DayRange = { start: firstDayOf(FIRST_MONTH), end: yearRange(LAST_YEAR).end };

export function monthsOfYear(year: number): Month[] {
  return sequence(year * 12, year * 12 + 11);
}

export function monthOf(day: Day): Month {
  const estimate = EPOCH_MONTH + Math.floor(day / MEAN_MONTH_DAYS);
  if (day < firstDayOf(estimate)) return estimate - 1;
  return day < firstDayOf(estimate + 1) ? estimate : estimate + 1;
}

export function yearOfMonth(month: Month): number {
  return Math.floor(month / 12);
}

export function yearOf(day: Day): number {
  return yearOfMonth(monthOf(day));
}

export function dayOfMonth(day: Day): number {
  return day - firstDayOf(monthOf(day)) + 1;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return modulo(day + EPOCH_WEEKDAY, 7);
}

/** The weekdays of that many days in a row. */
export function weekdaysFrom(firstWeekday: number, count: number): number[] {
  return sequence(firstWeekday, firstWeekday + count - 1).map((weekday) => weekday % 7);
}

export function isWeekend(day: Day): boolean {
  return weekdayOf(day) >= SATURDAY;
}

/** The weekend days of a range. One that an end of the range cuts has a single day. */
export function weekendsWithin({ start, end }: DayRange): DayRange[] {
  const weekends = [];
  for (let day = start - 1 + modulo(SATURDAY - weekdayOf(start - 1), 7); day <= end; day += 7) {
    weekends.push({ start: Math.max(day, start), end: Math.min(day + 1, end) });
  }
  return weekends;
}

/** That day of the month, or the month's last when it is shorter: 29 Feb becomes 28 Feb. */
export function dayInMonth(month: Month, number: number): Day {
  return Math.min(firstDayOf(month) + number - 1, firstDayOf(month + 1) - 1);
}

export function sameDateIn(year: number, day: Day): Day {
  return dayInMonth(year * 12 + (monthOf(day) % 12), dayOfMonth(day));
}

/** Reads a date that is known to be valid. `planSchema` checks those that come from outside. */
export function fromIso(iso: string): Day {
  const month = Number(iso.slice(0, 4)) * 12 + Number(iso.slice(5, 7)) - 1;
  return firstDayOf(month) + Number(iso.slice(8)) - 1;
}

export function twoDigits(number: number): string {
  return number < 10 ? `0${number}` : `${number}`;
}

export function monthToIso(month: Month): string {
  return `${yearOfMonth(month)}-${twoDigits((month % 12) + 1)}`;
}

export function toIso(day: Day): string {
  return `${monthToIso(monthOf(day))}-${twoDigits(dayOfMonth(day))}`;
}

/** The calendar day that a clock in `zone` shows at `epochMs`. */
export function localDay(epochMs: number, zone: string | null): Day {
  const inSystemZone = DateTime.fromMillis(epochMs, FIXED_LOCALE);
  const inZone = inSystemZone.setZone(zone ?? 'system');
  const { year, month, day } = inZone.isValid ? inZone : inSystemZone;
  return dayInMonth(year * 12 + month - 1, day);
}
