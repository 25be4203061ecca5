import { atom, useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { type ReactElement, useMemo } from 'react';

import { draggedDaysAtom, isDraggingAtom } from '@/atoms/drag';
import { chosenStretchAtom } from '@/atoms/freeDays';
import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange, Month } from '@/lib/types';
import { monthRange } from '@/utils/days';
import { type MonthScale, rowsRect } from '@/utils/month/monthScale';
import { intersection, isSameRange } from '@/utils/ranges';

import Tile from '../tiles/Tile';

type MonthOutlineProps = { month: Month; scale: MonthScale };

type Outline = (DayRange & { isDragged: boolean }) | null;

const outlineAtom = atom((get): Outline => {
  const range = get(draggedDaysAtom)?.range ?? get(chosenStretchAtom);
  return range && { start: range.start, end: range.end, isDragged: get(isDraggingAtom) };
});

function partOf(outline: Outline, month: Month): Outline {
  const part = outline && intersection(outline, monthRange(month));
  return part && { ...outline, ...part };
}

const isSame = (one: Outline, other: Outline): boolean =>
  isSameRange(one, other) && one?.isDragged === other?.isDragged;

/** The month's share of the dragged days, or of the stretch that was tapped in the list. */
export default function MonthOutline({ month, scale }: MonthOutlineProps): ReactElement | null {
  const { palette } = useDisplay();

  // A new day in a drag then redraws only the month that it is in.
  const partAtom = useMemo(
    () => selectAtom(outlineAtom, (all) => partOf(all, month), isSame),
    [month]
  );
  const part = useAtomValue(partAtom);

  if (!part) return null;
  return (
    <Tile
      testID={part.isDragged ? 'drag-selection' : 'chosen-stretch'}
      style={{
        ...rowsRect(part, monthRange(month).start, scale),
        borderRadius: scale.radius,
        borderWidth: 2,
        borderColor: palette.accent,
        backgroundColor: part.isDragged ? palette.accentWash : undefined,
        pointerEvents: 'none'
      }}
    />
  );
}
