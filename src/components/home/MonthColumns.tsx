import { useAtomValue } from 'jotai';
import { Fragment, memo, type ReactElement, useMemo, useRef } from 'react';
import { type GestureResponderEvent, Pressable, type View } from 'react-native';

import { litStretchesAtom } from '@/atoms/freeDays';
import { lookupAtom } from '@/atoms/plans';
import { useCalendarActions } from '@/hooks/useCalendarActions';
import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { Month, Point } from '@/lib/types';
import type { ColumnLayout } from '@/utils/columnLayout';
import { firstDayOf, monthOf, monthToIso } from '@/utils/days';
import { partsByMonth } from '@/utils/freeDays';
import { barNear, monthGeometry } from '@/utils/monthGeometry';
import { clamp, sequence } from '@/utils/numbers';

import MonthBox from '../month/MonthBox';
import TileTextButton from '../tiles/TileTextButton';
import DragSelection from './DragSelection';

type MonthColumnsProps = { firstMonth: Month; layout: ColumnLayout };

/** A tap this near to a bar opens it, as bars here can be thinner than a fingertip. */
const BAR_REACH = 5;

function MonthColumns({ firstMonth, layout }: MonthColumnsProps): ReactElement {
  const { palette, dates, today, t } = useDisplay();
  const actions = useCalendarActions();

  const lookup = useAtomValue(lookupAtom);
  const lit = useAtomValue(litStretchesAtom);

  const areaRef = useRef<View>(null);

  const { count, scale, nameHeight } = layout;
  const isYear = count === 12;
  const months = useMemo(() => sequence(firstMonth, firstMonth + count - 1), [firstMonth, count]);
  const parts = useMemo(() => partsByMonth(lit ?? [], months, lookup), [lit, months, lookup]);

  function openAt(point: Point): void {
    const column = layout.columnAt(point.x);
    const corner = layout.cornerOf(column);
    const { bars } = monthGeometry(months[column], lookup, scale);
    const bar = barNear(bars, { x: point.x - corner.x, y: point.y - corner.y }, BAR_REACH);
    if (bar) actions.openPlan(bar.occurrence);
    else if (isYear) actions.openDayList(layout.dayAt(firstMonth, point));
  }

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    areaRef.current?.measure((_x, _y, _width, _height, left, top) =>
      openAt({ x: pageX - left, y: pageY - top })
    );
  }

  return (
    <Pressable
      ref={areaRef}
      accessible={false}
      tabIndex={-1}
      style={{ width: layout.width, height: layout.height }}
      onPress={handlePress}
    >
      {months.map((month, column) => {
        const left = layout.cornerOf(column).x;
        return (
          <Fragment key={column}>
            <TileTextButton
              testID={`name-${monthToIso(month)}`}
              label={t('home.openMonth', { month: dates.month(month) })}
              style={{
                left,
                top: 0,
                width: scale.width,
                height: nameHeight,
                fontFamily: FONTS.heavy,
                fontSize: clamp(scale.width * 0.37, 8, 15),
                lineHeight: nameHeight,
                textAlign: isYear ? 'center' : 'left',
                color: month === monthOf(today) ? palette.accent : palette.text
              }}
              onPress={() => actions.openDayList(firstDayOf(month))}
            >
              {isYear ? dates.shortMonth(month) : dates.month(month)}
            </TileTextButton>
            <MonthBox
              isDrawn
              left={left}
              top={nameHeight}
              month={month}
              scale={scale}
              lookup={lookup}
              stretchParts={parts[column]}
              isLit={lit !== null}
              actions={actions}
            />
          </Fragment>
        );
      })}
      <DragSelection
        months={months}
        scale={scale}
        cornerOf={(month) => layout.cornerOf(month - firstMonth)}
      />
    </Pressable>
  );
}

export default memo(MonthColumns);
