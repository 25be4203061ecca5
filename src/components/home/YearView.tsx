import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { yearAtom } from '@/atoms/position';
import { useColumnLayout } from '@/hooks/useColumnLayout';
import { useDragToCreate } from '@/hooks/useDragToCreate';
import type { Size } from '@/lib/types';

import HoldArea from '../views/HoldArea';
import MonthColumns from './MonthColumns';

export default function YearView(size: Size): ReactElement {
  const january = useAtomValue(yearAtom) * 12;

  const layout = useColumnLayout(12, size);
  const drag = useDragToCreate({ dayAt: (point) => layout.dayAt(january, point) });

  return (
    <HoldArea drag={drag}>
      <MonthColumns firstMonth={january} layout={layout} />
    </HoldArea>
  );
}
