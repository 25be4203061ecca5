import { atom } from 'jotai';

import type { Day } from '@/lib/types';
import { busyOnly, type FreeFilter, freeRule } from '@/utils/freeDays';
import { createStretchLookup } from '@/utils/stretches';

import { todayAtom } from './device';
import { lookupAtom } from './plans';
import { yearAtom } from './position';
import { yearlyLeaveDayFreeAtom } from './settings';

export const showsFreeDaysAtom = atom(false);
export const freeFilterAtom = atom<FreeFilter>('any');

export const freeRuleAtom = atom((get) => freeRule(get(yearlyLeaveDayFreeAtom)));

export const stretchLookupAtom = atom((get) =>
  createStretchLookup(busyOnly(get(lookupAtom), get(freeRuleAtom)), get(todayAtom))
);

/** The filter whose matches are lit, or null while free days are switched off. */
export const litFilterAtom = atom((get) => (get(showsFreeDaysAtom) ? get(freeFilterAtom) : null));

/** The first day of the row that was last tapped in the list. */
export const chosenStartAtom = atom<Day | null>(null);

/** That row's stretch, for as long as it is lit. */
export const chosenStretchAtom = atom((get) => {
  const [filter, chosenStart] = [get(litFilterAtom), get(chosenStartAtom)];
  if (filter === null || chosenStart === null) return null;
  const lit = get(stretchLookupAtom)(get(yearAtom), filter);
  return lit.find(({ start }) => start === chosenStart) ?? null;
});
