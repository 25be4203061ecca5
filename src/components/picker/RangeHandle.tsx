import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { BAND_RADIUS, type PickerMetrics } from '@/utils/picker/pickerMetrics';
import type { RangeEnd } from '@/utils/picker/rangeChoice';

import Tile from '../tiles/Tile';

type RangeHandleProps = { ends: RangeEnd[]; column: number; metrics: PickerMetrics };

const GRIP = { width: 4.5, height: 12, inset: 4, ridge: 1.5 };

/** An end of the range, with two ridges on its outer side, as a slider's thumb has. */
export default function RangeHandle({ ends, column, metrics }: RangeHandleProps): ReactElement {
  const { palette } = useDisplay();

  const { cellWidth, bandTop, bandHeight } = metrics;
  const left = column * cellWidth;

  return (
    <>
      <Tile
        testID="range-handle"
        style={{
          left,
          top: bandTop,
          width: cellWidth,
          height: bandHeight,
          borderRadius: BAND_RADIUS,
          backgroundColor: palette.accent
        }}
      />
      {ends.map((end) => (
        <Tile
          key={end}
          style={{
            left: left + (end === 'start' ? GRIP.inset : cellWidth - GRIP.inset - GRIP.width),
            top: bandTop + (bandHeight - GRIP.height) / 2,
            width: GRIP.width,
            height: GRIP.height,
            borderLeftWidth: GRIP.ridge,
            borderRightWidth: GRIP.ridge,
            borderColor: `${palette.onAccent}B3`
          }}
        />
      ))}
    </>
  );
}
