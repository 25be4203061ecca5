import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { DraftControl } from '@/hooks/plan/usePlanForm';
import { useDisplay } from '@/hooks/useDisplay';
import { useSideScroll } from '@/hooks/useSideScroll';
import { KINDS } from '@/lib/constants';
import { KIND_ICONS } from '@/lib/theme';
import type { Kind } from '@/lib/types';

import Chip from '../buttons/Chip';
import SideScroll from '../views/SideScroll';

type KindFieldProps = { control: DraftControl; isOneRow: boolean };

const TWO_ROWS = [KINDS.slice(0, 4), KINDS.slice(4)];

function KindField({ control, isOneRow }: KindFieldProps): ReactElement {
  const { field } = useController({ control, name: 'kind' });
  const { palette, t } = useDisplay();
  const scroll = useSideScroll();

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
        variant={isOneRow ? 'control' : 'compact'}
        maxScale={isOneRow ? undefined : 1}
        colors={
          isChosen
            ? { fill, ink }
            : { fill: palette.group, ink: palette.text, border: edge, icon: edge }
        }
        style={{ flexGrow: 1 }}
        onLayout={({ nativeEvent: { layout } }) => isChosen && scroll.openAt(layout.x)}
        onPress={() => field.onChange(kind)}
      />
    );
  }

  return (
    <SideScroll scroll={scroll} color={palette.sheet} moreLabel={t('plan.moreKinds')}>
      <View role="radiogroup" aria-label={t('plan.kind')} className="grow px-4 py-0.5">
        {(isOneRow ? [KINDS] : TWO_ROWS).map((kinds, row) => (
          <View key={row} className="flex-row gap-1">
            {kinds.map(chip)}
          </View>
        ))}
      </View>
    </SideScroll>
  );
}

export default memo(KindField);
