import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { type ColorName, FONTS } from '@/lib/theme';
import type { Day } from '@/lib/types';
import { moveFocusTo } from '@/platform/focus';
import { BLOCKS_SCROLL } from '@/platform/touchGuard';
import { dayOfMonth, isWeekend, toIso } from '@/utils/days';
import type { PickerMetrics } from '@/utils/picker/pickerMetrics';

import TileTextButton from '../tiles/TileTextButton';

export type DayRole = 'start' | 'end' | 'only' | 'inRange';

type PickerDayProps = {
  day: Day;
  column: number;
  metrics: PickerMetrics;

  /** The titles of the day's plans, for its label. */
  titles: string;
  role?: DayRole;
  isTabStop: boolean;
  takesFocus: boolean;
  onTap: (day: Day) => void;
  onFocus: (day: Day) => void;
};

function PickerDay(props: PickerDayProps): ReactElement {
  const { day, column, metrics, titles, role, isTabStop, takesFocus, onTap, onFocus } = props;
  const { palette, dates, today, t } = useDisplay();

  const { cellWidth, rowHeight, bandTop, bandHeight, fontSize } = metrics;
  const isHandle = role !== undefined && role !== 'inRange';
  const label = [
    dates.full(day),
    day === today && t('home.today'),
    titles,
    role && t(`picker.${role}`)
  ];

  function color(): ColorName {
    if (role) return isHandle ? 'onAccent' : 'text';
    if (day <= today) return day < today ? 'past' : 'accent';
    return isWeekend(day) ? 'second' : 'text';
  }

  return (
    <TileTextButton
      ref={takesFocus ? moveFocusTo : undefined}
      testID={`pick-${toIso(day)}`}
      label={label.filter(Boolean).join(', ')}
      aria-selected={role !== undefined}
      tabIndex={isTabStop ? 0 : -1}
      style={{
        ...(isHandle && BLOCKS_SCROLL),
        left: column * cellWidth,
        width: cellWidth,
        height: rowHeight,
        paddingBottom: rowHeight - bandHeight - bandTop * 2,
        fontFamily: day < today && !role ? FONTS.medium : FONTS.bold,
        fontSize,
        lineHeight: bandHeight + bandTop * 2,
        textAlign: 'center',
        color: palette[color()]
      }}
      onPress={() => onTap(day)}
      onFocus={() => onFocus(day)}
    >
      {dayOfMonth(day)}
    </TileTextButton>
  );
}

export default memo(PickerDay);
