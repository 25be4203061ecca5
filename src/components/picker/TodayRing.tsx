import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';

import Tile from '../tiles/Tile';

type TodayRingProps = { column: number; metrics: PickerMetrics };

function TodayRing({ column, metrics }: TodayRingProps): ReactElement {
  const { palette } = useDisplay();

  const { cellWidth, bandTop, bandHeight } = metrics;

  return (
    <Tile
      testID="picker-today"
      style={{
        left: (column + 0.5) * cellWidth - bandHeight / 2,
        top: bandTop,
        width: bandHeight,
        height: bandHeight,
        borderRadius: bandHeight / 2,
        borderWidth: 2,
        borderColor: palette.accent
      }}
    />
  );
}

export default memo(TodayRing);
