import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day, DayRange } from '@/lib/types';
import type { PickerMetrics } from '@/utils/pickerMetrics';
import { covers } from '@/utils/ranges';

import Tile from '../tiles/Tile';

type RangeBandProps = { range: DayRange; days: DayRange; weekStart: Day; metrics: PickerMetrics };

const GLIDE: CSSStyle<ViewStyle> = {
  position: 'absolute',
  transitionProperty: ['left', 'width'],
  transitionDuration: 110
};

/** The chosen range within one week: a band, and a disc on each end that falls there. */
export default function RangeBand({
  range,
  days,
  weekStart,
  metrics
}: RangeBandProps): ReactElement {
  const { palette, reducesMotion } = useDisplay();

  const { cellWidth, disc } = metrics;
  const discLeft = (day: Day): number => (day - weekStart + 0.5) * cellWidth - disc / 2;
  const startsHere = covers(days, range.start);
  const endsHere = covers(days, range.end);
  const left = startsHere ? discLeft(range.start) : (days.start - weekStart) * cellWidth;
  const right = endsHere ? discLeft(range.end) + disc : (days.end - weekStart + 1) * cellWidth;
  const radius = disc / 2;

  const band = {
    left,
    top: 0,
    width: right - left,
    height: disc,
    borderTopLeftRadius: startsHere ? radius : 0,
    borderBottomLeftRadius: startsHere ? radius : 0,
    borderTopRightRadius: endsHere ? radius : 0,
    borderBottomRightRadius: endsHere ? radius : 0,
    backgroundColor: palette.accentTint
  };
  const handle = {
    top: 0,
    width: disc,
    height: disc,
    borderRadius: radius,
    backgroundColor: palette.accent
  };

  return (
    <>
      {reducesMotion ? (
        <Tile testID="range-band" style={band} />
      ) : (
        <Animated.View testID="range-band" style={[band, GLIDE]} />
      )}
      {startsHere && <Tile style={{ ...handle, left }} />}
      {endsHere && <Tile style={{ ...handle, left: right - disc }} />}
    </>
  );
}
