import { z } from 'zod/mini';

import { MAX_BACKUP_BYTES, MAX_PLANS } from '@/lib/constants';
import type { Plan } from '@/lib/types';

import { type DateFault, dateFault, tidyPlan } from './handEdits';
import { type JsonFault, jsonFault } from './jsonFault';
import { checkPlans, type ListFault, type WrongPlan } from './planList';

type FileCause =
  | 'tooLarge'
  | 'tooManyPlans'
  | 'empty'
  | 'utf16'
  | 'encoding'
  | 'format'
  | 'newerVersion'
  | 'version'
  | 'noList';
type PlanCause = Exclude<WrongPlan['cause'], 'date'> | DateFault | 'kind';

export type BackupFault =
  { cause: FileCause } | JsonFault | (Omit<WrongPlan, 'cause'> & { cause: PlanCause });
export type BackupReading = { plans: Plan[] } | { fault: BackupFault };

const FORMAT = 'yearplans-backup';
const VERSION = 1;
const MOST_BYTES_PER_CHARACTER = 3;

// An opening brace of two bytes, in either order, after a byte-order mark or none.
const UTF_16_START = /^\uFFFD{0,2}[\s\0]*\{\0/;

// Checked one after another, so that the first to fail names the cause.
const formatSchema = z.object({ format: z.literal(FORMAT) });
const newerSchema = z.object({ version: z.int().check(z.gt(VERSION)) });
const versionSchema = z.object({ version: z.literal(VERSION) });
const listSchema = z.object({ plans: z.custom<unknown[]>(Array.isArray) });

export function writeBackup(plans: Plan[], now: number): string {
  const exportedAt = new Date(now).toISOString();
  return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, plans });
}

/** Whether a backup of these plans could be imported again. The app stores no list that fails. */
export function fitsInBackup(plans: Plan[], plansJson = JSON.stringify(plans)): boolean {
  if (plans.length > MAX_PLANS) return false;
  const room = MAX_BACKUP_BYTES - writeBackup([], 0).length + '[]'.length;
  if (plansJson.length * MOST_BYTES_PER_CHARACTER <= room) return true;
  return new TextEncoder().encode(plansJson).length <= room;
}

/** Names the cause, once the bytes have been refused as JSON in UTF-8. Nothing here is imported. */
function whyNotJson(bytes: Uint8Array, isUtf8: boolean): BackupFault {
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') return { cause: 'empty' };
  if (UTF_16_START.test(text)) return { cause: 'utf16' };
  if (!text.includes(FORMAT) && !text.trimStart().startsWith('{')) return { cause: 'format' };

  // A cut through the last letter is not another encoding.
  if (!isUtf8 && text.slice(0, -1).includes('\uFFFD')) return { cause: 'encoding' };
  return jsonFault(text);
}

/** Tells apart the faults that a person must mend in different ways. */
function sharpened(fault: ListFault): BackupFault {
  if (!('number' in fault)) return fault;
  const { cause, field, value } = fault;
  if (cause === 'date') return { ...fault, cause: value ? dateFault(value) : 'field' };
  return field === 'kind' && value ? { ...fault, cause: 'kind' } : { ...fault, cause };
}

export function readBackup(bytes: Uint8Array): BackupReading {
  let text: string | undefined;
  let content: unknown;
  try {
    // The decoder drops a byte-order mark, and refuses other encodings rather than spoil titles.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    content = JSON.parse(text);
  } catch {
    return { fault: whyNotJson(bytes, text !== undefined) };
  }

  if (!formatSchema.safeParse(content).success) return { fault: { cause: 'format' } };
  if (newerSchema.safeParse(content).success) return { fault: { cause: 'newerVersion' } };
  if (!versionSchema.safeParse(content).success) return { fault: { cause: 'version' } };
  const items = listSchema.safeParse(content).data?.plans;
  if (!items) return { fault: { cause: 'noList' } };
  const checked = checkPlans(items.map(tidyPlan));
  return 'fault' in checked ? { fault: sharpened(checked.fault) } : checked;
}
