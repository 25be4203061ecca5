import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { FIRST_YEAR, LAST_YEAR } from '@/lib/constants';
import type { CalendarView, Day, DayRange, Month } from '@/lib/types';
import { readDevice } from '@/platform/device';
import { loadSettings } from '@/storage/settingsStore';
import {
  ALL_DAYS,
  FIRST_MONTH,
  firstDayOf,
  LAST_MONTH,
  monthOf,
  sameDateIn,
  yearOf,
  yearRange
} from '@/utils/days';
import { clamp } from '@/utils/numbers';
import { covers, singleDay } from '@/utils/ranges';

import { deviceAtom, todayAtom } from './device';

export const viewAtom = atomWithLazy<CalendarView>(() => loadSettings().lastView);

/** The day that the viewer is at. It gives the year and quarter, and survives a change of view. */
export const dayInSightAtom = atomWithLazy<Day>(() => {
  const today = Math.min(readDevice().today, ALL_DAYS.end);
  return Math.max(yearRange(loadSettings().lastYear).start, today);
});

export const yearAtom = atom((get) => yearOf(get(dayInSightAtom)));

/** Counted like months: `year * 4` plus 0 to 3. */
export const quarterAtom = atom((get) => Math.floor(monthOf(get(dayInSightAtom)) / 3));

/** Where the picker and the list of free days open. Year has all twelve months in view. */
export const monthInViewAtom = atom((get): Month => {
  if (get(viewAtom) !== 'year') return monthOf(get(dayInSightAtom));
  const today = get(todayAtom);
  return get(yearAtom) === yearOf(today) ? monthOf(today) : get(yearAtom) * 12;
});

/** The latest move that was no scroll. With `keepsPlace`, the day stands where the last one did. */
export const jumpAtom = atom<DayRange & { keepsPlace?: boolean }>(ALL_DAYS);

export const revealAtom = atom(null, (_, set, { start, end }: DayRange): void => {
  const day = clamp(start, ALL_DAYS.start, ALL_DAYS.end);
  set(dayInSightAtom, day);
  set(jumpAtom, { start: day, end });
});

export const stepYearAtom = atom(null, (get, set, step: number): void => {
  const day = sameDateIn(clamp(get(yearAtom) + step, FIRST_YEAR, LAST_YEAR), get(dayInSightAtom));
  set(dayInSightAtom, day);
  set(jumpAtom, { ...singleDay(day), keepsPlace: true });
});

export const goToTodayAtom = atom(null, (get, set): void => {
  set(deviceAtom, readDevice());
  set(revealAtom, singleDay(get(todayAtom)));
});

export const openDayListAtom = atom(null, (_, set, day: Day): void => {
  set(dayInSightAtom, day);
  set(viewAtom, 'day');
});

/** Returns false, and stays, at the ends of 1900 and 2100. */
export const stepQuarterAtom = atom(null, (get, set, step: number): boolean => {
  const firstMonth = (get(quarterAtom) + step) * 3;
  if (firstMonth < FIRST_MONTH || firstMonth > LAST_MONTH) return false;
  const days = { start: firstDayOf(firstMonth), end: firstDayOf(firstMonth + 3) - 1 };
  set(dayInSightAtom, covers(days, get(todayAtom)) ? get(todayAtom) : days.start);
  return true;
});
