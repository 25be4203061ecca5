import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { draggedDaysAtom } from '@/atoms/drag';
import { freeRuleAtom } from '@/atoms/freeDays';
import { lookupAtom } from '@/atoms/plans';
import { useDisplay } from '@/hooks/useDisplay';
import { FONTS } from '@/lib/theme';
import type { Size } from '@/lib/types';
import { yearOf } from '@/utils/days';
import { clamp } from '@/utils/numbers';
import { dragNote } from '@/utils/phrases';
import { textWidth } from '@/utils/textFit';

import Tile from '../tiles/Tile';
import TileText from '../tiles/TileText';

const MARGIN = 16;
const PADDING = 8;
const GAP_ABOVE_FINGER = 48;
const GAP_BELOW_FINGER = 72;

/** It may cover the months' names, but not the header. */
const HIGHEST_TOP = -12;

/** The dragged dates and what they overlap: above the finger, or below it near the top. */
export default function DragLabel(area: Size): ReactElement | null {
  const { palette, dates, textScale, t } = useDisplay();

  const dragged = useAtomValue(draggedDaysAtom);
  const takesDays = useAtomValue(freeRuleAtom);
  const lookup = useAtomValue(lookupAtom);

  if (!dragged) return null;
  const { range } = dragged;
  const text = dates.range(range, { weekdays: true, impliedYear: yearOf(range.start) });
  const note = dragNote(t, range, lookup(range), takesDays);

  // Its size is worked out, not laid out, as it changes on almost every frame.
  const noteFont = 14 * textScale;
  const lineHeight = noteFont * 1.4;
  const wanted =
    Math.max(textWidth(text, noteFont * 1.2), textWidth(note, noteFont)) + MARGIN * 2.5;
  const width = Math.min(wanted, area.width - MARGIN * 2);
  const noteLines = Math.min(Math.ceil(wanted / width), 3);
  const height = PADDING * 2 + lineHeight * (1 + noteLines);
  const fingerY = clamp(dragged.fingerY, 0, area.height);
  const above = fingerY - GAP_ABOVE_FINGER - height;
  const top = above < HIGHEST_TOP ? fingerY + GAP_BELOW_FINGER : above;
  const line = {
    left: MARGIN,
    width: width - MARGIN * 2,
    lineHeight,
    textAlign: 'center',
    color: palette.onAccent
  } as const;

  return (
    <Tile
      testID="drag-label"
      style={{
        left: (area.width - width) / 2,
        top,
        width,
        height,
        borderRadius: 14,
        backgroundColor: palette.accent
      }}
    >
      <TileText
        style={{ ...line, top: PADDING, fontFamily: FONTS.heavy, fontSize: noteFont * 1.1 }}
      >
        {text}
      </TileText>
      <TileText
        numberOfLines={noteLines}
        style={{ ...line, top: PADDING + lineHeight, fontFamily: FONTS.bold, fontSize: noteFont }}
      >
        {note}
      </TileText>
    </Tile>
  );
}
