import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDayFocus } from '@/hooks/picker/useDayFocus';
import { usePickerDrag } from '@/hooks/picker/usePickerDrag';
import type { ChoiceHandler } from '@/hooks/picker/useRangeChoice';
import type { WeekScroll } from '@/hooks/picker/useWeekScroll';
import { useSteadyHandler } from '@/hooks/useSteadyHandler';
import type { Day, DayRange } from '@/lib/types';
import { firstDayOf } from '@/utils/days';
import { sequence } from '@/utils/numbers';
import type { OccurrenceLookup } from '@/utils/occurrences';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';
import type { RangeChoice } from '@/utils/picker/rangeChoice';
import type { WeekGrid } from '@/utils/picker/weekRows';

import HoldArea from '../views/HoldArea';
import PickerWeek from './PickerWeek';

type WeekListProps = {
  grid: WeekGrid;
  metrics: PickerMetrics;
  scroll: WeekScroll;
  lookup: OccurrenceLookup;
  choice: RangeChoice;
  saved: DayRange | null;

  /** The jump panel lies over it. */
  isCovered: boolean;
  onAction: ChoiceHandler;
};

/** The weeks from 1900 to 2100, of which only those near the screen are drawn. */
export default function WeekList(props: WeekListProps): ReactElement {
  const { grid, metrics, scroll, lookup, choice, saved, isCovered, onAction } = props;
  const { range } = choice;

  // The handles stay where a drag found them, so that its gesture is not changed under it.
  const handles = (choice.drag?.before ?? choice).range;
  const drag = usePickerDrag({ grid, metrics, scroll, handles, onAction });
  const [focus, handleFocus] = useDayFocus(drag.areaRef, scroll.keepInSight);

  const handleTap = useSteadyHandler((day: Day) => void onAction({ type: 'tap', day }));

  // The focused day's row stays drawn, or the focus would be lost.
  const focusedDay = focus?.day;
  const rows = sequence(scroll.firstDrawnRow, scroll.lastDrawnRow);
  const focusedRow = focusedDay === undefined ? rows[0] : grid.rowOf(focusedDay);
  const isFocusNear = rows.includes(focusedRow);
  if (!isFocusNear) rows.splice(focusedRow < rows[0] ? 0 : rows.length, 0, focusedRow);

  const firstDay = Math.max(firstDayOf(scroll.shownMonth), grid.dayAt(scroll.firstDrawnRow, 0));
  const tabStop = (isFocusNear ? focusedDay : undefined) ?? firstDay;
  const tabRow = isCovered ? null : grid.rowOf(tabStop);
  const nameRow = grid.nameRowOf(scroll.shownMonth);

  return (
    <HoldArea drag={drag} aria-hidden={isCovered} className="flex-1" onLayout={scroll.handleLayout}>
      <ScrollView testID="picker-weeks" keyboardShouldPersistTaps="handled" {...scroll.scrollProps}>
        <GestureDetector gesture={drag.handlePans} touchAction="pan-y">
          <View collapsable={false} style={{ height: scroll.contentHeight }}>
            {rows.map((row) => (
              <PickerWeek
                key={row}
                row={row}
                grid={grid}
                metrics={metrics}
                lookup={lookup}
                range={grid.nearRow(range, row)}
                saved={grid.nearRow(saved, row)}
                tabStop={row === tabRow ? tabStop : undefined}
                takesFocus={row === tabRow && isFocusNear && focus?.isByKey === true}
                hidesName={row === nameRow}
                onTap={handleTap}
                onFocus={handleFocus}
              />
            ))}
          </View>
        </GestureDetector>
      </ScrollView>
    </HoldArea>
  );
}
