import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { yearAtom } from '@/atoms/position';
import { useDragToCreate } from '@/hooks/home/useDragToCreate';
import { useDisplay } from '@/hooks/useDisplay';
import type { Size } from '@/lib/types';
import { yearLayout } from '@/utils/month/columnLayout';

import HoldArea from '../views/HoldArea';
import MonthColumns from './MonthColumns';
import WallPaper from './WallPaper';
import WallWeeks from './WallWeeks';

export default function YearView({ width, height }: Size): ReactElement {
  const { firstWeekday } = useDisplay();

  const year = useAtomValue(yearAtom);

  const layout = useMemo(
    () => yearLayout({ width, height }, PixelRatio.get(), firstWeekday),
    [width, height, firstWeekday]
  );
  const drag = useDragToCreate({
    dayAt: (point) => layout.dayAt(year * 12, point),
    isOnDay: (point) => layout.isOnDay(year * 12, point)
  });

  return (
    <HoldArea drag={drag}>
      <MonthColumns firstMonth={year * 12} layout={layout} touch={drag.origin}>
        <WallPaper year={year} layout={layout} />
        <WallWeeks layout={layout} />
      </MonthColumns>
    </HoldArea>
  );
}
