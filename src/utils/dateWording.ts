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

  /** "10 Jul 2027" */
  day: (day: Day, style?: RangeStyle) => string;

  /** Both ends, with what they share said once: "Fri 16" and "Tue 20 Jul". */
  ends: (range: DayRange, style?: RangeStyle) => { start: string; end: string };

  /** "16 – 20 Jul 2027", or one date for one day. */
  range: (range: DayRange, style?: RangeStyle) => string;
};

function capitalized(name: string): string {
  return name[0].toUpperCase() + name.slice(1);
}

export function createDateWording(language: Language, region: string | null = null): DateWording {
  const names = STRINGS[language].dates;
  const isMonthFirst = language === 'en' && region === 'US';
  const month = (index: Month): string => capitalized(names.months[index % 12]);

  function date(day: Day, style: RangeStyle, hasMonth: boolean, hasYear: boolean): string {
    const pause = isMonthFirst ? ', ' : ' ';
    const parts = [dayOfMonth(day), ...(hasMonth ? [names.monthsInDates[monthOf(day) % 12]] : [])];
    return (
      (style.weekdays ? names.shortWeekdays[weekdayOf(day)] + pause : '') +
      (isMonthFirst ? parts.reverse() : parts).join(' ') +
      (hasYear ? pause + yearOf(day) : '')
    );
  }

  const day: DateWording['day'] = (one, style = {}) =>
    date(one, style, true, yearOf(one) !== style.impliedYear);

  const ends: DateWording['ends'] = ({ start, end }, style = {}) => {
    const crossesYears = yearOf(start) !== yearOf(end);
    const crossesMonths = monthOf(start) !== monthOf(end);

    // "Jul 16 – 20" is clear, but "Tue, 20" is not.
    const endHasMonth = !isMonthFirst || crossesMonths || Boolean(style.weekdays);
    return {
      start: date(start, style, isMonthFirst || crossesMonths, crossesYears),
      end: date(end, style, endHasMonth, crossesYears || yearOf(end) !== style.impliedYear)
    };
  };

  return {
    weekdayLetters: names.weekdayLetters,
    month,
    shortMonth: (index) => month(index).slice(0, 3),
    monthAndYear: (index) => `${month(index)} ${yearOfMonth(index)}`,
    full: (one) =>
      fillPattern(isMonthFirst ? '%{weekday}, %{month} %{day}, %{year}' : names.fullDate, {
        weekday: names.weekdays[weekdayOf(one)],
        day: dayOfMonth(one),
        month: names.months[monthOf(one) % 12],
        year: yearOf(one)
      }),
    day,
    ends,
    range: (range, style) => {
      if (range.start === range.end) return day(range.start, style);
      const { start, end } = ends(range, style);
      return `${start} – ${end}`;
    }
  };
}
