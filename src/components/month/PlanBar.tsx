import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { PlanOccurrence } from '@/lib/types';
import type { Bar } from '@/utils/monthGeometry';

import TileButton from '../tiles/TileButton';
import BarTitle from './BarTitle';
import InSight, { type ListPlace } from './InSight';

type PlanBarProps = {
  bar: Bar;
  testID: string;
  isDimmed: boolean;
  place?: ListPlace;
  onOpen: (occurrence: PlanOccurrence) => void;
};

export default function PlanBar({
  bar,
  testID,
  isDimmed,
  place,
  onOpen
}: PlanBarProps): ReactElement {
  const { palette, dates, t } = useDisplay();

  const { occurrence, rect, label, topRadius, bottomRadius } = bar;
  const { plan } = occurrence;
  const { fill, ink } = palette.kinds[plan.kind];

  return (
    <TileButton
      testID={testID}
      label={`${plan.title}, ${t(`kind.${plan.kind}`)}, ${dates.range(occurrence)}`}
      style={{
        left: rect.left,
        top: rect.top,
        width: rect.width,
        height: rect.height,
        backgroundColor: isDimmed ? `${fill}4D` : fill,
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
        borderBottomLeftRadius: bottomRadius,
        borderBottomRightRadius: bottomRadius
      }}
      onPress={() => onOpen(occurrence)}
    >
      {label && (
        <InSight place={place} parent={rect} height={label.height}>
          <BarTitle
            plan={plan}
            label={label}
            width={rect.width}
            color={isDimmed ? palette.second : ink}
          />
        </InSight>
      )}
    </TileButton>
  );
}
