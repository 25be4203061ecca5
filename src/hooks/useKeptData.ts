import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { plansAtom } from '@/atoms/plans';
import type { Plan } from '@/lib/types';
import { loadUnreadable } from '@/storage/planStore';
import { hasReplacedList } from '@/storage/replacedList';
import { unreadableTitles } from '@/utils/storedList';

type KeptData = {
  hasReplaced: boolean;
  hasUnreadable: boolean;

  /** The plans that can be named in the unreadable text, and that the phone does not have. */
  lostTitles: string[];
};

function readKeptData(plans: Plan[]): KeptData {
  try {
    const texts = loadUnreadable();
    const titles = new Set(texts.flatMap(unreadableTitles));
    if (titles.size > 0) plans.forEach(({ title }) => titles.delete(title));
    return {
      hasReplaced: hasReplacedList(),
      hasUnreadable: texts.length > 0,
      lostTitles: [...titles]
    };
  } catch {
    // Storage that will not open has a notice of its own.
    return { hasReplaced: false, hasUnreadable: false, lostTitles: [] };
  }
}

/** What storage holds beside the plans. It changes only when they are written. */
export function useKeptData(): KeptData {
  const plans = useAtomValue(plansAtom);
  return useMemo(() => readKeptData(plans), [plans]);
}
