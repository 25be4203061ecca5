import { useStore } from 'jotai';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { dayInSightAtom } from '@/atoms/position';
import { yearlyLeaveDayFreeAtom } from '@/atoms/settings';
import { useBackAction } from '@/hooks/useBackAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useOtherPlans } from '@/hooks/useOtherPlans';
import { useRangeChoice } from '@/hooks/useRangeChoice';
import { useSteadyHandler } from '@/hooks/useSteadyHandler';
import { useWeekScroll } from '@/hooks/useWeekScroll';
import type { DayRange, Month } from '@/lib/types';
import { focusByTestId } from '@/platform/focus';
import { FIRST_MONTH, firstDayOf, LAST_MONTH } from '@/utils/days';
import { busyOnly } from '@/utils/freeDays';
import { clamp } from '@/utils/numbers';
import { pickerMetrics } from '@/utils/pickerMetrics';
import { nextFree, type QuickChoice } from '@/utils/rangeChoice';
import { singleDay } from '@/utils/ranges';
import { createWeekGrid } from '@/utils/weekRows';

import JumpPanel from './JumpPanel';
import MonthBar from './MonthBar';
import QuickChoices from './QuickChoices';
import RangeSummary from './RangeSummary';
import WeekdayLetters, { WEEKDAYS_HEIGHT } from './WeekdayLetters';
import WeekList from './WeekList';

type RangePickerProps = {
  initialRange: DayRange | null;
  planId: string;
  width: number;

  /** The most that it can get. It fills whatever the form leaves. */
  maxHeight: number;
  isShort: boolean;
  onChange: (range: DayRange | null) => void;
};

/** What the summary, the quick choices and the month's bar take above the weeks. */
const HEAD_HEIGHT = 189;

/** Start and end in one step: one calendar, always open, under a summary of the choice. */
export default function RangePicker(props: RangePickerProps): ReactElement {
  const { initialRange, planId, width, maxHeight, isShort, onChange } = props;
  const store = useStore();
  const { palette, firstWeekday, textScale, today } = useDisplay();
  const lookup = useOtherPlans(planId);
  const [choice, act] = useRangeChoice(initialRange, onChange);

  const [isJumping, setIsJumping] = useState(false);

  const grid = useMemo(() => createWeekGrid(firstWeekday), [firstWeekday]);
  const metrics = useMemo(
    () => pickerMetrics(width, isShort, textScale),
    [width, isShort, textScale]
  );
  const opening = initialRange ?? singleDay(store.get(dayInSightAtom));
  const scroll = useWeekScroll(grid, metrics.rowHeight, maxHeight - HEAD_HEIGHT, opening);

  useBackAction(isJumping, closeJumpPanel);

  const handleToggleJump = useSteadyHandler((): void => {
    Keyboard.dismiss();
    setIsJumping(!isJumping);
  });

  const handleMonth = useSteadyHandler((month: Month): void => {
    scroll.showMonth(clamp(month, FIRST_MONTH, LAST_MONTH));
    if (isJumping) closeJumpPanel();
  });

  const handleQuickChoice = useSteadyHandler((kind: QuickChoice): void => {
    const afterLast = choice.range && choice.foundBy === kind ? choice.range.end + 1 : today;
    const from = Math.max(afterLast, firstDayOf(scroll.shownMonth));
    const found = nextFree(busyOnly(lookup, store.get(yearlyLeaveDayFreeAtom)), from, kind);
    act({ type: 'quick', kind, found });
    setIsJumping(false);
    if (found) scroll.reveal(found);
  });

  function closeJumpPanel(): void {
    focusByTestId('picker-jump');
    setIsJumping(false);
  }

  return (
    <View
      className="flex-1 overflow-hidden rounded-group"
      style={{ backgroundColor: palette.group }}
    >
      <RangeSummary choice={choice} lookup={lookup} width={width} onAction={act} />
      <QuickChoices width={width} onChoose={handleQuickChoice} />
      <MonthBar
        month={scroll.shownMonth}
        isJumping={isJumping}
        onToggleJump={handleToggleJump}
        onMonth={handleMonth}
      />
      <View className="flex-1" style={{ paddingTop: WEEKDAYS_HEIGHT }}>
        <WeekdayLetters cellWidth={metrics.cellWidth} />
        <WeekList
          grid={grid}
          metrics={metrics}
          scroll={scroll}
          lookup={lookup}
          choice={choice}
          isCovered={isJumping}
          onAction={act}
        />
        {isJumping && <JumpPanel shownMonth={scroll.shownMonth} onMonth={handleMonth} />}
      </View>
    </View>
  );
}
