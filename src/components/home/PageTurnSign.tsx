import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { Month } from '@/lib/types';

import Glyph from '../text/Glyph';
import Typography from '../text/Typography';

type PageTurnSignProps = { side: number; month: Month };

/** Says that the page is about to turn: a lit edge, which no finger hides, and the month beyond. */
export default function PageTurnSign({ side, month }: PageTurnSignProps): ReactElement {
  const { palette, dates } = useDisplay();

  const fill = { backgroundColor: palette.accent };

  return (
    <View
      testID="page-turn-sign"
      className="absolute inset-0 items-start"
      style={{ flexDirection: side > 0 ? 'row-reverse' : 'row', pointerEvents: 'none' }}
    >
      <View className="h-full w-1.5" style={fill} />
      <View
        className="-mx-1.5 items-center rounded-lg px-1.5 py-0.5"
        style={{ ...fill, flexDirection: side > 0 ? 'row-reverse' : 'row' }}
      >
        <Glyph
          name={side > 0 ? 'chevron-right' : 'chevron-left'}
          size={20}
          color={palette.onAccent}
        />
        <Typography variant="control" color="onAccent" maxScale={1.2} className="px-1">
          {dates.month(month)}
        </Typography>
      </View>
    </View>
  );
}
