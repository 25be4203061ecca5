import { z } from 'zod';

import { MAX_BACKUP_BYTES, MAX_PLANS } from '@/lib/constants';
import type { Plan } from '@/lib/types';

import { checkPlans, type ListFault } from './planList';

export type BackupFault =
  ListFault | { cause: 'tooLarge' | 'notJson' | 'format' | 'newerVersion' | 'body' };
export type BackupReading = { plans: Plan[] } | { fault: BackupFault };

const FORMAT = 'yearplans-backup';
const VERSION = 1;
const MOST_BYTES_PER_CHARACTER = 3;

// Checked one after another, so that the first to fail names the cause.
const formatSchema = z.object({ format: z.literal(FORMAT) });
const newerSchema = z.object({ version: z.int().gt(VERSION) });
const bodySchema = z.object({
  version: z.literal(VERSION),
  plans: z.custom<unknown[]>(Array.isArray)
});

export function writeBackup(plans: Plan[], now: number): string {
  const exportedAt = new Date(now).toISOString();
  return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, plans });
}

/** Whether a backup of these plans could be imported again. The app stores no list that fails. */
export function fitsInBackup(plans: Plan[]): boolean {
  if (plans.length > MAX_PLANS) return false;
  const text = writeBackup(plans, 0);
  if (text.length * MOST_BYTES_PER_CHARACTER <= MAX_BACKUP_BYTES) return true;
  return new TextEncoder().encode(text).length <= MAX_BACKUP_BYTES;
}

export function readBackup(bytes: Uint8Array): BackupReading {
  let content: unknown;
  try {
    // The decoder drops a byte-order mark, and refuses other encodings rather than spoil titles.
    content = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return { fault: { cause: 'notJson' } };
  }

  if (!formatSchema.safeParse(content).success) return { fault: { cause: 'format' } };
  if (newerSchema.safeParse(content).success) return { fault: { cause: 'newerVersion' } };
  const body = bodySchema.safeParse(content).data;
  return body ? checkPlans(body.plans) : { fault: { cause: 'body' } };
}
