import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDayFocus } from '@/hooks/picker/useDayFocus';
import { useHandlePans } from '@/hooks/picker/useHandlePans';
import type { ChoiceAtom, ChoiceHandler } from '@/hooks/picker/useRangeChoice';
import type { WeekScroll } from '@/hooks/picker/useWeekScroll';
import { useDisplay } from '@/hooks/useDisplay';
import type { RangeDrag } from '@/hooks/useRangeDrag';
import { useSteadyHandler } from '@/hooks/useSteadyHandler';
import type { Day } from '@/lib/types';
import { firstDayOf } from '@/utils/days';
import { sequence } from '@/utils/numbers';
import type { OccurrenceLookup } from '@/utils/occurrences';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';
import type { WeekGrid } from '@/utils/picker/weekRows';

import PickerWeek from './PickerWeek';
import { createWeekStyles } from './weekStyles';

export type WeeksProps = {
  grid: WeekGrid;
  metrics: PickerMetrics;
  scroll: WeekScroll;
  drag: RangeDrag;
  lookup: OccurrenceLookup;
  choiceAtom: ChoiceAtom;

  /** The jump panel lies over them. */
  isCovered: boolean;
  onAction: ChoiceHandler;
};

/** The weeks from 1900 to 2100, of which only those near the screen are drawn. */
export default function Weeks(props: WeeksProps): ReactElement {
  const { grid, metrics, scroll, drag, lookup, isCovered, onAction } = props;
  const { palette } = useDisplay();
  const [focus, handleFocus] = useDayFocus(drag.areaRef, scroll.keepInSight);

  const { choice, saved } = useAtomValue(props.choiceAtom);

  // The handles stay where a drag found them, so that its gesture is not changed under it.
  const settled = (choice.drag?.before ?? choice).range;
  const handlePans = useHandlePans(settled, grid, metrics, scroll, drag);
  const styles = useMemo(() => createWeekStyles(metrics, palette), [metrics, palette]);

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
    <GestureDetector gesture={handlePans} touchAction="pan-y">
      <View collapsable={false} style={{ height: scroll.contentHeight }}>
        {rows.map((row) => (
          <PickerWeek
            key={row}
            row={row}
            grid={grid}
            metrics={metrics}
            styles={styles}
            lookup={lookup}
            range={grid.nearRow(choice.range, row)}
            settled={grid.nearRow(settled, row)}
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
  );
}
