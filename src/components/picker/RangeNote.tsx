import { type ReactElement, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { useRangeNote } from '@/hooks/picker/useRangeNote';
import { useDisplay } from '@/hooks/useDisplay';
import { KIND_ICONS } from '@/lib/theme';
import type { DayRange } from '@/lib/types';
import type { OccurrenceLookup } from '@/utils/occurrences';
import type { RangeChoice } from '@/utils/picker/rangeChoice';

import RoundButton from '../buttons/RoundButton';
import Touchable from '../buttons/Touchable';
import FaultText from '../plan/FaultText';
import Glyph from '../text/Glyph';
import Typography from '../text/Typography';
import ClearDates from './ClearDates';

type RangeNoteProps = {
  choice: RangeChoice;
  lookup: OccurrenceLookup;
  firstYear?: number;
  fault?: string;

  /** The stored dates, while the choice differs from them. */
  saved: DayRange | null;
  onSet: (range: DayRange | null) => void;
};

// A browser has no call to announce with. On Android a live region would say it a second time.
const LIVE = Platform.OS === 'web' ? 'polite' : undefined;

/** Its height is fixed, so that no day moves between two taps. A tap opens it over what follows. */
export default function RangeNote(props: RangeNoteProps): ReactElement {
  const { choice, lookup, firstYear, fault, saved, onSet } = props;
  const { palette, dates, t } = useDisplay();
  const { text, about } = useRangeNote(choice, lookup, firstYear);

  const [openedFor, setOpenedFor] = useState<RangeChoice>();

  const isOpen = openedFor === choice;
  const note = (
    <Touchable
      className="min-h-11 grow flex-row items-center gap-1.5"
      aria-expanded={isOpen}
      onPress={() => setOpenedFor(isOpen ? undefined : choice)}
    >
      {about === 'free' && <Glyph name="check" size={16} color={palette.free} />}
      {about && about !== 'free' && (
        <Glyph name={KIND_ICONS[about]} size={16} color={palette.kinds[about].edge} />
      )}
      <Typography
        testID="range-note"
        variant={about === 'free' ? 'control' : 'caption'}
        color={about === 'free' ? 'free' : 'second'}
        maxScale={1}
        numberOfLines={isOpen ? undefined : 2}
        className="flex-1"
      >
        {text}
      </Typography>
    </Touchable>
  );

  return (
    <View className="-my-1 h-11 flex-row items-center pl-3 pr-1.5" style={{ zIndex: 1 }}>
      <View aria-live={LIVE} aria-busy={choice.drag !== undefined} className="flex-1">
        {fault ? <FaultText>{fault}</FaultText> : !isOpen && note}
      </View>
      {saved && (
        <RoundButton
          testID="range-restore"
          icon="restore"
          look="bare"
          label={t('picker.restore', { dates: dates.range(saved) })}
          onPress={() => onSet(saved)}
        />
      )}
      {choice.range && <ClearDates onSet={onSet} />}
      {isOpen && (
        <View
          className="absolute inset-x-1.5 top-0 rounded-group border px-1.5 py-1"
          style={{ backgroundColor: palette.group, borderColor: palette.past }}
        >
          <ScrollView style={{ maxHeight: 200 }}>{note}</ScrollView>
        </View>
      )}
    </View>
  );
}
