import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { freeFilterAtom } from '@/atoms/freeDays';
import { useDisplay } from '@/hooks/useDisplay';
import { FREE_FILTERS } from '@/utils/freeDays';

import Chip from '../buttons/Chip';

export default function FreeFilters(): ReactElement {
  const { palette, t } = useDisplay();

  const [chosen, setChosen] = useAtom(freeFilterAtom);

  const chosenColors = { fill: palette.free, ink: palette.onAccent };
  const otherColors = { fill: palette.weekend, ink: palette.text };

  return (
    <View role="radiogroup" className="flex-row gap-1.5 px-4">
      {FREE_FILTERS.map((filter) => (
        <Chip
          key={filter}
          testID={`free-filter-${filter}`}
          repeats
          role="radio"
          aria-checked={filter === chosen}
          text={t(`free.filter.${filter}`)}
          maxScale={1.05}
          colors={filter === chosen ? chosenColors : otherColors}
          style={{ flexGrow: 1 }}
          onPress={() => setChosen(filter)}
        />
      ))}
    </View>
  );
}
