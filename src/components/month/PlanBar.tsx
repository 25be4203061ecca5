import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import type { PlanOccurrence } from '@/lib/types';
import type { Bar, BarBox } from '@/utils/month/monthScale';
import { isSeason } from '@/utils/occurrences';
import { drawableTitle } from '@/utils/titles';

import Tile from '../tiles/Tile';
import TileButton from '../tiles/TileButton';
import BarTitle from './BarTitle';
import InSight from './InSight';

type PlanBarProps = {
  bar: Bar;
  testID: string;
  isDimmed: boolean;
  listTop?: number;
  onOpen: (occurrence: PlanOccurrence) => void;
};

function shapeOf(box: BarBox, backgroundColor: string, left = 0, top = 0): ViewStyle {
  return {
    left: box.left - left,
    top: box.top - top,
    width: box.width,
    height: box.height,
    backgroundColor,
    borderTopLeftRadius: box.topRadius,
    borderTopRightRadius: box.topRadius,
    borderBottomLeftRadius: box.bottomRadius,
    borderBottomRightRadius: box.bottomRadius
  };
}

/** A plan's lane with its wings and title, or a season's stripe with its title beside it. */
export default function PlanBar(props: PlanBarProps): ReactElement {
  const { bar, testID, isDimmed, listTop, onOpen } = props;
  const { palette, dates, t } = useDisplay();

  const { occurrence, rect, wings, label } = bar;
  const { plan } = occurrence;
  const isStripe = isSeason(occurrence);
  const { fill, ink, edge, dim } = palette.kinds[plan.kind];
  const [ground, text] = isStripe
    ? [edge, palette.second]
    : isDimmed
      ? [dim, palette.text]
      : [fill, ink];
  const said = [drawableTitle(plan.title), t(`kind.${plan.kind}`), dates.range(occurrence)];
  if (isStripe) said.push(t('plan.leavesFree'));

  // A season's title across its free days stays there, as it would else slide under bars.
  const follows = !isStripe || label?.isTurned;

  return (
    <TileButton
      testID={testID}
      label={said.join(', ')}
      style={shapeOf(rect, ground)}
      onPress={() => onOpen(occurrence)}
    >
      {wings.map((wing, index) => (
        <Tile key={index} style={shapeOf(wing, ground, rect.left, rect.top)} />
      ))}
      {label && (
        <InSight
          listTop={follows ? listTop : undefined}
          parent={rect}
          height={label.box.top - rect.top + label.box.height}
        >
          <BarTitle plan={plan} label={label} origin={rect} color={text} />
        </InSight>
      )}
    </TileButton>
  );
}
