import { type ReactElement, useRef } from 'react';
import { useController } from 'react-hook-form';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DraftControl } from '@/hooks/usePlanForm';
import { KINDS } from '@/lib/constants';
import { KIND_ICONS } from '@/lib/theme';

import Chip from '../buttons/Chip';

type KindFieldProps = { control: DraftControl; isOneRow: boolean };

/** How much of the chip before the chosen one stays in sight. */
const PEEK = 120;

export default function KindField({ control, isOneRow }: KindFieldProps): ReactElement {
  const { field } = useController({ control, name: 'kind' });
  const { palette, t } = useDisplay();

  const rowRef = useRef<ScrollView>(null);
  const openingKind = useRef(field.value).current;

  function handleOpeningChipLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({ x: Math.max(layout.x - PEEK, 0), animated: false });
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={t('plan.kind')}
      className="flex-row gap-x-1 py-1"
      style={isOneRow ? { paddingHorizontal: 16 } : { flexWrap: 'wrap' }}
    >
      {KINDS.map((kind) => {
        const { fill, ink, edge } = palette.kinds[kind];
        const isChosen = kind === field.value;
        return (
          <Chip
            key={kind}
            testID={`kind-${kind}`}
            role="radio"
            aria-checked={isChosen}
            text={t(`kind.${kind}`)}
            icon={KIND_ICONS[kind]}
            colors={
              isChosen
                ? { fill, ink }
                : { fill: palette.group, ink: palette.text, border: edge, icon: edge }
            }
            onLayout={isOneRow && kind === openingKind ? handleOpeningChipLayout : undefined}
            onPress={() => field.onChange(kind)}
          />
        );
      })}
    </View>
  );

  if (!isOneRow) return chips;
  return (
    <ScrollView
      ref={rowRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
