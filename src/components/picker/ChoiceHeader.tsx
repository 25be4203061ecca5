import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';

import type { ChoiceAtom } from '@/hooks/picker/useRangeChoice';
import { useDisplay } from '@/hooks/useDisplay';
import type { DayRange } from '@/lib/types';
import { firstYearOf } from '@/utils/draft';
import type { OccurrenceLookup } from '@/utils/occurrences';
import type { QuickChoice } from '@/utils/picker/nextFree';
import { endSetByTap, type RangeEnd, type TapHabit } from '@/utils/picker/rangeChoice';

import QuickChoices from './QuickChoices';
import RangeNote from './RangeNote';
import RangeSummary from './RangeSummary';

type ChoiceHeaderProps = {
  choiceAtom: ChoiceAtom;
  habit: TapHabit;
  lookup: OccurrenceLookup;
  since: string | null;
  fault?: string;
  isNarrow: boolean;

  /** The summary stands alone, as the month panel needs the room. */
  isBrief: boolean;
  onAsk: (end: RangeEnd) => void;
  onSet: (range: DayRange | null) => void;
  onChoose: (kind: QuickChoice) => void;
};

/** What stands above the calendar: the chosen dates, what they overlap, and the quick choices. */
function ChoiceHeader(props: ChoiceHeaderProps): ReactElement {
  const { habit, lookup, since, fault, isNarrow, isBrief, onAsk, onSet, onChoose } = props;
  const { today } = useDisplay();

  const { choice, saved } = useAtomValue(props.choiceAtom);

  const { range, other } = choice;

  return (
    <>
      <RangeSummary
        range={range}
        nextEnd={endSetByTap(choice, habit)}
        isNarrow={isNarrow}
        onAsk={onAsk}
      />
      {!isBrief && (
        <>
          <RangeNote
            choice={choice}
            lookup={lookup}
            firstYear={habit === 'yearly' ? firstYearOf({ since, range }, today) : undefined}
            fault={fault}
            saved={saved}
            onSet={onSet}
          />
          <QuickChoices other={other} isNarrow={isNarrow} onSet={onSet} onChoose={onChoose} />
        </>
      )}
    </>
  );
}

export default memo(ChoiceHeader);
