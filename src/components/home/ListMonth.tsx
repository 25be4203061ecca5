import { memo, type ReactElement, useMemo } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { Sticky } from '@/platform/sticky';
import { monthRange, yearOfMonth } from '@/utils/days';
import { countedDays, type FreeFilter } from '@/utils/freeDays';
import { HEADING_HEIGHT } from '@/utils/month/dayListLayout';
import { monthHeight } from '@/utils/month/monthScale';
import { intersection, partsWithin, totalDays } from '@/utils/ranges';
import { partsByMonth, type StretchLookup } from '@/utils/stretches';

import MonthBox from '../month/MonthBox';
import MonthGrid, { type MonthGridProps } from '../month/MonthGrid';
import Tile from '../tiles/Tile';
import MonthHeading from './MonthHeading';

type ListMonthProps = Omit<MonthGridProps, 'stretchParts' | 'isLit'> & {
  listTop: number;
  stretchesIn: StretchLookup;
  litFilter: FreeFilter | null;
  showsYear: boolean;
};

/** A month of the Day list, under a heading that stays at the top until the next pushes it off. */
function ListMonth({ stretchesIn, litFilter, showsYear, ...grid }: ListMonthProps): ReactElement {
  const { dates, today } = useDisplay();

  const { month, scale, lookup } = grid;
  const year = yearOfMonth(month);
  const stretchParts = useMemo(
    () => partsByMonth(stretchesIn(year, litFilter ?? 'any'), [month], lookup)[0],
    [stretchesIn, year, litFilter, month, lookup]
  );

  const top = grid.listTop - HEADING_HEIGHT;
  const rowsHeight = monthHeight(month, scale);
  const counted = intersection(monthRange(month), countedDays(year, today));

  return (
    <Tile style={{ left: 0, top, width: scale.width, height: HEADING_HEIGHT + rowsHeight }}>
      <Sticky from={top} inset={0} travel={rowsHeight} height={HEADING_HEIGHT} zIndex={1}>
        <MonthHeading
          name={showsYear ? dates.monthAndYear(month) : dates.month(month)}
          freeDays={counted && totalDays(partsWithin(stretchesIn(year, 'any'), counted))}
        />
      </Sticky>
      <MonthBox month={month} scale={scale} left={0} top={HEADING_HEIGHT}>
        <MonthGrid {...grid} stretchParts={stretchParts} isLit={litFilter !== null} />
      </MonthBox>
    </Tile>
  );
}

export default memo(ListMonth);
