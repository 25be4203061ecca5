import type fontData from './generated/fontData.json';
import type { Kind, Theme } from './types';

export type IconName = keyof typeof fontData.iconCodes;

/** One family for each weight: Android drops a loaded font when it is given a `fontWeight`. */
export const FONTS = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_900Black',
  icons: 'PlannerIcons'
} as const;

/** Nunito's own. With less, iOS stops centring the text and shaves its accents. */
export const LINE_HEIGHT_EMS = 1.365;

export const PRESSED = { opacity: 0.6 };

/** On Android, gesture-handler looks through a view that has no background, however faint. */
export const STOPS_TOUCHES = { backgroundColor: '#00000001' };

export const KIND_ICONS: Record<Kind, IconName> = {
  trip: 'airplane',
  getaway: 'beach',
  concert: 'music',
  birthday: 'cake-variant',
  anniversary: 'heart',
  family: 'home',
  friends: 'account-group'
};

const WHITE = '#FFFFFF';
const BLACK = '#000000';

type KindColors = {
  fill: string;
  ink: string;

  /** Keeps a thin line of a pale colour visible. */
  edge: string;

  /** Lies behind the days of a plan that leaves them free. */
  wash: string;
};

function kindColors(fill: string, ink = BLACK, edge = fill): KindColors {
  return { fill, ink, edge, wash: `${fill}26` };
}

const lightColors = {
  page: '#E5E5EA',
  sheet: '#E5E5EA',
  paper: WHITE,
  group: WHITE,
  weekend: '#F2F2F7',

  /** Turns `group` into `weekend`, and `text` into `second`. */
  weekendVeil: '#D9D9E857',
  hairline: '#D1D1D6',
  track: '#D1D1D6',
  thumb: WHITE,
  text: BLACK,
  second: '#48484A',
  past: '#6E6E73',
  accent: '#0066D6',
  accentTint: '#D6E6F9',
  accentWash: '#0066D633',
  onAccent: WHITE,
  free: '#1B7535',
  freeTint: '#D5F3DD',
  freeVeil: '#1B75350C',

  danger: '#C01C28',
  scrim: '#00000066'
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string> & { kinds: Record<Kind, KindColors> };

export const PALETTES: Record<Theme, Palette> = {
  light: {
    ...lightColors,
    kinds: {
      trip: kindColors('#5856D6', WHITE),
      getaway: kindColors('#32ADE6', BLACK, '#1585BA'),
      concert: kindColors('#9A3FCB', WHITE),
      birthday: kindColors('#FF9500', BLACK, '#C77200'),
      anniversary: kindColors('#D92D3A', WHITE),
      family: kindColors('#8A6A44', WHITE),
      friends: kindColors('#FFCC00', BLACK, '#A88600')
    }
  },
  dark: {
    page: BLACK,
    sheet: '#0E0E10',
    paper: BLACK,
    group: '#1C1C1E',
    weekend: '#2C2C2E',
    weekendVeil: '#5050524F',
    hairline: '#38383A',
    track: '#1C1C1E',
    thumb: '#48484A',
    text: WHITE,
    second: '#C7C7CC',
    past: '#98989F',
    accent: '#409CFF',
    accentTint: '#1F3A59',
    accentWash: '#409CFF44',
    onAccent: BLACK,
    free: '#30D158',
    freeTint: '#12391E',
    freeVeil: '#30D1581A',

    danger: '#FF6961',
    scrim: '#000000AA',
    kinds: {
      trip: kindColors('#8E8CFF'),
      getaway: kindColors('#64D2FF'),
      concert: kindColors('#D58BFA'),
      birthday: kindColors('#FF9F0A'),
      anniversary: kindColors('#FF6961'),
      family: kindColors('#C4A47C'),
      friends: kindColors('#FFD60A')
    }
  }
};
