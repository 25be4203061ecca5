import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { Month } from '@/lib/types';
import { yearOf, yearOfMonth } from '@/utils/days';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';
import { textWidth } from '@/utils/textFit';

import TileText from '../tiles/TileText';

type PickerMonthNameProps = { month: Month; blankCells: number; metrics: PickerMetrics };

/** Stands in the blank cells before the 1st, in the longest form that they have room for. */
export default function PickerMonthName({
  month,
  blankCells,
  metrics
}: PickerMonthNameProps): ReactElement {
  const { palette, dates, today } = useDisplay();

  const left = blankCells > 1 ? 14 : 9;
  const room = blankCells * metrics.cellWidth - left;
  const fontSize = blankCells > 1 ? metrics.fontSize : 16;
  const names = yearOfMonth(month) === yearOf(today) ? [] : [dates.monthAndYear(month)];
  const name = [...names, dates.month(month)].find(
    (form) => textWidth(form, fontSize * 1.08) <= room
  );

  return (
    <TileText
      style={{
        left,
        top: metrics.bandTop,
        fontFamily: FONTS.heavy,
        fontSize,
        lineHeight: metrics.bandHeight,
        color: palette.text
      }}
    >
      {name ?? dates.shortMonth(month)}
    </TileText>
  );
}
