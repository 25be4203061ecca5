import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { Rect } from '@/lib/types';
import type { ScreenScale } from '@/utils/month/screenScales';
import type { Stretch } from '@/utils/stretches';
import { stretchDates, stretchNote } from '@/utils/stretchWording';

import Tile from '../tiles/Tile';
import TileText from '../tiles/TileText';
import InSight from './InSight';

type ListStretchProps = { stretch: Stretch; box: Rect; scale: ScreenScale; listTop: number };

const RULE_INSET = 7;
const TEXT_LEFT = 15;

/** A free stretch in the Day list: a green rule, its length, and what ends it. */
export default function ListStretch({
  stretch,
  box,
  scale,
  listTop
}: ListStretchProps): ReactElement {
  const { palette, dates, t } = useDisplay();

  const text = stretchNote(t, dates, stretch);

  return (
    <Tile style={box}>
      <Tile
        style={{
          left: 4,
          top: RULE_INSET,
          width: 2,
          height: box.height - RULE_INSET * 2,
          borderRadius: 1,
          backgroundColor: `${palette.free}80`
        }}
      />
      <InSight listTop={listTop} parent={box} height={scale.rowHeight}>
        <TileText
          label={stretch.isOpen ? text : `${text}, ${stretchDates(t, dates, stretch)}`}
          numberOfLines={1}
          style={{
            left: TEXT_LEFT,
            top: 0,
            width: box.width - TEXT_LEFT - scale.margin,
            fontFamily: FONTS.bold,
            fontSize: scale.label.largest * 0.92,
            lineHeight: scale.rowHeight,
            color: palette.onFreeWash
          }}
        >
          {text}
        </TileText>
      </InSight>
    </Tile>
  );
}
