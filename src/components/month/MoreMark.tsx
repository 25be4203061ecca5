import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { DayRange, Rect } from '@/lib/types';
import { toIso } from '@/utils/days';
import type { ScreenScale } from '@/utils/monthScales';

import TileButton from '../tiles/TileButton';
import TileTextButton from '../tiles/TileTextButton';

type MoreMarkProps = {
  days: DayRange;
  rows: Rect;
  count: number;
  scale: ScreenScale;
  onPress: () => void;
};

/** The "+n" of a day with more plans than lanes, or a plain mark where it has no room. */
export default function MoreMark({
  days,
  rows,
  count,
  scale,
  onPress
}: MoreMarkProps): ReactElement {
  const { palette, dates, t } = useDisplay();

  const testID = `more-${toIso(days.start)}`;
  const width = scale.moreWidth;
  const box = { left: scale.width - width, top: rows.top, width, height: rows.height };

  if (!scale.countsMore) {
    const label = t('home.crowded', { dates: dates.range(days) });
    const style = { ...box, borderRadius: width / 2, backgroundColor: palette.text };
    return <TileButton testID={testID} label={label} style={style} onPress={onPress} />;
  }

  const text = `+${count}`;
  const fontSize = Math.min(scale.barFont, (width * 1.55) / text.length);
  return (
    <TileTextButton
      testID={testID}
      label={t('home.morePlans', { count, date: dates.full(days.start) })}
      style={{
        ...box,
        fontFamily: FONTS.heavy,
        fontSize,
        lineHeight: rows.height,
        textAlign: 'center',
        color: palette.accent
      }}
      onPress={onPress}
    >
      {text}
    </TileTextButton>
  );
}
