import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Rect } from '@/lib/types';
import type { ScreenScale } from '@/utils/month/screenScales';
import { dayCount } from '@/utils/ranges';
import type { Stretch } from '@/utils/stretches';
import { stretchDates, stretchLength } from '@/utils/stretchWording';
import { textWidth } from '@/utils/textFit';

import Tile from '../tiles/Tile';
import TileLine from '../tiles/TileLine';

type ColumnStretchProps = { stretch: Stretch; box: Rect; scale: ScreenScale };

/**
 * A lit stretch's length, always in words, so that it never looks like a date. In Year it is a pill
 * over whole rows of numbers, and only where the first and the last still show.
 */
export default function ColumnStretch({
  stretch,
  box,
  scale
}: ColumnStretchProps): ReactElement | null {
  const { palette, dates, t } = useDisplay();

  const { rowHeight, view } = scale;
  const fontSize = scale.label.largest * (view === 'year' ? 0.92 : 1);
  const text = stretchLength(t, stretch);
  const length = textWidth(text, fontSize);
  const isTurned = length + fontSize * 0.6 > box.width;
  const rows = isTurned ? Math.ceil((length + fontSize) / rowHeight) : 1;
  const spareRows = Math.round(box.height / rowHeight) - rows;
  if (spareRows < (view === 'year' ? 2 : 0)) return null;

  const top = box.top + Math.floor(spareRows / 2) * rowHeight;
  const centre = { x: box.left + box.width / 2, y: top + (rows * rowHeight) / 2 };
  const pillWidth = isTurned ? Math.min(fontSize * 1.7, box.width) : length + fontSize * 0.6;
  const count = t('free.days', { count: dayCount(stretch) });

  return (
    <>
      {view === 'year' && (
        <Tile
          style={{
            left: centre.x - pillWidth / 2,
            top,
            width: pillWidth,
            height: rows * rowHeight,
            borderRadius: fontSize * 0.5,
            borderWidth: 1,
            borderColor: palette.free,
            backgroundColor: palette.freeTint
          }}
        />
      )}
      <TileLine
        label={`${stretch.isOpen ? text : count}, ${stretchDates(t, dates, stretch)}`}
        start={
          isTurned
            ? { ...centre, y: centre.y - length / 2 }
            : { ...centre, x: centre.x - length / 2 }
        }
        length={length}
        isTurned={isTurned}
        fontSize={fontSize}
        color={palette.onFreeWash}
      >
        {text}
      </TileLine>
    </>
  );
}
