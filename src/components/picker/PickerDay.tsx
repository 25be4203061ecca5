import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day } from '@/lib/types';
import { moveFocusTo } from '@/platform/focus';
import { BLOCKS_SCROLL } from '@/platform/touchGuard';
import { dayOfMonth, toIso } from '@/utils/days';

import TileTextButton from '../tiles/TileTextButton';
import type { DayTone, WeekStyles } from './weekStyles';

export type DayRole = 'start' | 'end' | 'only' | 'inRange';

type PickerDayProps = {
  day: Day;
  column: number;
  styles: WeekStyles;

  /** The titles of the day's plans, for its label. */
  titles: string;
  tone: DayTone;
  role?: DayRole;
  isTabStop: boolean;
  takesFocus: boolean;
  onTap: (day: Day) => void;
  onFocus: (day: Day) => void;
};

function PickerDay(props: PickerDayProps): ReactElement {
  const { day, column, styles, titles, tone, role, isTabStop, takesFocus, onTap, onFocus } = props;
  const { dates, today, t } = useDisplay();

  const isHandle = role !== undefined && role !== 'inRange';
  const label = [
    dates.full(day),
    day === today && t('home.today'),
    titles,
    role && t(`picker.${role}`)
  ];

  return (
    <TileTextButton
      ref={takesFocus ? moveFocusTo : undefined}
      testID={`pick-${toIso(day)}`}
      label={label.filter(Boolean).join(', ')}
      aria-selected={role !== undefined}
      tabIndex={isTabStop ? 0 : -1}
      style={[styles.day, styles.columns[column], styles[tone], isHandle && BLOCKS_SCROLL]}
      onPress={() => onTap(day)}
      onFocus={() => onFocus(day)}
    >
      {dayOfMonth(day)}
    </TileTextButton>
  );
}

export default memo(PickerDay);
