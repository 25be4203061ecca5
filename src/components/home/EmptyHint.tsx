import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isDraggingAtom } from '@/atoms/drag';
import { useDisplay } from '@/hooks/useDisplay';

import Glyph from '../text/Glyph';
import Typography from '../text/Typography';

export const HINT_HEIGHT = 56;

/** It has a strip of its own under the calendar, and so covers no day. */
export default function EmptyHint(): ReactElement | null {
  const { palette, t } = useDisplay();

  if (useAtomValue(isDraggingAtom)) return null;
  return (
    <View className="items-center justify-center px-4" style={{ height: HINT_HEIGHT }}>
      <View
        testID="empty-hint"
        className="min-h-10 max-w-full flex-row items-center gap-2 rounded-group border px-3"
        style={{ backgroundColor: palette.accentTint, borderColor: palette.accent }}
      >
        <Glyph name="gesture-tap-hold" size={24} color={palette.accent} />
        <Typography variant="compact" maxScale={1.1} className="shrink">
          {t('home.emptyHint')}
        </Typography>
      </View>
    </View>
  );
}
