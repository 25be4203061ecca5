import { KINDS } from '@/lib/constants';

import type { BackupFault } from './backup';
import { fitText } from './textFit';
import { shownTitle } from './titles';
import type { Translate } from './translator';

const MOST_NAMES = 3;
const QUOTED_EMS = 20;

/** Text from a file can have any length. */
function quotable(text = ''): string {
  return shownTitle(fitText(text.trim(), 1, QUOTED_EMS));
}

/** The first few of some titles, and how many more there are. */
export function fewTitles(t: Translate, titles: string[]): string {
  const names = titles.slice(0, MOST_NAMES).map(quotable);
  if (titles.length > MOST_NAMES) names.push(t('others', { count: titles.length - MOST_NAMES }));
  if (names.length === 1) return names[0];
  return t('and', { first: names.slice(0, -1).join(', '), last: names[names.length - 1] });
}

/** Why a file was refused, and what to do about it. */
export function refusalCause(t: Translate, fault: BackupFault): string {
  const key = `fault.${fault.cause}` as const;
  if ('line' in fault) return t(key, { line: fault.line, near: quotable(fault.near) });
  if (!('number' in fault)) return t(key);

  const { number, field = '' } = fault;
  const title = quotable(fault.title);
  const plan = t(title ? 'fault.namedPlan' : 'fault.plan', { number, title });
  const cause = t(key, { plan, field, value: quotable(fault.value), kinds: KINDS.join(', ') });
  return `${cause} ${t('fault.mend')}`;
}
