import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { draggedDaysAtom } from '@/atoms/drag';
import { freeRuleAtom } from '@/atoms/freeDays';
import { lookupAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';
import type { Size } from '@/lib/types';
import { yearOf } from '@/utils/days';
import { clamp } from '@/utils/numbers';
import { dragNote } from '@/utils/phrases';

import Typography from '../text/Typography';

const GAP_ABOVE_FINGER = 48;
const GAP_BELOW_FINGER = 72;

/** What a label with two lines of note needs, at the usual text size. */
const USUAL_HEIGHT = 76;
const MAX_SCALE = 1.3;

/** The dragged dates and what they overlap: above the finger, or below it near the top. */
export default function DragLabel({ height }: Size): ReactElement | null {
  const { palette, dates, textScale, t } = useDisplay();

  const dragged = useAtomValue(draggedDaysAtom);
  const takesDays = useAtomValue(freeRuleAtom);
  const lookup = useAtomValue(lookupAtom);

  if (!dragged) return null;
  const { range } = dragged;
  const fingerY = clamp(dragged.fingerY, 0, height);
  const isAbove = fingerY - GAP_ABOVE_FINGER >= USUAL_HEIGHT * Math.min(textScale, MAX_SCALE);
  const text = { color: 'onAccent', maxScale: MAX_SCALE, className: 'text-center' } as const;

  return (
    <View
      className="absolute inset-x-4 top-0 items-center"
      style={{
        height,
        justifyContent: isAbove ? 'flex-end' : 'flex-start',
        transform: [
          { translateY: isAbove ? fingerY - GAP_ABOVE_FINGER - height : fingerY + GAP_BELOW_FINGER }
        ],
        pointerEvents: 'none'
      }}
    >
      <View
        testID="drag-label"
        className="max-w-full rounded-group px-4 py-2"
        style={{ backgroundColor: palette.accent }}
      >
        <Typography variant="date" {...text}>
          {dates.range(range, { weekdays: true, impliedYear: yearOf(range.start) })}
        </Typography>
        <Typography variant="control" numberOfLines={3} {...text}>
          {dragNote(t, range, lookup(range), takesDays)}
        </Typography>
      </View>
    </View>
  );
}
