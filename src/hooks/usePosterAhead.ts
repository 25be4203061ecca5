import { useNavigationState } from '@react-navigation/native';
import { useStore } from 'jotai';

import { lookupAtom } from '@/atoms/plans';
import { yearAtom } from '@/atoms/position';
import { yearRange } from '@/utils/days';

import { useLull } from './useLull';

/** A poster is laid out in one go. With more plans than this, a touch could have to wait for it. */
const MOST_PLANS = 250;

/** Whether a waiting Share screen should draw its poster now: only while Settings leads to it. */
export function usePosterAhead(isWaiting: boolean): boolean {
  const store = useStore();
  const isNext = useNavigationState(({ routes, index }) => routes[index].name === 'Settings');

  const planCount = (): number => store.get(lookupAtom)(yearRange(store.get(yearAtom))).length;

  return useLull(isWaiting && isNext && planCount() <= MOST_PLANS);
}
