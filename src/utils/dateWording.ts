import type { Day, DayRange, Language, Month } from '@/lib/types';

import { dayOfMonth, monthOf, weekdayOf, yearOf, yearOfMonth } from './days';
import { fillPattern, STRINGS } from './translator';

type RangeStyle = { weekdays?: boolean; impliedYear?: number };

export type DateWording = {
  /** Monday's first. */
  weekdayLetters: string[];
  month: (month: Month) => string;
  shortMonth: (month: Month) => string;
  monthAndYear: (month: Month) => string;

  /** "Saturday 10 July 2027" */
  full: (day: Day) => string;

  /** Both ends, the first without what the second repeats: "Fri 16" and "Tue 20 Jul". */
  ends: (range: DayRange, style?: RangeStyle) => { start: string; end: string };

  /** "16 – 20 Jul 2027", or one date for one day. */
  range: (range: DayRange, style?: RangeStyle) => string;
};

function capitalized(name: string): string {
  return name[0].toUpperCase() + name.slice(1);
}

export function createDateWording(language: Language): DateWording {
  const names = STRINGS[language].dates;
  const month = (index: Month): string => capitalized(names.months[index % 12]);

  function ends({ start, end }: DayRange, style: RangeStyle = {}): { start: string; end: string } {
    const crossesYears = yearOf(start) !== yearOf(end);
    const date = (day: Day, hasMonth: boolean, hasYear: boolean): string =>
      (style.weekdays ? `${names.shortWeekdays[weekdayOf(day)]} ` : '') +
      dayOfMonth(day) +
      (hasMonth ? ` ${names.shortMonths[monthOf(day) % 12]}` : '') +
      (hasYear ? ` ${yearOf(day)}` : '');
    return {
      start: date(start, monthOf(start) !== monthOf(end), crossesYears),
      end: date(end, true, crossesYears || yearOf(end) !== style.impliedYear)
    };
  }

  return {
    weekdayLetters: names.weekdayLetters,
    month,
    shortMonth: (index) => capitalized(names.shortMonths[index % 12]),
    monthAndYear: (index) => `${month(index)} ${yearOfMonth(index)}`,
    full: (day) =>
      fillPattern(names.fullDate, {
        weekday: names.weekdays[weekdayOf(day)],
        day: dayOfMonth(day),
        month: names.months[monthOf(day) % 12],
        year: yearOf(day)
      }),
    ends,
    range: (range, style) => {
      const { start, end } = ends(range, style);
      return range.start === range.end ? end : `${start} – ${end}`;
    }
  };
}
