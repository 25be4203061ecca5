import type { ReactElement } from 'react';

import { FONTS, LINE_HEIGHT_EMS } from '@/lib/theme';
import type { Point } from '@/lib/types';

import TileText from './TileText';

type TileLineProps = {
  /** Where the line begins, at half its height. */
  start: Point;
  length: number;
  isTurned: boolean;
  fontSize: number;
  color: string;
  label?: string;
  children: string;
};

// A phone's letters can be a little wider than they were measured.
const SPARE_EMS = 0.6;

/** One line of bold text that has been fitted already, across or turned to run down. */
export default function TileLine(props: TileLineProps): ReactElement {
  const { start, length, isTurned, fontSize, color, ...rest } = props;

  const width = length + fontSize * SPARE_EMS;
  const lineHeight = fontSize * LINE_HEIGHT_EMS;

  // It is laid out across, and turned about its centre.
  return (
    <TileText
      numberOfLines={1}
      style={{
        left: start.x - (isTurned ? width / 2 : 0),
        top: start.y + (isTurned ? width / 2 : 0) - lineHeight / 2,
        width,
        maxWidth: width,
        lineHeight,
        textAlign: 'left',
        transform: isTurned ? 'rotate(90deg)' : [],
        fontFamily: FONTS.bold,
        fontSize,
        color
      }}
      {...rest}
    />
  );
}
