import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { fitsInBackup, readBackup, writeBackup } from '@/utils/backup';
import { refusalCause } from '@/utils/backupWording';
import { draftSchemaFor, newDraft } from '@/utils/draft';
import { jsonFault } from '@/utils/jsonFault';
import { checkPlans, differingPlans, mergePlans } from '@/utils/planList';
import { createTranslator } from '@/utils/translator';

import { backupOf, FAMILY, fillerPlans, plan } from '../support/plans.mjs';
import { anyPlans, range } from './samples';

const read = (content) => readBackup(new Uint8Array(Buffer.from(content)));
const causeOf = (content) => refusalCause(createTranslator('en'), read(content).fault);
const lisbon = plan('Lisbon', '07-10', '07-14');
const SPANISH = backupOf([plan('Año', '01-01')]);
const INDENTED = JSON.stringify(JSON.parse(backupOf([lisbon])), null, 2);

test('a version 1 backup opens whole', () => {
  const file = readFileSync('tests/fixtures/backup-v1.json');
  expect(read(file).plans).toEqual(JSON.parse(file).plans);
  expect(read(file).plans).toHaveLength(7);
});

test('export then import gives identical plans', () => {
  fc.assert(
    fc.property(anyPlans, (plans) => void expect(read(writeBackup(plans, 0))).toEqual({ plans }))
  );
});

test('a damaged backup is refused, or else holds only valid plans', () => {
  const clean = Buffer.from(writeBackup(FAMILY.slice(0, 4), 0));
  const anyDamage = fc.record({
    at: fc.nat(clean.length),
    cut: fc.nat(3),
    put: fc.oneof(fc.uint8Array({ maxLength: 2 }), fc.nat(99).map(String))
  });
  const outcomes = new Set();
  fc.assert(
    fc.property(anyDamage, ({ at, cut, put }) => {
      const damaged = Buffer.concat([
        clean.subarray(0, at),
        Buffer.from(put),
        clean.subarray(at + cut)
      ]);
      const { plans } = read(damaged);
      outcomes.add(Boolean(plans));
      if (!plans) return void expect(causeOf(damaged)).not.toMatch(/undefined|\[missing/);
      expect(checkPlans(plans)).toEqual({ plans });
      expect(plans).toHaveLength(4);
    }),
    { numRuns: 3000 }
  );
  expect(outcomes.size).toBe(2);
});

test('a byte-order mark, line ends, spacing, key order and unknown keys change nothing', () => {
  const plans = FAMILY.map((one) => ({
    colour: 'red',
    ...Object.fromEntries(Object.entries(one).reverse())
  }));
  const text = JSON.stringify(
    { plans, note: 1, version: 1, format: 'yearplans-backup' },
    null,
    '\t'
  );
  expect(read(`\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`)).toEqual({ plans: FAMILY });
});

test.each([
  [{ endDate: '2027-07-09' }, 'Plan 2 (Lisbon) ends before it starts.'],
  [{ endDate: '2028-07-10' }, 'Plan 2 (Lisbon) lasts more than 366 days.'],
  [{ startDate: '2027-02-29' }, 'has the date 2027-02-29, which does not exist'],
  [{ startDate: '2027/14/7' }, 'has the date 2027-14-07, which does not exist'],
  [{ startDate: '1899-12-31' }, 'outside the years 1900 to 2100'],
  [{ endDate: '2101-01-01' }, 'outside the years 1900 to 2100'],
  [{ endDate: '14/07/2027' }, '“14/07/2027”. With the year last, day and month are ambiguous'],
  [{ endDate: '7.8.27' }, 'ambiguous'],
  [{ endDate: '2027-07-14T22:00:00Z' }, 'which is not written YYYY-MM-DD'],
  [{ endDate: undefined }, 'has no valid “endDate”'],
  [{ title: '  ' }, 'Plan 2 has no name.'],
  [{ title: 'a'.repeat(61) }, 'more than 60 characters'],
  [{ kind: 'meeting' }, 'has the kind “meeting”, which is not one of trip, getaway,'],
  [{ repeatsYearly: true }, 'does not match its kind'],
  [{ id: FAMILY[0].id }, 'the same id as an earlier plan']
])('a plan with %j is refused with its cause', (change, cause) => {
  expect(causeOf(backupOf([FAMILY[0], { ...lisbon, ...change }]))).toContain(cause);
});

test.each([
  ['another format', backupOf([], { format: 'other' }), 'not a Yearly Planner backup'],
  ['a newer version', backupOf([], { version: 2, plans: {} }), 'newer version'],
  ['a cut file', backupOf(FAMILY).slice(0, -9), 'cut short'],
  ['a version as text', backupOf([], { version: '1' }), 'Set it to the number 1'],
  ['version 0', backupOf([], { version: 0 }), 'Its “version” is missing or unknown'],
  ['no list', backupOf({}), 'no “plans” list'],
  ['an empty file', ' \n', 'It is empty'],
  ['a picture', readFileSync('assets/icon.png'), 'not a Yearly Planner backup'],
  ['Windows ANSI', Buffer.from(SPANISH, 'latin1'), 'Windows ANSI. Save it as UTF-8'],
  ['UTF-16', Buffer.from(`\uFEFF${SPANISH}`, 'utf16le'), 'saved as UTF-16'],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${SPANISH}`, 'utf16le').swap16(), 'saved as UTF-16'],
  ['UTF-16 with no mark', Buffer.from(backupOf([]), 'utf16le'), 'saved as UTF-16'],
  ['a trailing comma', INDENTED.replace('}\n  ]', '},\n  ]'), 'Line 15 has a comma after the last'],
  [
    'a lost comma',
    INDENTED.replace('"trip",', '"trip"'),
    'Line 10 is not valid JSON, near “"startDate": "”'
  ],
  ['curly quotes', INDENTED.replace('"trip"', '“trip”'), 'Line 9 is not valid JSON'],
  ['text after the end', `${INDENTED}\nSent from my phone`, 'Line 18 is not valid JSON'],
  ['a null plan', backupOf([null]), 'Plan 1 has no valid'],
  ['too many plans', backupOf(fillerPlans(20_001)), 'more than 20,000 plans']
])('%s is refused', (_, content, cause) => {
  expect(causeOf(content)).toContain(cause);
});

test('a file that is cut anywhere, even inside a letter, is called cut short', () => {
  const file = Buffer.from(backupOf([plan('Año "🎸" ,]\u0007', '01-01'), lisbon]));
  const causes = Array.from({ length: file.length - 1 }, (_, at) => read(file.subarray(0, at + 1)));
  expect(new Set(causes.map(({ fault }) => fault.cause))).toEqual(new Set(['cutShort']));
});

test('a comma and a bracket inside a title are not taken for the fault', () => {
  expect(jsonFault('{"title":"a,]",\n"kind":trip}')).toMatchObject({ cause: 'syntax', line: 2 });
});

test.each([
  { kind: 'Trip' },
  { kind: ' TRIP ' },
  { startDate: '2027-7-10' },
  { startDate: '2027/07/10', endDate: '2027.7.14' },
  { startDate: ' 2027-07-10 ', endDate: '20270714' }
])('a plan mended by hand to %j reads the same', (change) => {
  expect(read(backupOf([{ ...lisbon, ...change }]))).toEqual({ plans: [lisbon] });
  expect(checkPlans([{ ...lisbon, ...change }])).toHaveProperty('fault');
});

test('a known plan differs when a person would see it, and not for its timestamps', () => {
  const moved = { ...lisbon, endDate: '2027-07-15' };
  const touched = { ...FAMILY[0], updatedAt: 1 };
  expect(differingPlans([lisbon, FAMILY[0]], [moved, touched, FAMILY[1]])).toEqual([moved]);
});

test('the form and the import both count an emoji as one character', () => {
  const verdicts = [60, 61].map((length) => {
    const title = '👨‍👩‍👧'.repeat(length);
    return [
      draftSchemaFor(0).safeParse({ ...newDraft([], range('01-01')), title }).success,
      'plans' in read(backupOf([{ ...lisbon, title }]))
    ];
  });
  expect(verdicts).toEqual([
    [true, true],
    [false, false]
  ]);
});

test('a list that no import could take does not fit in a backup', () => {
  const most = fillerPlans(20_000);
  expect(fitsInBackup(most)).toBe(true);
  expect(fitsInBackup([...most, lisbon])).toBe(false);
  expect(fitsInBackup(most.map((one) => ({ ...one, title: '👨‍👩‍👧'.repeat(60) })))).toBe(false);
});

test('a merge keeps the stored plan when an id comes again', () => {
  expect(mergePlans([lisbon], [{ ...lisbon, title: 'Other' }, FAMILY[0]])).toEqual([
    lisbon,
    FAMILY[0]
  ]);
});
