import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { litStretchesAtom, stretchesAtom } from '@/atoms/freeDays';
import { lookupAtom } from '@/atoms/plans';
import { yearAtom } from '@/atoms/position';
import { useCalendarActions } from '@/hooks/useCalendarActions';
import { END_PADDING, useDayListScroll } from '@/hooks/useDayListScroll';
import { useDisplay } from '@/hooks/useDisplay';
import { useDragToCreate } from '@/hooks/useDragToCreate';
import type { Size } from '@/lib/types';
import { StickyScrollView } from '@/platform/sticky';
import { dayListLayout } from '@/utils/dayListLayout';
import { firstDayOf, monthRange, monthsOfYear } from '@/utils/days';
import { edgePush, edgeSpeed } from '@/utils/edgeScroll';
import { countedDays, partsByMonth } from '@/utils/freeDays';
import { dayListScale } from '@/utils/monthScales';
import { clamp } from '@/utils/numbers';
import { overlaps, partsWithin, totalDays } from '@/utils/ranges';

import HoldArea from '../views/HoldArea';
import DragSelection from './DragSelection';
import ListMonth from './ListMonth';

const MARGIN = 16;
const WIDEST = 720;
const HEADING_HEIGHT = 40;
const EDGE_ZONE = 64;
const TOP_POINTS_PER_MS = 1;

export default function DayList({ width, height }: Size): ReactElement {
  const { textScale, today } = useDisplay();
  const actions = useCalendarActions();

  const year = useAtomValue(yearAtom);
  const lookup = useAtomValue(lookupAtom);
  const stretches = useAtomValue(stretchesAtom);
  const lit = useAtomValue(litStretchesAtom);

  const listWidth = Math.min(width - MARGIN * 2, WIDEST);
  const scale = useMemo(
    () => dayListScale(listWidth, textScale, PixelRatio.get()),
    [listWidth, textScale]
  );
  const { layout, months, places } = useMemo(() => {
    const layout = dayListLayout(year, scale.rowHeight, HEADING_HEIGHT);
    const months = monthsOfYear(year);
    const places = months.map((month) => ({
      top: layout.topOf(firstDayOf(month)),
      headingHeight: HEADING_HEIGHT
    }));
    return { layout, months, places };
  }, [year, scale]);
  const parts = useMemo(
    () => partsByMonth(lit ?? stretches, months, lookup),
    [lit, stretches, months, lookup]
  );

  const freeDays = useMemo(
    () =>
      months
        .map(monthRange)
        .map((days) =>
          overlaps(days, countedDays(year, today)) ? totalDays(partsWithin(stretches, days)) : null
        ),
    [months, stretches, year, today]
  );

  const scroll = useDayListScroll(layout, height);
  const drag = useDragToCreate({
    dayAt: ({ y }) => layout.dayAt(clamp(y, HEADING_HEIGHT, height) + scroll.offset.current),
    edge: {
      pushAt: (finger, origin) => edgePush(finger.y, origin.y, height, EDGE_ZONE),
      onPush: (push, elapsedMs) => scroll.nudge(edgeSpeed(push) * TOP_POINTS_PER_MS * elapsedMs)
    }
  });

  return (
    <HoldArea drag={drag} style={{ height }}>
      <StickyScrollView
        testID="day-list"
        contentContainerStyle={{
          width: listWidth,
          height: layout.height + END_PADDING,
          alignSelf: 'center'
        }}
        {...scroll.scrollProps}
      >
        {months.map((month, index) => (
          <ListMonth
            key={index}
            month={month}
            scale={scale}
            lookup={lookup}
            stretchParts={parts[index]}
            isLit={lit !== null}
            place={places[index]}
            actions={actions}
            freeDays={freeDays[index]}
            isDrawn={scroll.isNear(index)}
          />
        ))}
        <DragSelection
          months={months}
          scale={scale}
          cornerOf={(month) => ({ x: 0, y: places[month % 12].top })}
        />
      </StickyScrollView>
    </HoldArea>
  );
}
