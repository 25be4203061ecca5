import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sequence } from '@/utils/numbers';

import Tile from '../tiles/Tile';

type RowLinesProps = { rowCount: number; rowHeight: number; width: number; color: string };

/** The hairlines between days. A border on every second row draws two at once. */
function RowLines({ rowCount, rowHeight, width, color }: RowLinesProps): ReactElement[] {
  const line = StyleSheet.hairlineWidth;
  return sequence(1, rowCount / 2).map((pair) => (
    <Tile
      key={pair}
      style={{
        top: (pair * 2 - 1) * rowHeight,
        width,
        height: rowHeight,
        borderColor: color,
        borderTopWidth: line,
        borderBottomWidth: pair * 2 < rowCount ? line : 0
      }}
    />
  ));
}

export default memo(RowLines);
