/** Hermes cannot be trusted for month names or range formats, so they stand here. */
export const dates = {
  months:
    'January February March April May June July August September October November December'.split(
      ' '
    ),
  monthsInDates: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  weekdays: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
  shortWeekdays: 'Mon Tue Wed Thu Fri Sat Sun'.split(' '),
  weekdayLetters: 'M T W T F S S'.split(' '),
  fullDate: '%{weekday} %{day} %{month} %{year}'
};
