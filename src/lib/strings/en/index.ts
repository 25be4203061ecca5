import { calendar } from './calendar';
import { dates } from './dates';
import { picker } from './picker';
import { plan } from './plan';
import { purchases } from './purchases';
import { settings } from './settings';
import { share } from './share';

const messages = { ...calendar, ...picker, ...plan, ...settings, ...purchases, ...share };

export const en = { dates, messages };

/** Every language has exactly these keys, so a missing string fails the type check. */
export type Strings = typeof en;
export type MessageKey = keyof typeof messages;
