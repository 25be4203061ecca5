import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { Sticky } from '@/platform/sticky';
import { monthRange } from '@/utils/days';
import { dayCount } from '@/utils/ranges';

import type { ListPlace } from '../month/InSight';
import MonthBox from '../month/MonthBox';
import type { MonthGridProps } from '../month/MonthGrid';
import Tile from '../tiles/Tile';
import MonthHeading from './MonthHeading';

type ListMonthProps = MonthGridProps & {
  place: ListPlace;
  freeDays: number | null;
  isDrawn: boolean;
};

/** A month of the Day list, under a heading that stays at the top until the next pushes it off. */
function ListMonth({ freeDays, ...box }: ListMonthProps): ReactElement {
  const { dates } = useDisplay();

  const {
    month,
    scale: { width, rowHeight },
    place: { headingHeight }
  } = box;
  const top = box.place.top - headingHeight;
  const rowsHeight = dayCount(monthRange(month)) * rowHeight;
  const heading = (
    <MonthHeading
      name={dates.month(month)}
      freeDays={freeDays}
      width={width}
      height={headingHeight}
    />
  );

  return (
    <Tile style={{ left: 0, top, width, height: headingHeight + rowsHeight }}>
      {box.isDrawn ? (
        <Sticky from={top} inset={0} travel={rowsHeight} height={headingHeight} zIndex={1}>
          {heading}
        </Sticky>
      ) : (
        heading
      )}
      <MonthBox left={0} top={headingHeight} {...box} />
    </Tile>
  );
}

export default memo(ListMonth);
