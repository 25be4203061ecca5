import { PixelRatio } from 'react-native';

/** How much larger than usual the owner wants text. */
export function readTextScale(): number {
  return PixelRatio.getFontScale();
}
