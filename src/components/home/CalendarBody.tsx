import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { viewAtom } from '@/atoms/position';
import type { Size } from '@/lib/types';

import DayList from './DayList';
import DragLabel from './DragLabel';
import QuarterView from './QuarterView';
import YearView from './YearView';

const VIEW_COMPONENTS = { day: DayList, quarter: QuarterView, year: YearView };

export default function CalendarBody(size: Size): ReactElement {
  const ChosenView = VIEW_COMPONENTS[useAtomValue(viewAtom)];

  return (
    <>
      <ChosenView {...size} />
      <DragLabel {...size} />
    </>
  );
}
