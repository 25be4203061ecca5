import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { TOUCH_SIZE } from '@/lib/constants';
import { FONTS } from '@/lib/theme';
import type { DayRange } from '@/lib/types';
import { toIso, yearOf } from '@/utils/days';
import { iconLetter } from '@/utils/icons';
import { dayCount } from '@/utils/ranges';

import Tile from '../tiles/Tile';
import TileButton from '../tiles/TileButton';
import TileText from '../tiles/TileText';

type StretchRowProps = {
  stretch: DayRange;
  top: number;
  width: number;
  onReveal: (stretch: DayRange) => void;
  onAdd: (stretch: DayRange) => void;
};

export const STRETCH_ROW_HEIGHT = 46;

const DISC = 26;

function StretchRow({ stretch, top, width, onReveal, onAdd }: StretchRowProps): ReactElement {
  const { palette, dates, textScale, t } = useDisplay();

  const firstDay = toIso(stretch.start);
  const text = dates.range(stretch, { impliedYear: yearOf(stretch.start) });
  const length = t('days', { count: dayCount(stretch) });
  const textWidth = width - TOUCH_SIZE;
  const line = { left: 0, top: 0, width: textWidth - 8, lineHeight: STRETCH_ROW_HEIGHT };
  const fontSize = 15 * Math.min(textScale, 1.25);

  return (
    <Tile
      style={{
        top,
        width,
        height: STRETCH_ROW_HEIGHT,
        borderTopWidth: 1,
        borderColor: palette.hairline
      }}
    >
      <TileButton
        testID={`stretch-${firstDay}`}
        label={`${text}, ${length}`}
        style={{ left: 0, top: 0, width: textWidth, height: TOUCH_SIZE }}
        onPress={() => onReveal(stretch)}
      >
        <TileText style={{ ...line, fontFamily: FONTS.heavy, fontSize, color: palette.text }}>
          {text.toUpperCase()}
        </TileText>
        <TileText
          style={{
            ...line,
            fontFamily: FONTS.medium,
            fontSize,
            color: palette.second,
            textAlign: 'right'
          }}
        >
          {length}
        </TileText>
      </TileButton>
      <TileButton
        testID={`add-stretch-${firstDay}`}
        label={t('free.addPlan', { dates: text })}
        style={{ left: textWidth, top: 0, width: TOUCH_SIZE, height: TOUCH_SIZE }}
        onPress={() => onAdd(stretch)}
      >
        <TileText
          style={{
            left: 0,
            top: 0,
            width: TOUCH_SIZE,
            fontFamily: FONTS.icons,
            fontSize: DISC,
            lineHeight: TOUCH_SIZE,
            textAlign: 'center',
            color: palette.accent
          }}
        >
          {iconLetter('plus-circle')}
        </TileText>
      </TileButton>
    </Tile>
  );
}

export default memo(StretchRow);
