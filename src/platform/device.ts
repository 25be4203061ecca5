import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Platform } from 'react-native';

import { LANGUAGES } from '@/lib/constants';
import type { Day, Language } from '@/lib/types';
import { localDay } from '@/utils/days';
import { clamp } from '@/utils/numbers';

import { readFirstWeekday } from './firstWeekday';
import { readTextScale } from './textScale';

export type Device = {
  today: Day;
  language: Language;
  region: string | null;

  /** 0 for Monday to 6 for Sunday. */
  firstWeekday: number;
  paper: 'a4' | 'letter';
  textScale: number;
};

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'VE', 'PH'];
const LARGEST_TEXT_SCALE = 1.5;

/** The calendar day that the device's clock shows at a moment. */
export function dayAt(epochMs: number): Day {
  return localDay(epochMs, getCalendars()[0].timeZone);
}

/** A browser cannot tell, and React Native Web then says yes. */
export async function isScreenReaderOn(): Promise<boolean> {
  return Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();
}

export function readDevice(): Device {
  const locales = getLocales();
  const spoken = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode)
  );
  return {
    today: dayAt(Date.now()),
    language: spoken[0] ?? 'en',
    region: locales[0].regionCode,
    firstWeekday: readFirstWeekday(),
    paper: LETTER_REGIONS.includes(locales[0].regionCode ?? '') ? 'letter' : 'a4',
    textScale: clamp(readTextScale(), 1, LARGEST_TEXT_SCALE)
  };
}
