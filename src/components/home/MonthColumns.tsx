import { useAtomValue } from 'jotai';
import { Fragment, memo, type ReactElement, type ReactNode, type RefObject, useMemo } from 'react';

import { litFilterAtom, stretchLookupAtom } from '@/atoms/freeDays';
import { lookupAtom } from '@/atoms/plans';
import { useCalendarActions } from '@/hooks/home/useCalendarActions';
import type { Month, Point } from '@/lib/types';
import { yearOfMonth } from '@/utils/days';
import type { ColumnLayout } from '@/utils/month/columnLayout';
import { sequence } from '@/utils/numbers';
import { partsByMonth } from '@/utils/stretches';

import MonthBox from '../month/MonthBox';
import MonthGrid from '../month/MonthGrid';
import TapArea from '../views/TapArea';
import MonthName from './MonthName';

type MonthColumnsProps = {
  firstMonth: Month;
  layout: ColumnLayout;

  /** Where the latest touch began. */
  touch: RefObject<Point>;

  /** What lies under the months. */
  children?: ReactNode;
};

function MonthColumns({ firstMonth, layout, touch, children }: MonthColumnsProps): ReactElement {
  const actions = useCalendarActions();

  const lookup = useAtomValue(lookupAtom);
  const stretchesIn = useAtomValue(stretchLookupAtom);
  const litFilter = useAtomValue(litFilterAtom);

  const { count, scale } = layout;
  const months = useMemo(() => sequence(firstMonth, firstMonth + count - 1), [firstMonth, count]);
  const parts = useMemo(() => {
    const lit = litFilter ? stretchesIn(yearOfMonth(months[0]), litFilter) : [];
    return partsByMonth(lit, months, lookup);
  }, [stretchesIn, litFilter, months, lookup]);

  function handleTap(): void {
    const { x, y } = touch.current;
    if (!layout.isOnDay(firstMonth, { x, y })) return;
    const month = layout.monthAt(firstMonth, x);
    const corner = layout.cornerOf(month);
    actions.tapMonth(month, { x: x - corner.x, y: y - corner.y }, scale);
  }

  return (
    <TapArea style={{ width: layout.width, height: layout.height }} onTap={handleTap}>
      {children}
      {months.map((month, column) => {
        const { x, y } = layout.cornerOf(month);
        return (
          <Fragment key={column}>
            <MonthName month={month} layout={layout} onOpen={actions.openDayList} />
            <MonthBox month={month} scale={scale} left={x} top={y}>
              <MonthGrid
                month={month}
                scale={scale}
                lookup={lookup}
                stretchParts={parts[column]}
                isLit={litFilter !== null}
                actions={actions}
              />
            </MonthBox>
          </Fragment>
        );
      })}
    </TapArea>
  );
}

export default memo(MonthColumns);
