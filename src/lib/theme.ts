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

  /** A bar while free days are lit. It is opaque, as the parts of a widened bar overlap. */
  dim: string;
};

const DIM_SHARE = 0.36;

function kindsOn(ground: string): (fill: string, ink?: string, edge?: string) => KindColors {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  return (fill, ink = BLACK, edge = fill) => {
    const dim = [1, 3, 5]
      .map((at) => channel(fill, at) * DIM_SHARE + channel(ground, at) * (1 - DIM_SHARE))
      .map((value) => Math.round(value).toString(16).padStart(2, '0'));
    return { fill, ink, edge, wash: `${fill}26`, dim: `#${dim.join('')}` };
  };
}

const DARK_GROUP = '#1C1C1E';
const lightKind = kindsOn(WHITE);
const darkKind = kindsOn(DARK_GROUP);

const lightColors = {
  page: '#E5E5EA',
  sheet: '#E5E5EA',
  paper: WHITE,
  group: WHITE,
  weekend: '#F2F2F7',

  /** Crosses all of Year, over the page and the months alike. */
  weekendBand: '#50507819',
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

  /** Lights free days, and lets a weekend or a season show through. */
  freeWash: '#22C55E45',
  onFreeWash: '#0E4A20',

  danger: '#C01C28',
  scrim: '#00000066'
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string> & { kinds: Record<Kind, KindColors> };

export const PALETTES: Record<Theme, Palette> = {
  light: {
    ...lightColors,
    kinds: {
      trip: lightKind('#5856D6', WHITE),
      getaway: lightKind('#32ADE6', BLACK, '#1585BA'),
      concert: lightKind('#9A3FCB', WHITE),
      birthday: lightKind('#FF9500', BLACK, '#C77200'),
      anniversary: lightKind('#D92D3A', WHITE),
      family: lightKind('#8A6A44', WHITE),
      friends: lightKind('#FFCC00', BLACK, '#A88600')
    }
  },
  dark: {
    page: BLACK,
    sheet: '#0E0E10',
    paper: BLACK,
    group: DARK_GROUP,
    weekend: '#2C2C2E',
    weekendBand: '#FFFFFF14',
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
    freeWash: '#1FA84540',
    onFreeWash: '#9BF5B5',

    danger: '#FF6961',
    scrim: '#000000AA',
    kinds: {
      trip: darkKind('#8E8CFF'),
      getaway: darkKind('#64D2FF'),
      concert: darkKind('#D58BFA'),
      birthday: darkKind('#FF9F0A'),
      anniversary: darkKind('#FF6961'),
      family: darkKind('#C4A47C'),
      friends: darkKind('#FFD60A')
    }
  }
};
