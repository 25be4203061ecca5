import { createContext, useContext } from 'react';

import type { Palette } from '@/lib/theme';
import type { Day, Theme } from '@/lib/types';
import type { DateWording } from '@/utils/dateWording';
import type { Translate } from '@/utils/translator';

/** What nearly every component needs in order to draw. */
export type Display = {
  theme: Theme;
  palette: Palette;
  textScale: number;
  reducesMotion: boolean;
  today: Day;
  firstWeekday: number;
  t: Translate;
  dates: DateWording;
};

// A context, as an atom subscription in each text and icon would slow every screen's mounting.
export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) throw new Error('useDisplay needs a DisplayProvider above it');
  return display;
}
