import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { planCountAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';

import Glyph from '../text/Glyph';
import Typography from '../text/Typography';

/** It lets touches through, so the days under it can be held too. */
export default function EmptyHint({ bottom }: { bottom: number }): ReactElement | null {
  const { palette, t } = useDisplay();

  if (useAtomValue(planCountAtom) > 0) return null;
  return (
    <View
      testID="empty-hint"
      className="absolute inset-x-8 items-center"
      style={{ bottom: bottom + 24, pointerEvents: 'none' }}
    >
      <View
        className="max-w-full flex-row items-center gap-3 rounded-group border px-4 py-3"
        style={{ backgroundColor: palette.accentTint, borderColor: palette.accent }}
      >
        <Glyph name="gesture-tap-hold" size={28} color={palette.accent} />
        <Typography variant="strong" className="shrink">
          {t('home.emptyHint')}
        </Typography>
      </View>
    </View>
  );
}
