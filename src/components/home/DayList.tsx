import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { litFilterAtom, stretchLookupAtom } from '@/atoms/freeDays';
import { lookupAtom } from '@/atoms/plans';
import { yearAtom } from '@/atoms/position';
import { useCalendarActions } from '@/hooks/home/useCalendarActions';
import { END_PADDING, useDayListScroll } from '@/hooks/home/useDayListScroll';
import { useDragToCreate } from '@/hooks/home/useDragToCreate';
import { useDisplay } from '@/hooks/useDisplay';
import { MARGIN } from '@/lib/constants';
import type { Point, Size } from '@/lib/types';
import { StickyScrollView } from '@/platform/sticky';
import { firstDayOf, yearOfMonth } from '@/utils/days';
import { edgePush, edgeSpeed } from '@/utils/edgeScroll';
import { HEADING_HEIGHT } from '@/utils/month/dayListLayout';
import { dayListScale } from '@/utils/month/screenScales';
import { clamp, sequence } from '@/utils/numbers';

import MonthBox from '../month/MonthBox';
import HoldArea from '../views/HoldArea';
import TapArea from '../views/TapArea';
import ListMonth from './ListMonth';

const WIDEST = 720;
const EDGE_ZONE = 64;
const TOP_POINTS_PER_MS = 1;

export default function DayList({ width, height }: Size): ReactElement {
  const { textScale } = useDisplay();
  const actions = useCalendarActions();

  const year = useAtomValue(yearAtom);
  const lookup = useAtomValue(lookupAtom);
  const stretchesIn = useAtomValue(stretchLookupAtom);
  const litFilter = useAtomValue(litFilterAtom);

  const listWidth = Math.min(width - MARGIN * 2, WIDEST);
  const scale = useMemo(
    () => dayListScale(listWidth, textScale, PixelRatio.get()),
    [listWidth, textScale]
  );

  const { layout, middleYear, near, ...scroll } = useDayListScroll(scale.rowHeight, height);
  const drag = useDragToCreate({
    dayAt: ({ y }) => layout.dayAt(clamp(y, HEADING_HEIGHT, height) + scroll.offset.current),
    isOnDay,
    edge: {
      pushAt: (finger, origin) => edgePush(finger.y, origin.y, height, EDGE_ZONE),
      onPush: (push, elapsedMs) => scroll.nudge(edgeSpeed(push) * TOP_POINTS_PER_MS * elapsedMs)
    }
  });

  const months = sequence(Math.min(near.first, year * 12), Math.max(near.last, year * 12 + 11));

  /** False on a heading, the pinned one too. */
  function isOnDay({ y }: Point): boolean {
    const inContent = y + scroll.offset.current;
    const belowDayTop = inContent - layout.topOf(layout.dayAt(inContent));
    return y >= HEADING_HEIGHT && belowDayTop >= 0 && belowDayTop <= scale.rowHeight;
  }

  function handleTap(): void {
    const touch = drag.origin.current;
    if (!isOnDay(touch)) return;
    const month = layout.monthAt(touch.y + scroll.offset.current);
    const y = touch.y + scroll.offset.current - layout.topOf(firstDayOf(month));
    actions.tapMonth(month, { x: touch.x - (width - listWidth) / 2, y }, scale);
  }

  return (
    <HoldArea drag={drag} style={{ height }}>
      <StickyScrollView testID="day-list" {...scroll.scrollProps}>
        <TapArea
          style={{ width: listWidth, height: layout.height + END_PADDING, alignSelf: 'center' }}
          onTap={handleTap}
        >
          {months.map((month) => {
            // With this key, another year reuses the views of this one.
            const key = month - middleYear * 12;
            const top = layout.topOf(firstDayOf(month));
            return month < near.first || month > near.last ? (
              <MonthBox key={key} month={month} scale={scale} left={0} top={top} />
            ) : (
              <ListMonth
                key={key}
                month={month}
                scale={scale}
                listTop={top}
                lookup={lookup}
                stretchesIn={stretchesIn}
                litFilter={litFilter}
                showsYear={yearOfMonth(month) !== year}
                actions={actions}
              />
            );
          })}
        </TapArea>
      </StickyScrollView>
    </HoldArea>
  );
}
