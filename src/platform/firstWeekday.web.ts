type LocaleWithWeek = { getWeekInfo?: () => { firstDay: number } };

// expo-localization gives null in Chromium. Intl counts weekdays from Monday = 1.
export function readFirstWeekday(): number {
  const locale = new Intl.Locale(navigator.language) as LocaleWithWeek;
  return (locale.getWeekInfo?.().firstDay ?? 1) - 1;
}
