import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { QuickChoice } from '@/utils/rangeChoice';
import { textWidth } from '@/utils/textFit';

import Chip from '../buttons/Chip';

type QuickChoicesProps = { width: number; onChoose: (kind: QuickChoice) => void };

// What the chips' paddings and margins take of the line, and the size of their type.
const SPACING = 78;
const TYPE_SIZE = 14;

function QuickChoices({ width, onChoose }: QuickChoicesProps): ReactElement {
  const { palette, t } = useDisplay();

  const [weekend, week] = [t('picker.nextWeekend'), t('picker.nextWeek')];
  const look = {
    repeats: true,
    colors: { fill: palette.freeTint, ink: palette.free },
    maxScale: (width - SPACING) / textWidth(weekend + week, TYPE_SIZE)
  };

  return (
    <View className="flex-row gap-2 px-3 pb-0.5">
      <Chip
        testID="next-free-weekend"
        text={weekend}
        onPress={() => onChoose('weekends')}
        {...look}
      />
      <Chip testID="next-free-week" text={week} onPress={() => onChoose('7')} {...look} />
    </View>
  );
}

export default memo(QuickChoices);
