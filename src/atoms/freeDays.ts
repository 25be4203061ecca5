import { atom } from 'jotai';

import { busyOnly, countedDays, findFree, type FreeFilter, freeRule } from '@/utils/freeDays';

import { todayAtom } from './device';
import { lookupAtom } from './plans';
import { yearAtom } from './position';
import { yearlyLeaveDayFreeAtom } from './settings';

export const showsFreeDaysAtom = atom(false);
export const freeFilterAtom = atom<FreeFilter>('any');

export const freeRuleAtom = atom((get) => freeRule(get(yearlyLeaveDayFreeAtom)));

const busyLookupAtom = atom((get) => busyOnly(get(lookupAtom), get(freeRuleAtom)));

const countedDaysAtom = atom((get) => countedDays(get(yearAtom), get(todayAtom)));

/** Every free stretch of the viewed year. */
export const stretchesAtom = atom((get) =>
  findFree(get(busyLookupAtom), get(countedDaysAtom), 'any')
);

/** Those that the filter lets through. */
export const freeMatchesAtom = atom((get) =>
  findFree(get(busyLookupAtom), get(countedDaysAtom), get(freeFilterAtom))
);

/** The stretches to light up, or null while free days are switched off. */
export const litStretchesAtom = atom((get) =>
  get(showsFreeDaysAtom) ? get(freeMatchesAtom) : null
);
