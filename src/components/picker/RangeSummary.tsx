import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange } from '@/lib/types';
import { yearOf } from '@/utils/days';
import type { RangeEnd } from '@/utils/picker/rangeChoice';
import { dayCount } from '@/utils/ranges';

import Typography from '../text/Typography';
import RangeDate from './RangeDate';

type RangeSummaryProps = {
  range: DayRange | null;

  /** The date that the next tap on a day sets. */
  nextEnd: RangeEnd;
  isNarrow: boolean;
  onAsk: (end: RangeEnd) => void;
};

/** Dates with more letters than these, as with a year, take a smaller type. */
const MOST_LETTERS = { heading: 21, date: 27 };

/** The two dates and the day count. */
export default function RangeSummary(props: RangeSummaryProps): ReactElement {
  const { range, nextEnd, isNarrow, onAsk } = props;
  const { dates, today, t } = useDisplay();

  if (!range) {
    return (
      <View testID="range-summary" className="h-11 justify-center px-3">
        <Typography variant="heading">{t('picker.chooseDates')}</Typography>
      </View>
    );
  }

  const isOneDay = range.start === range.end;
  const style = { weekdays: true, impliedYear: yearOf(today) };
  const texts = isOneDay
    ? { start: dates.day(range.start, style), end: t('picker.addEnd') }
    : dates.ends(range, style);
  const letters = (texts.start.length + texts.end.length) * (isNarrow ? 1.25 : 1);
  const variant =
    letters <= MOST_LETTERS.heading ? 'heading' : letters <= MOST_LETTERS.date ? 'date' : 'small';

  const dateButton = (end: RangeEnd): ReactElement => (
    <RangeDate
      end={end}
      day={range[end]}
      text={texts[end]}
      variant={variant}
      isNext={end === nextEnd}
      isOffer={isOneDay && end === 'end'}
      onAsk={onAsk}
    />
  );

  return (
    <View testID="range-summary" className="h-11 flex-row items-center pl-1.5 pr-3">
      {dateButton('start')}
      <Typography aria-hidden variant={variant} color="accent" maxScale={1} className="px-0.5">
        {isOneDay ? ' ' : '–'}
      </Typography>
      {dateButton('end')}
      <Typography variant="control" maxScale={1} className="ml-auto shrink-0 pl-1">
        {t('days', { count: dayCount(range) })}
      </Typography>
    </View>
  );
}
