import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { lookupAtom } from '@/atoms/plans';
import type { OccurrenceLookup } from '@/utils/occurrences';

/** Looks up every plan but one, so that a plan being edited does not overlap itself. */
export function useOtherPlans(planId: string): OccurrenceLookup {
  const lookup = useAtomValue(lookupAtom);
  return useMemo(
    () => (range) => lookup(range).filter(({ plan }) => plan.id !== planId),
    [lookup, planId]
  );
}
