import { z } from 'zod/mini';

import {
  APPEARANCES,
  EXPORT_FORMATS,
  FIRST_YEAR,
  LANGUAGES,
  LAST_YEAR,
  THEMES,
  VIEWS
} from '@/lib/constants';
import type { Settings } from '@/lib/types';
import { appStore } from '@/platform/keyValue';

import { storedRecord } from './records';

// Each setting falls back alone, so one bad value keeps the others.
const settingsSchema = z.object({
  appearance: z.catch(z.enum(APPEARANCES), 'system'),
  language: z.catch(z.enum(['system', ...LANGUAGES]), 'system'),
  lastView: z.catch(z.enum(VIEWS), 'day'),
  lastYear: z.catch(z.int().check(z.gte(FIRST_YEAR), z.lte(LAST_YEAR)), FIRST_YEAR),
  exportTheme: z.catch(z.enum(THEMES), 'light'),
  exportFormat: z.catch(z.enum(EXPORT_FORMATS), 'story'),
  yearlyPlansLeaveDayFree: z.catch(z.boolean(), false)
});

const record = storedRecord<Settings>(appStore, 'settings', settingsSchema);

export function loadSettings(): Settings {
  return record.load() ?? settingsSchema.parse({});
}

/** Returns whether the change was written. */
export function saveSettings(change: Partial<Settings>): boolean {
  return record.save({ ...loadSettings(), ...change });
}
