import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useOtherPlans } from '@/hooks/picker/useOtherPlans';
import { useQuickChoice } from '@/hooks/picker/useQuickChoice';
import { useRangeChoice } from '@/hooks/picker/useRangeChoice';
import { useWeekScroll } from '@/hooks/picker/useWeekScroll';
import { useBackAction } from '@/hooks/useBackAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useSteadyHandler } from '@/hooks/useSteadyHandler';
import type { DayRange, Month } from '@/lib/types';
import { moveFocusTo } from '@/platform/focus';
import { FIRST_MONTH, firstDayOf, LAST_MONTH } from '@/utils/days';
import { clamp } from '@/utils/numbers';
import { pickerMetrics } from '@/utils/picker/pickerMetrics';
import type { RangeEnd } from '@/utils/picker/rangeChoice';
import { createWeekGrid } from '@/utils/picker/weekRows';
import { singleDay } from '@/utils/ranges';

import ChoiceHeader from './ChoiceHeader';
import JumpPanel from './JumpPanel';
import MonthBar from './MonthBar';
import WeekdayLetters from './WeekdayLetters';
import WeekList from './WeekList';

export type RangePickerProps = {
  initialRange: DayRange | null;

  /** Where it opens when there is no range. */
  openingMonth: Month;
  isEditing: boolean;
  isYearly: boolean;

  /** A yearly plan's first year, where that is not the chosen date's. */
  since: string | null;
  fault?: string;
  planId: string;
  width: number;
  isShort: boolean;
  onChange: (range: DayRange | null) => void;
};

/** Below this width, the summary and the chips take smaller type. */
const NARROW = 320;

/** Start and end in one step: one calendar, always open, under a summary of the choice. */
export default function RangePicker(props: RangePickerProps): ReactElement {
  const { initialRange, isEditing, isYearly, since, fault, width, isShort } = props;
  const { palette, firstWeekday, textScale } = useDisplay();
  const lookup = useOtherPlans(props.planId);

  const monthButtonRef = useRef<View>(null);

  const [isJumping, setIsJumping] = useState(false);

  const grid = useMemo(() => createWeekGrid(firstWeekday), [firstWeekday]);
  const metrics = useMemo(
    () => pickerMetrics(width, isShort, textScale),
    [width, isShort, textScale]
  );
  const habit = isYearly ? 'yearly' : initialRange ? 'move' : 'restart';
  const [choiceAtom, act] = useRangeChoice(initialRange, isEditing, habit, props.onChange);
  const opening = initialRange ?? singleDay(firstDayOf(props.openingMonth));
  const scroll = useWeekScroll(grid, metrics.rowHeight, opening);
  const chooseQuickly = useQuickChoice(lookup, choiceAtom, scroll, act);

  useBackAction(isJumping, closeJumpPanel);

  const handleToggleJump = useSteadyHandler((): void => {
    Keyboard.dismiss();
    setIsJumping(!isJumping);
  });

  const handleMonth = useSteadyHandler((month: Month): void => {
    scroll.showMonth(clamp(month, FIRST_MONTH, LAST_MONTH));
    if (isJumping) closeJumpPanel();
  });

  const handleQuickChoice: typeof chooseQuickly = useSteadyHandler((kind) => {
    setIsJumping(false);
    chooseQuickly(kind);
  });

  // The button that was tapped goes away, so the keyboard's focus needs a new place.
  const handleSet = useSteadyHandler((chosen: DayRange | null): void => {
    moveFocusTo(monthButtonRef.current);
    act({ type: 'set', range: chosen });
    if (chosen && chosen === initialRange) scroll.reveal(chosen);
  });

  const handleAsk = useSteadyHandler((end: RangeEnd): void => {
    const { range } = act({ type: 'ask', end });
    setIsJumping(false);
    if (range) scroll.reveal(singleDay(range[end]));
  });

  function closeJumpPanel(): void {
    moveFocusTo(monthButtonRef.current);
    setIsJumping(false);
  }

  return (
    <View
      className="flex-1 overflow-hidden rounded-group"
      style={{ backgroundColor: palette.group }}
    >
      <ChoiceHeader
        choiceAtom={choiceAtom}
        habit={habit}
        lookup={lookup}
        since={since}
        fault={fault}
        isNarrow={width < NARROW}
        isBrief={isJumping && isShort}
        onAsk={handleAsk}
        onSet={handleSet}
        onChoose={handleQuickChoice}
      />
      <MonthBar
        buttonRef={monthButtonRef}
        month={scroll.shownMonth}
        isJumping={isJumping}
        onToggleJump={handleToggleJump}
        onMonth={handleMonth}
      />
      <View className="flex-1">
        <WeekdayLetters />
        <WeekList
          grid={grid}
          metrics={metrics}
          scroll={scroll}
          lookup={lookup}
          choiceAtom={choiceAtom}
          isCovered={isJumping}
          onAction={act}
        />
        {isJumping && <JumpPanel shownMonth={scroll.shownMonth} onMonth={handleMonth} />}
      </View>
    </View>
  );
}
