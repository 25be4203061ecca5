import type { ReactElement } from 'react';

import { useDisplay } from '@/hooks/useDisplay';

import Typography from '../text/Typography';
import Touchable from './Touchable';

type WideButtonProps = {
  text: string;
  testID: string;
  look?: 'primary' | 'plain' | 'danger';
  onPress: () => void;
};

const TEXT_COLORS = { primary: 'onAccent', plain: 'accent', danger: 'danger' } as const;

export default function WideButton({
  text,
  look = 'plain',
  ...rest
}: WideButtonProps): ReactElement {
  const { palette } = useDisplay();

  return (
    <Touchable
      className="min-h-12 grow items-center justify-center rounded-full px-4 py-2"
      style={{ backgroundColor: look === 'primary' ? palette.accent : palette.group }}
      {...rest}
    >
      <Typography variant="strong" color={TEXT_COLORS[look]} className="text-center">
        {text}
      </Typography>
    </Touchable>
  );
}
