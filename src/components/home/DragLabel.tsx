import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { draggedDaysAtom } from '@/atoms/drag';
import { lookupAtom } from '@/atoms/plans';
import { yearAtom } from '@/atoms/position';
import { useDisplay } from '@/hooks/useDisplay';
import { dragNote } from '@/utils/phrases';

import Typography from '../text/Typography';
import ClearOfFinger from './ClearOfFinger';

export default function DragLabel({ height }: { height: number }): ReactElement | null {
  const { palette, dates, t } = useDisplay();

  const dragged = useAtomValue(draggedDaysAtom);
  const lookup = useAtomValue(lookupAtom);
  const year = useAtomValue(yearAtom);

  if (!dragged) return null;
  return (
    <ClearOfFinger height={height}>
      <View
        testID="drag-label"
        className="items-center rounded-group px-5 py-2"
        style={{ backgroundColor: palette.accent }}
      >
        <Typography variant="date" color="onAccent">
          {dates.range(dragged, { weekdays: true, impliedYear: year })}
        </Typography>
        <Typography variant="control" color="onAccent" numberOfLines={3} className="text-center">
          {dragNote(t, dragged, lookup(dragged))}
        </Typography>
      </View>
    </ClearOfFinger>
  );
}
