import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';
import type { IconName } from '@/lib/theme';

import Glyph from '../text/Glyph';
import Touchable, { type TouchableProps } from './Touchable';

type RoundButtonProps = Pick<TouchableProps, 'ref' | 'disabled' | 'repeats' | 'onPress'> & {
  icon: IconName;
  label: string;
  testID: string;
  look?: 'raised' | 'primary' | 'bare' | 'danger';
};

export default function RoundButton(props: RoundButtonProps): ReactElement {
  const { icon, label, look = 'raised', ...rest } = props;
  const { palette } = useDisplay();

  const [backgroundColor, color] = {
    raised: [palette.group, palette.text],
    primary: [palette.accent, palette.onAccent],
    danger: [palette.group, palette.danger],
    bare: ['transparent', props.disabled ? palette.hairline : palette.second]
  }[look];

  return (
    <Touchable
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor }}
      {...rest}
    >
      <Glyph name={icon} size={look === 'bare' ? 28 : 24} color={color} />
    </Touchable>
  );
}
