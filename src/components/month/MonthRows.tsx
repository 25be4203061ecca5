import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange } from '@/lib/types';
import { weekendsWithin } from '@/utils/days';
import { type Bar, rowsRect } from '@/utils/month/monthScale';
import type { ScreenScale } from '@/utils/month/screenScales';
import { tintsOf } from '@/utils/month/seasons';
import { dayCount } from '@/utils/ranges';

import Tile from '../tiles/Tile';
import RowLines from './RowLines';

type MonthRowsProps = { days: DayRange; scale: ScreenScale; stripes: Bar[]; lit: DayRange[] };

/** What lies under a month's numbers and bars. Year has its weekends as bands, and no hairlines. */
export default function MonthRows({ days, scale, stripes, lit }: MonthRowsProps): ReactElement {
  const { palette } = useDisplay();

  const isRuled = scale.view !== 'year';

  function shade(range: DayRange, key: number, color: string, testID?: string): ReactElement {
    const style = { ...rowsRect(range, days.start, scale), backgroundColor: color };
    return <Tile key={key} testID={testID} style={style} />;
  }

  return (
    <>
      {isRuled && weekendsWithin(days).map((range, key) => shade(range, key, palette.weekend))}
      {tintsOf(stripes, days).map((tint, key) =>
        shade(tint, key, palette.kinds[tint.kind].wash, 'season-tint')
      )}
      {lit.map((range, key) => shade(range, key, palette.freeWash, 'lit-days'))}
      {isRuled && (
        <RowLines
          rowCount={dayCount(days)}
          rowHeight={scale.rowHeight}
          width={scale.width}
          color={`${palette.hairline}99`}
        />
      )}
    </>
  );
}
