import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { runsOf } from '@/utils/ranges';

import TileSpan from '../tiles/TileSpan';
import TileText from '../tiles/TileText';

type DayColumnProps = {
  testID: string;

  /** One for each row. */
  lines: string[];

  /** Rows that share a tone must be given the very same object. */
  toneOf: (row: number) => TextStyle;
  rowHeight: number;
  style: TextStyle;
};

// Android rounds a line's height up to a pixel, so a rounding error must fall short of one.
const HAIR = 0.001;

/** A column of day numbers or weekday letters, as one text. */
export default function DayColumn(props: DayColumnProps): ReactElement {
  const { testID, lines, toneOf, rowHeight, style } = props;

  const lastRow = lines.length - 1;
  const runs = runsOf({ start: 0, end: lastRow }, toneOf);

  return (
    <TileText
      testID={testID}
      style={{ textAlign: 'center', lineHeight: rowHeight - HAIR, ...runs[0].value, ...style }}
    >
      {runs.map(({ start, end, value }, index) => {
        const text = lines.slice(start, end + 1).join('\n') + (end < lastRow ? '\n' : '');
        return value === runs[0].value ? (
          text
        ) : (
          <TileSpan key={index} style={value}>
            {text}
          </TileSpan>
        );
      })}
    </TileText>
  );
}
