import { type ReactElement, useState } from 'react';

import { PRESSED } from '@/lib/theme';

import TileText, { type TileTextProps } from './TileText';

type TileTextButtonProps = TileTextProps & { tabIndex?: 0 | -1; onFocus?: () => void };

/** A button that is one native view. It dims like any other, in place of iOS's grey box. */
export default function TileTextButton({ style, ...rest }: TileTextButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);

  return (
    <TileText
      role="button"
      suppressHighlighting
      style={isPressed ? [style, PRESSED] : style}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...rest}
    />
  );
}
