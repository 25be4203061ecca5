import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { DayRange, Rect } from '@/lib/types';
import type { ScreenScale } from '@/utils/monthScales';
import { dayCount } from '@/utils/ranges';

import Tile from '../tiles/Tile';
import TileText from '../tiles/TileText';
import InSight, { type ListPlace } from './InSight';

type ListStretchProps = { stretch: DayRange; rows: Rect; scale: ScreenScale; place: ListPlace };

const RULE_INSET = 7;

/** A free stretch in the Day list: a green rule, and its length. */
export default function ListStretch({
  stretch,
  rows,
  scale,
  place
}: ListStretchProps): ReactElement {
  const { palette, dates, t } = useDisplay();

  const { gutter, rowHeight } = scale;
  const text = t('free.days', { count: dayCount(stretch) });

  return (
    <Tile style={{ ...rows, left: gutter, width: scale.width - gutter }}>
      <Tile
        style={{
          left: 4,
          top: RULE_INSET,
          width: 2,
          height: rows.height - RULE_INSET * 2,
          borderRadius: 1,
          backgroundColor: `${palette.free}80`
        }}
      />
      <InSight place={place} parent={rows} height={rowHeight}>
        <TileText
          label={`${text}, ${dates.range(stretch)}`}
          style={{
            left: 15,
            top: 0,
            fontFamily: FONTS.bold,
            fontSize: scale.barFont * 0.92,
            lineHeight: rowHeight,
            color: palette.free
          }}
        >
          {text}
        </TileText>
      </InSight>
    </Tile>
  );
}
