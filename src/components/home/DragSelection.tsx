import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { draggedDaysAtom } from '@/atoms/drag';
import { useDisplay } from '@/hooks/useDisplay';
import type { Month, Point } from '@/lib/types';
import { monthRange } from '@/utils/days';
import { type MonthScale, rowsRect } from '@/utils/monthGeometry';
import { intersection } from '@/utils/ranges';

import Tile from '../tiles/Tile';

type DragSelectionProps = { months: Month[]; scale: MonthScale; cornerOf: (month: Month) => Point };

export default function DragSelection({ months, scale, cornerOf }: DragSelectionProps): ReactNode {
  const { palette } = useDisplay();

  const dragged = useAtomValue(draggedDaysAtom);

  if (!dragged) return null;
  return months.map((month) => {
    const days = monthRange(month);
    const part = intersection(dragged.range, days);
    if (!part) return null;
    const rows = rowsRect(part, days.start, scale);
    const corner = cornerOf(month);
    return (
      <Tile
        key={month}
        testID="drag-selection"
        style={{
          ...rows,
          left: corner.x,
          top: corner.y + rows.top,
          borderRadius: scale.radius,
          borderWidth: 2,
          borderColor: palette.accent,
          backgroundColor: palette.accentWash
        }}
      />
    );
  });
}
