import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/lib/theme';

import Glyph from '../text/Glyph';
import Typography from '../text/Typography';
import Touchable, { type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children'> & {
  text: string;
  icon?: IconName;
  colors: { fill: string; ink: string; border?: string; icon?: string };

  /** The smaller types are for a crowded row. Two lines of `small` fit. */
  variant?: 'control' | 'compact' | 'small';
  maxScale?: number;
};

/** A pill that looks slimmer than the 44 points that it takes touches on. */
export default function Chip(props: ChipProps): ReactElement {
  const { text, icon, colors, variant = 'control', maxScale, ...rest } = props;

  return (
    <Touchable className="h-11 justify-center" {...rest}>
      <View
        className="h-9 flex-row items-center justify-center gap-1 rounded-full border"
        style={{
          paddingHorizontal: variant === 'control' ? 10 : 4,
          backgroundColor: colors.fill,
          borderColor: colors.border ?? colors.fill
        }}
      >
        {icon && <Glyph name={icon} size={16} color={colors.icon ?? colors.ink} />}
        <Typography
          variant={variant}
          maxScale={maxScale}
          className="shrink text-center"
          style={{ color: colors.ink }}
        >
          {text}
        </Typography>
      </View>
    </Touchable>
  );
}
