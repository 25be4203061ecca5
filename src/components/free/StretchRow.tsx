import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { toIso } from '@/utils/days';
import type { Stretch } from '@/utils/stretches';
import { stretchDates, stretchLength } from '@/utils/stretchWording';

import Touchable from '../buttons/Touchable';
import Glyph from '../text/Glyph';
import Typography from '../text/Typography';

type StretchRowProps = {
  stretch: Stretch;
  year: number;

  /** In place of its days, which are the same for every weekend. */
  length?: string;

  /** Says why a later year's match is here. */
  lead?: string;
  isChosen?: boolean;
  onChoose: (stretch: Stretch) => void;
  onAdd: (stretch: Stretch) => void;
};

export const STRETCH_ROW_HEIGHT = 46;

const MAX_SCALE = 1.1;

function StretchRow(props: StretchRowProps): ReactElement {
  const { stretch, year, lead, isChosen, onChoose, onAdd } = props;
  const { palette, dates, t } = useDisplay();

  const firstDay = toIso(stretch.start);
  const text = stretchDates(t, dates, stretch, year);
  const length = props.length ?? stretchLength(t, stretch);

  return (
    <View
      className="flex-row border-t pl-4 pr-2"
      style={{
        height: STRETCH_ROW_HEIGHT,
        borderColor: palette.hairline,
        backgroundColor: isChosen ? palette.accentTint : undefined
      }}
    >
      <Touchable
        testID={`stretch-${firstDay}`}
        aria-label={[lead, text, length].filter(Boolean).join(', ')}
        className="flex-1 flex-row items-center gap-2"
        onPress={() => onChoose(stretch)}
      >
        <View className="flex-1">
          {lead && (
            <Typography
              testID="free-no-match"
              variant="fine"
              color="second"
              maxScale={1}
              numberOfLines={1}
            >
              {lead}
            </Typography>
          )}
          <Typography variant={text.length > 20 ? 'compact' : 'date'} maxScale={MAX_SCALE}>
            {text.toUpperCase()}
          </Typography>
        </View>
        <Typography variant="caption" color="second" maxScale={MAX_SCALE}>
          {length}
        </Typography>
      </Touchable>
      <Touchable
        testID={`add-stretch-${firstDay}`}
        aria-label={t('free.addPlan', { dates: text })}
        className="w-11 items-center justify-center"
        onPress={() => onAdd(stretch)}
      >
        <Glyph name="plus-circle" size={28} color={palette.accent} />
      </Touchable>
    </View>
  );
}

export default memo(StretchRow);
