import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';

import Tile from '../tiles/Tile';
import TileText from '../tiles/TileText';

type MonthHeadingProps = { name: string; freeDays: number | null; width: number; height: number };

function MonthHeading({ name, freeDays, width, height }: MonthHeadingProps): ReactElement {
  const { palette, textScale, t } = useDisplay();

  const count = freeDays === null ? null : t('free.inMonth', { count: freeDays });
  const line = { top: 3, lineHeight: height - 3 };

  return (
    <Tile
      testID={`heading-${name}`}
      style={{ left: 0, top: 0, width, height, backgroundColor: palette.page }}
    >
      <TileText
        label={count ? `${name}, ${count}` : name}
        style={{
          ...line,
          left: 2,
          fontFamily: FONTS.heavy,
          fontSize: 19 * textScale,
          color: palette.text
        }}
      >
        {name}
      </TileText>
      {count && (
        <TileText
          style={{
            ...line,
            left: width / 2,
            width: width / 2 - 2,
            textAlign: 'right',
            fontFamily: FONTS.bold,
            fontSize: 14 * textScale,
            color: palette.second
          }}
        >
          {count}
        </TileText>
      )}
    </Tile>
  );
}

export default memo(MonthHeading);
