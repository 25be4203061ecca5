import type { Plan } from '@/lib/types';
import { appStore } from '@/platform/keyValue';
import { readSafetyCopy, readUnfinishedCopy } from '@/platform/safetyCopy';
import { fitsInBackup } from '@/utils/backup';
import { listsToUse, lostPlans, mendedPlans } from '@/utils/recovery';
import { readStoredList, type StoredList } from '@/utils/storedList';

import { loadUnrecovered } from './setAside';

/** Why the plans are not simply the list that was saved last. The first two forbid any write. */
export type Trouble = 'newerVersion' | 'unopened' | 'damaged' | 'copyUsed' | 'recovered';

/** The plans, as all the places that hold them give them together. */
export type Survey = {
  plans: Plan[];
  revision: number;
  trouble?: Trouble;

  /** MMKV's list. */
  saved?: StoredList;
  isCopyStale: boolean;

  /** What a write must set aside first. */
  damaged: StoredList[];

  /** The unreadable text that the list itself carries, as there was no room to set it aside. */
  carried: string[];
};

export const PLANS_KEY = 'plans';

const UNOPENED = Symbol('unopened');

function fetchText(read: () => string | undefined): string | undefined | typeof UNOPENED {
  try {
    return read();
  } catch {
    return UNOPENED;
  }
}

/** Adds the plans that the first release set aside with a damaged list, and never showed again. */
function withLostPlans(plans: Plan[]): Plan[] {
  const setAside = loadUnrecovered().map((text) => readStoredList(text).plans);
  const lost = lostPlans(setAside, plans);
  return lost.length > 0 && fitsInBackup([...plans, ...lost]) ? [...plans, ...lost] : plans;
}

/** Reads MMKV and the safety copy, and writes nothing. The text of `known` is not checked again. */
export function surveyPlans(known?: StoredList): Survey {
  const texts = [() => appStore.getString(PLANS_KEY), readUnfinishedCopy, readSafetyCopy].map(
    fetchText
  );
  const [savedText, , copyText] = texts;
  const checked = known ? [known] : [];
  const [saved, ...rest] = texts.map((text) => {
    if (typeof text !== 'string') return undefined;
    const list = checked.find((one) => one.text === text) ?? readStoredList(text);
    checked.push(list);
    return list;
  });
  const copies = rest.filter((list) => list !== undefined).filter((list) => list !== saved);
  const lists = saved ? [saved, ...copies] : copies;
  const survey: Survey = {
    plans: [],
    revision: Math.max(0, ...lists.map(({ revision = 0 }) => revision)),
    saved,
    isCopyStale: copyText !== savedText,
    damaged: [],
    carried: []
  };
  if (lists.some(({ state }) => state === 'newer')) return { ...survey, trouble: 'newerVersion' };

  const used = listsToUse(saved, copies);
  const whole = used.find(({ state }) => state === 'whole');
  const mended = mendedPlans(used);
  const damaged = lists.filter(
    (list) => list.state === 'damaged' && (list === saved || used.includes(list))
  );
  const found = { ...survey, plans: mended, damaged, carried: whole?.unreadable ?? [] };

  // What cannot even be fetched cannot be set aside, so it must not be written over.
  const unopened: Survey = { ...found, trouble: 'unopened' };
  if (savedText === UNOPENED || (copyText === UNOPENED && saved?.state !== 'whole'))
    return unopened;
  try {
    if (survey.revision === 0) found.plans = withLostPlans(mended);
  } catch {
    return unopened;
  }

  if (!whole && damaged.length > 0) return { ...found, trouble: 'damaged' };
  if (used.some((list) => list !== saved)) return { ...found, trouble: 'copyUsed' };
  return found.plans === mended ? found : { ...found, trouble: 'recovered' };
}
