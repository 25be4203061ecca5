import './tiles.css';

import type { CSSProperties, MouseEventHandler, ReactElement } from 'react';

import type { TileProps, TileSpanProps, TileTextProps } from './tileProps';

// On a phone View and Text map straight to native views. React Native Web's emulation of them
// costs several times a plain element, so here a tile is the plain element.

// For text that is never cut, cut after one line, and cut after several.
const TEXT_CLASSES = ['tile', 'tile tile-line', 'tile tile-lines'];

function asClick(onPress: () => void): MouseEventHandler {
  return (event) => {
    event.stopPropagation();
    onPress();
  };
}

export function Tile({ style, testID, label, onPress, children }: TileProps): ReactElement {
  const Element = onPress ? 'button' : 'div';
  return (
    <Element
      className="tile"
      data-testid={testID}
      aria-label={label}
      style={style as CSSProperties}
      onClick={onPress && asClick(onPress)}
    >
      {children}
    </Element>
  );
}

export function TileText(props: TileTextProps): ReactElement {
  const { style, testID, label, lines = 0, isSelected, skipsTab, blocksScroll, onPress } = props;
  const Element = onPress ? 'button' : 'div';
  const css = { ...style, lineHeight: `${style.lineHeight}px` } as CSSProperties;
  if (lines > 1) css.WebkitLineClamp = lines;
  if (blocksScroll) css.touchAction = 'none';
  return (
    <Element
      className={TEXT_CLASSES[Math.min(lines, 2)]}
      data-testid={testID}
      role={label && !onPress ? 'note' : undefined}
      aria-label={label}
      aria-hidden={label ? undefined : true}
      aria-pressed={isSelected}
      tabIndex={skipsTab ? -1 : undefined}
      style={css}
      onClick={onPress && asClick(onPress)}
    >
      {props.children}
    </Element>
  );
}

export function TileSpan({ style, children }: TileSpanProps): ReactElement {
  return <span style={style as CSSProperties}>{children}</span>;
}
