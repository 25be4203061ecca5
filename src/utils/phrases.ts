import type { Day, DayRange, PlanOccurrence } from '@/lib/types';

import { busyDayCount, type FreeRule } from './freeDays';
import { isSeason } from './occurrences';
import { dayCount } from './ranges';
import { shownTitle } from './titles';
import type { Translate } from './translator';

// Sentences that are put together from several strings.

export const MOST_NAMES = 100;

/** A drag's label has three lines. */
const MOST_NAMES_IN_DRAG = 6;

function titleList(t: Translate, occurrences: PlanOccurrence[], most = MOST_NAMES): string {
  const plans = [...new Set(occurrences.map(({ plan }) => plan))];
  const names = plans.slice(0, most).map(({ title }) => shownTitle(title));
  if (plans.length > most) names.push(t('others', { count: plans.length - most }));
  if (names.length === 1) return names[0];
  return t('and', { first: names.slice(0, -1).join(', '), last: names[names.length - 1] });
}

/** Adds to a note the plans that lie on its days and leave them free. */
function withBystanders(t: Translate, note: string, bystanders: PlanOccurrence[]): string {
  const seasons = bystanders.filter(isSeason);
  const repeats = bystanders.filter((occurrence) => !isSeason(occurrence));
  return [
    note,
    ...(seasons.length > 0 ? [t('overlap.during', { names: titleList(t, seasons) })] : []),
    ...(repeats.length > 0 ? [t('overlap.alongside', { names: titleList(t, repeats) })] : [])
  ].join(', ');
}

/** Makes a note on the occurrences in a range, from its words for those that take their days. */
function noteOn(wordsFor: (t: Translate, range: DayRange, busy: PlanOccurrence[]) => string) {
  return (t: Translate, range: DayRange, found: PlanOccurrence[], takesDays: FreeRule): string =>
    withBystanders(
      t,
      wordsFor(
        t,
        range,
        found.filter(({ plan }) => takesDays(plan))
      ),
      found.filter(({ plan }) => !takesDays(plan))
    );
}

export const overlapNote = noteOn((t, range, busy) => {
  if (busy.length === 0) return t('overlap.none');

  // Before a long list the day count comes first, where it cannot be cut off.
  return t(busy.length > 2 ? 'overlap.many' : 'overlap.few', {
    names: titleList(t, busy),
    days: t('days', { count: busyDayCount(busy, range) })
  });
});

export const dragNote = noteOn((t, range, busy) => {
  const days = t('days', { count: dayCount(range) });
  if (busy.length === 0) return t('drag.free', { days });
  return t('drag.overlap', { days, names: titleList(t, busy, MOST_NAMES_IN_DRAG) });
});

export function countdown(t: Translate, { start, end }: DayRange, today: Day): string {
  if (start > today) return t('countdown.ahead', { count: start - today });
  if (end < today) return t('countdown.ago', { count: today - end });
  return t(start === today ? 'countdown.today' : 'countdown.ongoing');
}
