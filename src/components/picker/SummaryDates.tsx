import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange } from '@/lib/types';
import { yearOf } from '@/utils/days';
import type { RangeEnd } from '@/utils/rangeChoice';
import { dayCount } from '@/utils/ranges';
import { textWidth } from '@/utils/textFit';

import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

type SummaryDatesProps = {
  range: DayRange;
  openEnd?: RangeEnd;
  width: number;
  onOpenEnd: (end: RangeEnd) => void;
};

// What the paddings take of the line, and the size of its heavy type in bold's widths.
const SPACING = 56;
const TYPE_SIZE = 18.5;

/** The two dates, each a button that makes the next tap move it, and the day count. */
export default function SummaryDates({
  range,
  openEnd,
  width,
  onOpenEnd
}: SummaryDatesProps): ReactElement {
  const { palette, dates, today, t } = useDisplay();

  const isOneDay = range.start === range.end;
  const ends = dates.ends(range, { weekdays: true, impliedYear: yearOf(today) });
  const texts = isOneDay ? { start: ends.end, end: t('picker.addEnd') } : ends;
  const length = t('days', { count: dayCount(range) });
  const maxScale = (width - SPACING) / textWidth(`${texts.start}–${texts.end}${length}`, TYPE_SIZE);

  function dateButton(end: RangeEnd): ReactElement {
    return (
      <Touchable
        testID={`range-${end}`}
        aria-label={t(`picker.move.${end}`, { date: dates.full(range[end]) })}
        className="h-11 min-w-11 justify-center"
        onPress={() => onOpenEnd(end)}
      >
        <Typography
          variant={isOneDay && end === 'end' ? 'control' : 'heading'}
          color={isOneDay && end === 'end' ? 'past' : 'accent'}
          maxScale={maxScale}
          className="mx-1 border-b-2 text-center"
          style={{ borderColor: openEnd === end ? palette.accent : 'transparent' }}
        >
          {texts[end]}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View className="-ml-1 flex-1 flex-row items-center">
      {dateButton('start')}
      <Typography aria-hidden variant="heading" color="accent" maxScale={maxScale}>
        {isOneDay ? ' ' : '–'}
      </Typography>
      {dateButton('end')}
      <Typography variant="strong" maxScale={maxScale} className="ml-auto">
        {length}
      </Typography>
    </View>
  );
}
