export const KINDS = [
  'trip',
  'getaway',
  'concert',
  'birthday',
  'anniversary',
  'family',
  'friends'
] as const;
export const THEMES = ['light', 'dark'] as const;
export const APPEARANCES = ['system', ...THEMES] as const;
export const LANGUAGES = ['en', 'es'] as const;
export const VIEWS = ['day', 'quarter', 'year'] as const;
export const EXPORT_FORMATS = ['story', 'post', 'a4', 'letter'] as const;

export const APP_NAME = 'Yearly Planner';

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;
export const MAX_PLAN_DAYS = 366;
export const MAX_TITLE_LENGTH = 60;
export const MAX_PLANS = 20_000;
export const MAX_BACKUP_BYTES = 10 * 1024 * 1024;
export const FREE_PLANS = 5;
export const DAY_MS = 86_400_000;

/** The smallest side of anything that a thumb must hit. */
export const TOUCH_SIZE = 44;
export const HOLD_MS = 300;

/** A finger that travels further than this has swiped, not tapped. */
export const TAP_SLOP = 12;

/** The space between content and the side of the screen. */
export const MARGIN = 16;

/** Sheets and pages stay this narrow on a tablet. */
export const COLUMN_WIDTH = 560;
