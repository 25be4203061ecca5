import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange } from '@/lib/types';
import { yearOf } from '@/utils/days';
import type { QuickChoice } from '@/utils/picker/nextFree';
import type { RangeChoice } from '@/utils/picker/rangeChoice';

import Chip from '../buttons/Chip';

type QuickChoicesProps = {
  other: RangeChoice['other'];
  isNarrow: boolean;
  onSet: (range: DayRange) => void;
  onChoose: (kind: QuickChoice) => void;
};

/** The other reading of the last tap, when it has one, and the two searches for free days. */
function QuickChoices({ other, isNarrow, onSet, onChoose }: QuickChoicesProps): ReactElement {
  const { palette, dates, t } = useDisplay();

  const look = {
    variant: other || isNarrow ? 'small' : 'compact',
    maxScale: 1,
    style: { flex: 1 }
  } as const;
  const search = { ...look, repeats: true, colors: { fill: palette.freeTint, ink: palette.free } };
  const otherDay = other?.range[other.sets] ?? 0;

  return (
    <View className="flex-row gap-1.5 px-2">
      {other && (
        <Chip
          testID="range-other"
          text={t(`picker.other.${other.sets}`, {
            date: dates.day(otherDay, { impliedYear: yearOf(otherDay) })
          })}
          colors={{ fill: palette.accentTint, ink: palette.text, border: palette.accent }}
          onPress={() => onSet(other.range)}
          {...look}
        />
      )}
      <Chip
        testID="next-free-weekend"
        text={t('picker.nextWeekend')}
        onPress={() => onChoose('weekends')}
        {...search}
      />
      <Chip
        testID="next-free-week"
        text={t('picker.nextWeek')}
        onPress={() => onChoose('7')}
        {...search}
      />
    </View>
  );
}

export default memo(QuickChoices);
