import { memo, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { KIND_ICONS } from '@/lib/theme';
import { focusByTestId } from '@/platform/focus';
import type { OccurrenceLookup } from '@/utils/occurrences';
import { overlapNote } from '@/utils/phrases';
import type { ChoiceAction, RangeChoice } from '@/utils/rangeChoice';
import { dayCount } from '@/utils/ranges';

import Touchable from '../buttons/Touchable';
import Glyph from '../text/Glyph';
import Typography from '../text/Typography';
import SummaryDates from './SummaryDates';

type RangeSummaryProps = {
  choice: RangeChoice;
  lookup: OccurrenceLookup;
  width: number;
  onAction: (action: ChoiceAction) => void;
};

// A browser has no call to announce with. On Android a live region would say it a second time.
const LIVE = Platform.OS === 'web' ? 'polite' : undefined;

const NOTE_LINES = 2;
const OPENED_NOTE_LINES = 6;

/** Its height is fixed, so that the calendar never moves between the first tap and the second. */
function RangeSummary({ choice, lookup, width, onAction }: RangeSummaryProps): ReactElement {
  const { palette, dates, textScale, t } = useDisplay();

  const [openedNote, setOpenedNote] = useState<string>();

  const { range, notice, openEnd, drag } = choice;
  const overlapped = range && !notice ? lookup(range) : [];
  const kind = overlapped[0]?.plan.kind;
  const isAllFree = range !== null && !notice && !kind;
  const note =
    range && !notice ? overlapNote(t, range, overlapped) : t(`picker.${notice ?? 'hint'}`);
  const noteScale = Math.min(textScale, 1.1);
  const spoken = range
    ? `${dates.range(range, { weekdays: true })}, ${t('days', { count: dayCount(range) })}. ${note}`
    : note;

  useEffect(() => {
    if (!drag) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, drag]);

  function handleClear(): void {
    focusByTestId('picker-jump');
    onAction({ type: 'clear' });
  }

  return (
    <View aria-live={LIVE} aria-busy={drag !== undefined} className="px-3">
      <View testID="range-summary" className="h-11 flex-row items-center">
        {range ? (
          <SummaryDates
            range={range}
            openEnd={openEnd}
            width={width}
            onOpenEnd={(end) => onAction({ type: 'openEnd', end })}
          />
        ) : (
          <Typography variant="heading">{t('picker.chooseDates')}</Typography>
        )}
      </View>
      <View className="-mt-1.5 flex-row items-center gap-1.5" style={{ minHeight: 40 * noteScale }}>
        {kind && <Glyph name={KIND_ICONS[kind]} size={16} color={palette.kinds[kind].edge} />}
        {isAllFree && <Glyph name="check" size={16} color={palette.free} />}
        <Typography
          testID="range-note"
          variant={isAllFree ? 'control' : 'caption'}
          color={isAllFree ? 'free' : 'second'}
          maxScale={noteScale}
          numberOfLines={openedNote === note ? OPENED_NOTE_LINES : NOTE_LINES}
          className="flex-1"
          onPress={
            overlapped.length > 2
              ? () => setOpenedNote(openedNote === note ? undefined : note)
              : undefined
          }
        >
          {note}
        </Typography>
        {range && (
          <Touchable
            testID="range-clear"
            aria-label={t('picker.clearDates')}
            className="-my-1 h-11 min-w-11 items-end justify-center"
            onPress={handleClear}
          >
            <Typography variant="control" color="accent" maxScale={noteScale}>
              {t('picker.clear')}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export default memo(RangeSummary);
