import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { showsFreeDaysAtom, stretchLookupAtom } from '@/atoms/freeDays';
import { yearAtom } from '@/atoms/position';
import { useDisplay } from '@/hooks/useDisplay';
import { yearOf, yearRange } from '@/utils/days';
import { partsWithin, totalDays } from '@/utils/ranges';

import Chip from '../buttons/Chip';

export default function FreeToggle({ maxScale }: { maxScale: number }): ReactElement {
  const { palette, today, t } = useDisplay();

  const [isOn, setIsOn] = useAtom(showsFreeDaysAtom);
  const stretchesIn = useAtomValue(stretchLookupAtom);
  const year = useAtomValue(yearAtom);

  const count = totalDays(partsWithin(stretchesIn(year, 'any'), yearRange(year)));
  const isThisYear = year === yearOf(today);
  const { free, freeTint, onAccent } = palette;

  return (
    <Chip
      testID="free-toggle"
      aria-expanded={isOn}
      text={t(isThisYear ? 'free.daysLeft' : 'free.days', { count })}
      maxScale={maxScale}
      colors={isOn ? { fill: free, ink: onAccent } : { fill: freeTint, ink: free, border: free }}
      onPress={() => setIsOn(!isOn)}
    />
  );
}
