import { z } from 'zod';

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
  appearance: z.enum(APPEARANCES).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  lastView: z.enum(VIEWS).catch('day'),
  lastYear: z.int().min(FIRST_YEAR).max(LAST_YEAR).catch(FIRST_YEAR),
  exportTheme: z.enum(THEMES).catch('light'),
  exportFormat: z.enum(EXPORT_FORMATS).catch('story'),
  yearlyPlansLeaveDayFree: z.boolean().catch(false)
});

const record = storedRecord<Settings>(appStore, 'settings', settingsSchema);

export function loadSettings(): Settings {
  return record.load() ?? settingsSchema.parse({});
}

/** Returns whether the change was written. */
export function saveSettings(change: Partial<Settings>): boolean {
  return record.save({ ...loadSettings(), ...change });
}
