import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { freeRuleAtom } from '@/atoms/freeDays';
import type { Kind } from '@/lib/types';
import { yearOf } from '@/utils/days';
import { comingRepeat, type OccurrenceLookup } from '@/utils/occurrences';
import { overlapNote } from '@/utils/phrases';
import type { RangeChoice } from '@/utils/picker/rangeChoice';
import { dayCount } from '@/utils/ranges';

import { useDisplay } from '../useDisplay';

/** `about` is the kind of the first plan in the way. A hint or a notice has none. */
type Note = { text: string; about?: Kind | 'free' };

/** The words under the summary, which are also announced. A yearly plan gives its first year. */
export function useRangeNote(
  { range, notice, awaits, isAnswer, drag }: RangeChoice,
  lookup: OccurrenceLookup,
  firstYear?: number
): Note {
  const isFocused = useIsFocused();
  const { dates, today, t } = useDisplay();

  const takesDays = useAtomValue(freeRuleAtom);

  function describe(): Note {
    if (notice || !range) return { text: t(`picker.${notice ?? 'hint'}`) };
    if (awaits === 'start' || awaits === 'end') return { text: t(`picker.tap.${awaits}`) };

    // An answer is checked where it was found, so that the two agree.
    const days =
      firstYear === undefined || isAnswer ? range : comingRepeat(range, firstYear, today);
    const occurrences = lookup(days);
    const text = overlapNote(t, days, occurrences, takesDays);
    return {
      text: days.start === range.start ? text : `${text} (${yearOf(days.start)})`,
      about: occurrences.find(({ plan }) => takesDays(plan))?.plan.kind ?? 'free'
    };
  }

  const note = describe();
  const spoken = range
    ? `${dates.range(range, { weekdays: true })}, ${t('days', { count: dayCount(range) })}. ${note.text}`
    : note.text;

  useEffect(() => {
    if (isFocused && !drag) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, isFocused, drag]);

  return note;
}
