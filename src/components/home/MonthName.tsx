import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { FONTS } from '@/lib/theme';
import type { Day, Month } from '@/lib/types';
import { firstDayOf, monthOf, monthToIso } from '@/utils/days';
import type { ColumnLayout } from '@/utils/month/columnLayout';
import { clamp } from '@/utils/numbers';

import TileTextButton from '../tiles/TileTextButton';

type MonthNameProps = { month: Month; layout: ColumnLayout; onOpen: (day: Day) => void };

/** The name over a column, which leads to its days. */
export default function MonthName({ month, layout, onOpen }: MonthNameProps): ReactElement {
  const { palette, dates, today, t } = useDisplay();
  const handlePress = useGuardedPress(() => onOpen(firstDayOf(month)));

  const { scale, nameHeight } = layout;
  const isYear = scale.view === 'year';

  return (
    <TileTextButton
      testID={`name-${monthToIso(month)}`}
      label={t('home.openMonth', { month: dates.month(month) })}
      style={{
        left: layout.cornerOf(month).x,
        top: 0,
        width: scale.width,
        height: nameHeight,
        fontFamily: FONTS.heavy,
        fontSize: clamp(scale.width * 0.38, 8, 15),
        lineHeight: nameHeight,
        textAlign: isYear ? 'center' : 'left',
        color: month === monthOf(today) ? palette.accent : palette.text
      }}
      onPress={handlePress}
    >
      {isYear ? dates.shortMonth(month) : dates.month(month)}
    </TileTextButton>
  );
}
