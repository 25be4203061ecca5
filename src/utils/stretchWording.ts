import type { DateWording } from './dateWording';
import { yearOf } from './days';
import { dayCount } from './ranges';
import type { Stretch } from './stretches';
import { shownTitle } from './titles';
import type { Translate } from './translator';

/** "20 Jan – 12 Feb", or "from 23 Dec". A year other than `impliedYear` is named. */
export function stretchDates(
  t: Translate,
  dates: DateWording,
  stretch: Stretch,
  impliedYear = yearOf(stretch.start)
): string {
  if (!stretch.isOpen) return dates.range(stretch, { impliedYear });
  return t('free.from', { date: dates.day(stretch.start, { impliedYear }) });
}

export function stretchLength(t: Translate, stretch: Stretch): string {
  return stretch.isOpen ? t('free.openEnded') : t('days', { count: dayCount(stretch) });
}

/** "13 free days, then Dad" */
export function stretchNote(t: Translate, dates: DateWording, stretch: Stretch): string {
  if (stretch.isOpen) return t('free.open', { from: stretchDates(t, dates, stretch) });
  const days = t('free.days', { count: dayCount(stretch) });
  return stretch.endedBy
    ? t('free.then', { days, title: shownTitle(stretch.endedBy.title) })
    : days;
}
