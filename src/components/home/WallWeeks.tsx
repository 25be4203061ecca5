import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import { SATURDAY, weekdaysFrom } from '@/utils/days';
import { type ColumnLayout, WALL_ROWS } from '@/utils/month/columnLayout';
import { runsOf } from '@/utils/ranges';

import DayColumn from '../month/DayColumn';
import Tile from '../tiles/Tile';

/** What all of Year's months share: the weekday letters, and a band for each weekend. */
function WallWeeks({ layout }: { layout: ColumnLayout }): ReactElement {
  const { palette, dates, firstWeekday } = useDisplay();

  const { scale, margins, nameHeight } = layout;
  const weekdays = weekdaysFrom(firstWeekday, WALL_ROWS);
  const runs = runsOf({ start: 0, end: WALL_ROWS - 1 }, (row) => weekdays[row] >= SATURDAY);
  const weekendTone = { color: palette.text, fontFamily: FONTS.heavy };
  const weekdayTone = { color: palette.second, fontFamily: FONTS.medium };

  return (
    <>
      {runs
        .filter(({ value }) => value)
        .map(({ start, end }) => (
          <Tile
            key={start}
            style={{
              left: 0,
              top: nameHeight + start * scale.rowHeight,
              width: layout.width,
              height: (end - start + 1) * scale.rowHeight,
              backgroundColor: palette.weekendBand
            }}
          />
        ))}
      <DayColumn
        testID="wall-letters"
        lines={weekdays.map((weekday) => dates.weekdayLetters[weekday])}
        toneOf={(row) => (weekdays[row] >= SATURDAY ? weekendTone : weekdayTone)}
        rowHeight={scale.rowHeight}
        style={{ left: 1, top: nameHeight, width: margins.left - 1, fontSize: scale.letterFont }}
      />
    </>
  );
}

export default memo(WallWeeks);
