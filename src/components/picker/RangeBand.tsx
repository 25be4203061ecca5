import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange } from '@/lib/types';
import { bandStyle, type PickerMetrics } from '@/utils/picker/pickerMetrics';
import { covers } from '@/utils/ranges';

import Tile from '../tiles/Tile';
import RangeHandle from './RangeHandle';

type RangeBandProps = { range: DayRange; days: DayRange; weekStart: Day; metrics: PickerMetrics };

const ENDS = ['start', 'end'] as const;

/** The chosen range within one week: a band, and a handle on each end that falls there. */
export default function RangeBand(props: RangeBandProps): ReactElement {
  const { range, days, weekStart, metrics } = props;
  const { palette } = useDisplay();

  return (
    <>
      <Tile
        testID="range-band"
        style={{
          ...bandStyle(range, days, weekStart, metrics),
          backgroundColor: palette.accentTint
        }}
      />
      {[...new Set([range.start, range.end])].map(
        (day) =>
          covers(days, day) && (
            <RangeHandle
              key={day === range.start ? 'start' : 'end'}
              ends={ENDS.filter((end) => range[end] === day)}
              column={day - weekStart}
              metrics={metrics}
            />
          )
      )}
    </>
  );
}
