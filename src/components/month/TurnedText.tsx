import type { ReactElement } from 'react';

import { FONTS } from '@/lib/theme';
import type { Rect } from '@/lib/types';

import TileText from '../tiles/TileText';

type TurnedTextProps = {
  box: Rect;
  fontSize: number;
  color: string;
  label?: string;
  children: string;
};

/** One line of text that runs down a tall box. */
export default function TurnedText({
  box,
  fontSize,
  color,
  ...rest
}: TurnedTextProps): ReactElement {
  // It is laid out across, and turned about the centre that it shares with the box.
  const lineHeight = Math.max(box.width, fontSize * 1.4);
  return (
    <TileText
      numberOfLines={1}
      style={{
        left: box.left + (box.width - box.height) / 2,
        top: box.top + (box.height - lineHeight) / 2,
        width: box.height,
        lineHeight,
        transform: 'rotate(90deg)',
        fontFamily: FONTS.bold,
        fontSize,
        color
      }}
      {...rest}
    />
  );
}
