import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { freeFilterAtom, stretchLookupAtom } from '@/atoms/freeDays';
import { yearAtom } from '@/atoms/position';

import FreeSummary from './FreeSummary';
import StretchRows from './StretchRows';

type StretchListProps = { height: number; isRaised: boolean };

export default function StretchList({ height, isRaised }: StretchListProps): ReactElement {
  const year = useAtomValue(yearAtom);
  const filter = useAtomValue(freeFilterAtom);
  const stretchesIn = useAtomValue(stretchLookupAtom);

  const summary = <FreeSummary count={stretchesIn(year, filter).length} />;

  // The key opens each new list at the month in view. The summary follows the rows while the sheet
  // is low, so that it can be reached without dragging anything.
  return (
    <View style={{ height }}>
      <StretchRows key={`${year}-${filter}`} year={year} filter={filter} stretchesIn={stretchesIn}>
        {!isRaised && summary}
      </StretchRows>
      {isRaised && summary}
    </View>
  );
}
