import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { FONTS } from '@/lib/theme';
import type { Day, DayRange, Rect } from '@/lib/types';
import { toIso } from '@/utils/days';
import type { ScreenScale } from '@/utils/month/screenScales';
import { dayCount } from '@/utils/ranges';

import TileTextButton from '../tiles/TileTextButton';

type MoreMarkProps = {
  days: DayRange;
  rows: Rect;
  count: number;
  scale: ScreenScale;
  onOpen: (day: Day) => void;
};

/** The "+n" of a day with more plans than lanes. Year has room only for a "+" on each such day. */
export default function MoreMark({
  days,
  rows,
  count,
  scale,
  onOpen
}: MoreMarkProps): ReactElement {
  const { palette, dates, t } = useDisplay();
  const handlePress = useGuardedPress(() => onOpen(days.start));

  const isYear = scale.view === 'year';
  const width = scale.moreWidth + scale.margin;
  const line = isYear ? '+' : `+${count}`;

  return (
    <TileTextButton
      testID={`more-${toIso(days.start)}`}
      label={
        isYear
          ? t('home.crowded', { dates: dates.range(days) })
          : t('home.morePlans', { count, date: dates.full(days.start) })
      }
      style={{
        ...rows,
        left: scale.width - width,
        width,
        fontFamily: FONTS.heavy,
        fontSize: Math.min(scale.label.largest, (width * 1.55) / line.length),
        lineHeight: scale.rowHeight,
        textAlign: 'center',
        color: palette.accent
      }}
      onPress={handlePress}
    >
      {Array(dayCount(days)).fill(line).join('\n')}
    </TileTextButton>
  );
}
