import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import { SATURDAY } from '@/utils/days';
import { sequence } from '@/utils/numbers';

import TileText from '../tiles/TileText';

export const WEEKDAYS_HEIGHT = 20;

function WeekdayLetters({ cellWidth }: { cellWidth: number }): ReactElement[] {
  const { palette, dates, firstWeekday, textScale } = useDisplay();

  return sequence(0, 6).map((column) => {
    const weekday = (firstWeekday + column) % 7;
    return (
      <TileText
        key={column}
        testID="picker-weekday"
        style={{
          left: column * cellWidth,
          top: 0,
          width: cellWidth,
          fontFamily: FONTS.bold,
          fontSize: 12 * Math.min(textScale, 1.2),
          lineHeight: WEEKDAYS_HEIGHT - 4,
          textAlign: 'center',
          color: weekday >= SATURDAY ? palette.past : palette.text
        }}
      >
        {dates.weekdayLetters[weekday]}
      </TileText>
    );
  });
}

export default memo(WeekdayLetters);
