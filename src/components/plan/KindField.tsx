import { type ReactElement, useRef } from 'react';
import { useController } from 'react-hook-form';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DraftControl } from '@/hooks/usePlanForm';
import { KINDS } from '@/lib/constants';
import { KIND_ICONS } from '@/lib/theme';
import type { Kind } from '@/lib/types';
import { clamp } from '@/utils/numbers';
import { textWidth } from '@/utils/textFit';

import Chip from '../buttons/Chip';

type KindFieldProps = { control: DraftControl; width: number; isOneRow: boolean };

const TWO_ROWS = [KINDS.slice(0, 4), KINDS.slice(4)];

// What four chips' icons and paddings take of a row, and the size of their type.
const SPACING = 168;
const TYPE_SIZE = 14;

/** How much of the chip before the chosen one stays in sight. */
const PEEK = 120;

export default function KindField({ control, width, isOneRow }: KindFieldProps): ReactElement {
  const { field } = useController({ control, name: 'kind' });
  const { palette, t } = useDisplay();

  const scrollRef = useRef<ScrollView>(null);
  const openingKind = useRef(field.value).current;

  const firstRowText = TWO_ROWS[0].map((kind) => t(`kind.${kind}`)).join('');
  const fittingScale = clamp((width - SPACING) / textWidth(firstRowText, TYPE_SIZE), 0.84, 2);

  function handleOpeningChipLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(layout.x - PEEK, 0), animated: false });
  }

  function chip(kind: Kind): ReactElement {
    const { fill, ink, edge } = palette.kinds[kind];
    const isChosen = kind === field.value;
    return (
      <Chip
        key={kind}
        testID={`kind-${kind}`}
        repeats
        role="radio"
        aria-checked={isChosen}
        text={t(`kind.${kind}`)}
        icon={KIND_ICONS[kind]}
        maxScale={isOneRow ? undefined : fittingScale}
        colors={
          isChosen
            ? { fill, ink }
            : { fill: palette.group, ink: palette.text, border: edge, icon: edge }
        }
        onLayout={isOneRow && kind === openingKind ? handleOpeningChipLayout : undefined}
        onPress={() => field.onChange(kind)}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={t('plan.kind')} className="px-4 py-0.5">
        {(isOneRow ? [KINDS] : TWO_ROWS).map((kinds, row) => (
          <View key={row} className="flex-row gap-1">
            {kinds.map(chip)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
