import { FIRST_YEAR, LAST_YEAR } from '@/lib/constants';

// A backup may have been mended by hand. It is read as meant wherever it can mean only one thing.

const YEAR_FIRST = /^(\d{4})(?:[-–/. ]+(\d\d?)[-–/. ]+(\d\d?)\.?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^\d\d?[-–/. ]+\d\d?[-–/. ]+(?:\d\d|\d{4})$/;

export type DateFault = 'dateYearLast' | 'dateSpelling' | 'dateOutOfRange' | 'dateImpossible';

function tidyDate(value: unknown): unknown {
  const parts = typeof value === 'string' && YEAR_FIRST.exec(value.trim());
  if (!parts) return value;
  const [year, month, day] = parts.slice(1).filter(Boolean);
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Gives a plan's kind and dates the spelling that the app writes. */
export function tidyPlan(item: unknown): unknown {
  if (typeof item !== 'object' || item === null) return item;
  const { kind, startDate, endDate } = item as Record<string, unknown>;
  return {
    ...item,
    kind: typeof kind === 'string' ? kind.trim().toLowerCase() : kind,
    startDate: tidyDate(startDate),
    endDate: tidyDate(endDate)
  };
}

/** What is wrong with a date that has been refused. */
export function dateFault(date: string): DateFault {
  if (YEAR_LAST.test(date.trim())) return 'dateYearLast';
  if (!YEAR_FIRST.test(date)) return 'dateSpelling';
  const year = Number(date.slice(0, 4));
  return year < FIRST_YEAR || year > LAST_YEAR ? 'dateOutOfRange' : 'dateImpossible';
}
