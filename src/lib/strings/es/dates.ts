import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  months:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
      ' '
    ),

  // «mar» could be March or Tuesday, so both are written out.
  monthsInDates: 'ene feb marzo abr may jun jul ago sep oct nov dic'.split(' '),
  weekdays: 'lunes martes miércoles jueves viernes sábado domingo'.split(' '),
  shortWeekdays: 'lun martes mié jue vie sáb dom'.split(' '),
  weekdayLetters: 'L M X J V S D'.split(' '),
  fullDate: '%{weekday}, %{day} de %{month} de %{year}'
};
