import type { Day, DayRange, PlanOccurrence } from '@/lib/types';

import type { BackupFault } from './backup';
import { busyDayCount } from './freeDays';
import { dayCount } from './ranges';
import { fitText } from './textFit';
import type { Translate } from './translator';

// Sentences that are put together from several strings.

const MOST_NAMES = 20;
const QUOTED_TITLE_EMS = 20;

function titleList(t: Translate, occurrences: PlanOccurrence[]): string {
  const plans = [...new Set(occurrences.map(({ plan }) => plan))];
  const names = plans.slice(0, MOST_NAMES).map(({ title }) => title);
  if (plans.length > MOST_NAMES) names.push(t('others', { count: plans.length - MOST_NAMES }));
  if (names.length === 1) return names[0];
  return t('and', { first: names.slice(0, -1).join(', '), last: names[names.length - 1] });
}

export function overlapNote(t: Translate, range: DayRange, overlapped: PlanOccurrence[]): string {
  if (overlapped.length === 0) return t('overlap.none');

  // Before a long list the day count comes first, where it cannot be cut off.
  return t(overlapped.length > 2 ? 'overlap.many' : 'overlap.few', {
    names: titleList(t, overlapped),
    days: t('days', { count: busyDayCount(overlapped, range) })
  });
}

export function dragNote(t: Translate, range: DayRange, overlapped: PlanOccurrence[]): string {
  const days = t('days', { count: dayCount(range) });
  if (overlapped.length === 0) return t('drag.free', { days });
  return t('drag.overlap', { days, names: titleList(t, overlapped) });
}

export function countdown(t: Translate, { start, end }: DayRange, today: Day): string {
  if (start > today) return t('countdown.ahead', { count: start - today });
  if (end < today) return t('countdown.ago', { count: today - end });
  return t(start === today ? 'countdown.today' : 'countdown.ongoing');
}

export function faultCause(t: Translate, fault: BackupFault): string {
  if (!('number' in fault)) return t(`fault.${fault.cause}`);
  const { number, field = '' } = fault;
  const title = fitText(fault.title?.trim() ?? '', 1, QUOTED_TITLE_EMS);
  const plan = t(title ? 'fault.namedPlan' : 'fault.plan', { number, title });
  return t(`fault.${fault.cause}`, { plan, field });
}
