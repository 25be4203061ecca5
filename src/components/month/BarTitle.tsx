import type { ReactElement } from 'react';

import { FONTS, KIND_ICONS } from '@/lib/theme';
import type { Plan, Rect } from '@/lib/types';
import { iconLetter } from '@/utils/icons';
import type { BarLabel } from '@/utils/month/barLabel';
import { textWidth } from '@/utils/textFit';
import { inDirectionOf } from '@/utils/titles';

import TileLine from '../tiles/TileLine';
import TileText from '../tiles/TileText';

type BarTitleProps = { plan: Plan; label: BarLabel; origin: Rect; color: string };

/** Each line is a text of its own, as iOS shaves letters in lines this close together. */
export default function BarTitle({ plan, label, origin, color }: BarTitleProps): ReactElement {
  const { fontSize, iconCentre, isTurned } = label;

  return (
    <>
      {iconCentre && (
        <TileText
          testID="icon-on-bar"
          style={{
            left: iconCentre.x - origin.left - fontSize / 2,
            top: iconCentre.y - origin.top - fontSize / 2,
            width: Math.ceil(fontSize),
            fontFamily: FONTS.icons,
            fontSize,
            lineHeight: fontSize,
            color
          }}
        >
          {iconLetter(KIND_ICONS[plan.kind])}
        </TileText>
      )}
      {label.lines.map(({ text, start }, index) => (
        <TileLine
          key={index}
          start={{ x: start.x - origin.left, y: start.y - origin.top }}
          length={textWidth(text, fontSize)}
          isTurned={isTurned}
          fontSize={fontSize}
          color={color}
        >
          {inDirectionOf(plan.title, text)}
        </TileLine>
      ))}
    </>
  );
}
