import { getCalendars } from 'expo-localization';

import { modulo } from '@/utils/numbers';

// expo-localization counts weekdays from Sunday = 1.
const EXPO_MONDAY = 2;

/** 0 for Monday to 6 for Sunday. */
export function readFirstWeekday(): number {
  return modulo((getCalendars()[0].firstWeekday ?? EXPO_MONDAY) - EXPO_MONDAY, 7);
}
