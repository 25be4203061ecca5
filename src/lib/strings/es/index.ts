import type { Strings } from '../en';
import { calendar } from './calendar';
import { dates } from './dates';
import { picker } from './picker';
import { plan } from './plan';
import { purchases } from './purchases';
import { settings } from './settings';
import { share } from './share';

export const es: Strings = {
  dates,
  messages: { ...calendar, ...picker, ...plan, ...settings, ...purchases, ...share }
};
