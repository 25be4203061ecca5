import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { viewAtom } from '@/atoms/position';
import type { Size } from '@/lib/types';

import DayList from './DayList';
import DragLabel from './DragLabel';
import { QuarterView } from './QuarterView';
import YearView from './YearView';

export default function CalendarBody(size: Size): ReactElement {
  const view = useAtomValue(viewAtom);

  return (
    <>
      {view === 'day' && <DayList {...size} />}
      {view === 'quarter' && <QuarterView {...size} />}
      {view === 'year' && <YearView {...size} />}
      <DragLabel {...size} />
    </>
  );
}
