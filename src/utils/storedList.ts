import { z } from 'zod/mini';

import { MAX_PLANS } from '@/lib/constants';
import type { Plan } from '@/lib/types';

import { parseJson } from './json';
import { checkPlans } from './planList';
import { planSchema } from './planSchema';

/** What one stored text holds. */
export type StoredList = {
  text: string;
  state: 'whole' | 'damaged' | 'newer';

  /** Counts the saves. The first release wrote none, and damage can take it. */
  revision?: number;

  /** Every plan that can be read. */
  plans: Plan[];

  /** In a damaged text, all but those plans. In a whole one, such remains that it carries along. */
  unreadable: string[];

  /** The ids of a damaged text's plans, readable or not, when none of them is lost. */
  ids?: Set<string>;
};

const VERSION = 1;

const wholeSchema = z.object({
  version: z.literal(VERSION),
  revision: z.optional(z.int().check(z.positive())),
  unreadable: z._default(z.array(z.string()), []),
  plans: z.custom<unknown[]>(Array.isArray)
});
const newerSchema = z.object({ version: z.int().check(z.gt(VERSION)) });
const idsSchema = z.object({ plans: z.array(z.object({ id: z.string().check(z.minLength(1)) })) });

// Quotes inside a title are escaped, so no title can look like the start of an object.
const BEFORE_OBJECT = /(?=\{\s*"\w+"\s*:)/;
const FLAT_OBJECT = /^\{[^{}"]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^{}"]*)*\},?/;
const REVISION = /"revision":(\d{1,15}),/;
const TITLE = /"title"\s*:\s*("[^"\\]*(?:\\.[^"\\]*)*")/g;

/** `plansJson` is the plans as JSON. They come last, so that a cut text keeps its revision. */
export function writeStoredList(plansJson: string, revision: number, unreadable: string[]): string {
  const carried = unreadable.length > 0 ? `"unreadable":${JSON.stringify(unreadable)},` : '';
  return `{"version":${VERSION},"revision":${revision},${carried}"plans":${plansJson}}`;
}

/** Reads each plan by itself, so that damage costs only the plans that it touches. */
function salvage(text: string): Pick<StoredList, 'plans' | 'unreadable'> {
  const plans = new Map<string, Plan>();
  const remains = text.split(BEFORE_OBJECT).map((piece) => {
    const object = FLAT_OBJECT.exec(piece)?.[0] ?? '';
    const plan = planSchema.safeParse(parseJson(object.replace(/,$/, ''))).data;
    if (!plan || plans.has(plan.id) || plans.size === MAX_PLANS) return piece;
    plans.set(plan.id, plan);
    return piece.slice(object.length);
  });
  return { plans: [...plans.values()], unreadable: [remains.join('')] };
}

export function readStoredList(text: string): StoredList {
  const content = parseJson(text);
  const whole = wholeSchema.safeParse(content).data;
  const checked = whole && checkPlans(whole.plans);
  if (checked && 'plans' in checked) {
    const { revision, unreadable } = whole;
    return { text, state: 'whole', revision, plans: checked.plans, unreadable };
  }
  if (newerSchema.safeParse(content).success) {
    return { text, state: 'newer', plans: [], unreadable: [] };
  }

  const listed = idsSchema.safeParse(content).data?.plans;
  return {
    text,
    state: 'damaged',
    revision: Number(REVISION.exec(text)?.[1]) || undefined,
    ids: listed && new Set(listed.map(({ id }) => id)),
    ...salvage(text)
  };
}

/** The titles that can still be made out among the plans of a text that cannot be read. */
export function unreadableTitles(text: string): string[] {
  return [...salvage(text).unreadable[0].matchAll(TITLE)]
    .map(([, quoted]) => String(parseJson(quoted) ?? '').trim())
    .filter(Boolean);
}
