import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { KIND_ICONS } from '@/lib/theme';
import type { Kind } from '@/lib/types';

import Glyph from '../text/Glyph';

export default function KindBadge({ kind, size }: { kind: Kind; size: number }): ReactElement {
  const { fill, ink } = useDisplay().palette.kinds[kind];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill }}
    >
      <Glyph name={KIND_ICONS[kind]} size={size * 0.56} color={ink} />
    </View>
  );
}
