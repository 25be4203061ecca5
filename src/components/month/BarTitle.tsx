import type { ReactElement } from 'react';

import { FONTS, KIND_ICONS, LINE_HEIGHT_EMS } from '@/lib/theme';
import type { Plan } from '@/lib/types';
import { type BarLabel, ICON_EMS } from '@/utils/barLabel';
import { iconLetter } from '@/utils/icons';

import TileSpan from '../tiles/TileSpan';
import TileText from '../tiles/TileText';
import TurnedText from './TurnedText';

type BarTitleProps = { plan: Plan; label: BarLabel; width: number; color: string };

const ICON_FONT = { fontFamily: FONTS.icons };

export default function BarTitle({ plan, label, width, color }: BarTitleProps): ReactElement {
  const { fontSize, padding, hasIcon, lines, height } = label;
  const icon = iconLetter(KIND_ICONS[plan.kind]);

  if (label.direction === 'across') {
    const lineHeight = fontSize * LINE_HEIGHT_EMS;
    const top = (height - lineHeight * lines) / 2;
    const font = { fontFamily: FONTS.bold, fontSize, lineHeight, color };
    return (
      <TileText
        numberOfLines={lines}
        style={{ left: padding, top, width: width - padding * 2, ...font }}
      >
        {hasIcon && <TileSpan style={ICON_FONT}>{icon}</TileSpan>}
        {hasIcon ? `\u00A0${plan.title}` : plan.title}
      </TileText>
    );
  }

  const top = padding + (hasIcon ? fontSize * ICON_EMS : 0);
  const iconStyle = { ...ICON_FONT, fontSize, lineHeight: fontSize, color };
  return (
    <>
      {hasIcon && (
        <TileText style={{ ...iconStyle, left: 0, top: padding, width, textAlign: 'center' }}>
          {icon}
        </TileText>
      )}
      {label.titleRoom > 0 && (
        <TurnedText
          box={{ left: 0, top, width, height: height - top - padding }}
          fontSize={fontSize}
          color={color}
        >
          {plan.title}
        </TurnedText>
      )}
    </>
  );
}
