import { memo, type ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { Day } from '@/lib/types';
import type { RangeEnd } from '@/utils/picker/rangeChoice';

import Touchable from '../buttons/Touchable';
import Typography from '../text/Typography';

type RangeDateProps = {
  end: RangeEnd;
  day: Day;
  text: string;
  variant: 'heading' | 'date' | 'small';

  /** The next tap on a day sets it. */
  isNext: boolean;

  /** It offers an end to a plan of one day. */
  isOffer: boolean;
  onAsk: (end: RangeEnd) => void;
};

/** One of the summary's dates: a button that makes the next tap move it. */
function RangeDate(props: RangeDateProps): ReactElement {
  const { end, day, text, variant, isNext, isOffer, onAsk } = props;
  const { palette, dates, t } = useDisplay();

  return (
    <Touchable
      testID={`range-${end}`}
      repeats
      aria-label={t(`picker.${isNext ? 'next' : 'move'}.${end}`, {
        date: dates.full(day)
      })}
      className="h-11 min-w-11 shrink justify-center"
      onPress={() => onAsk(end)}
    >
      <Typography
        variant={isOffer && variant === 'heading' ? 'date' : variant}
        color={isNext ? 'onAccent' : isOffer ? 'past' : 'accent'}
        maxScale={1}
        className="overflow-hidden rounded-[10px] px-1.5 py-1 text-center"
        style={{ backgroundColor: isNext ? palette.accent : palette.group }}
      >
        {text}
      </Typography>
    </Touchable>
  );
}

export default memo(RangeDate);
