import { readFileSync } from 'node:fs';

const plansIn = (name) => JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8')).plans;

export const FAMILY = plansIn('family-year');
export const SCHOOL = plansIn('school-year');
export const CONCERTS = plansIn('concert-year');

const DAY_MS = 86_400_000;
const LONGEST = {
  trip: 14,
  getaway: 4,
  concert: 1,
  family: 7,
  friends: 3,
  birthday: 1,
  anniversary: 1
};
const ONE_OFF_KINDS = ['trip', 'getaway', 'concert', 'family', 'friends'];
const KIND_MIX = [...ONE_OFF_KINDS, ...ONE_OFF_KINDS, 'birthday', 'anniversary'];
const TITLES = [
  'Porto',
  'Hut',
  'Fin de año',
  'River days',
  'Class reunion',
  'Gdańsk',
  'The slow road along the coast'
];

let made = 0;

/** A plan whose id is its title. Dates without a year are in 2027. */
export function plan(title, start, end = start, kind = 'trip') {
  const [startDate, endDate] = [start, end].map((date) =>
    date.length === 5 ? `2027-${date}` : date
  );
  const repeatsYearly = kind === 'birthday' || kind === 'anniversary';
  made += 1;
  return {
    id: title,
    title,
    kind,
    startDate,
    endDate,
    repeatsYearly,
    createdAt: made,
    updatedAt: made
  };
}

/** A plan that leaves its days free. */
export const season = (title, start, end) => ({
  ...plan(title, start, end, 'family'),
  leavesDaysFree: true
});

export function fillerPlans(count) {
  return Array.from({ length: count }, (_, index) => plan(`Filler ${index + 1}`, '02-10'));
}

export function seededRandom(seed) {
  let state = seed;
  return (below) => {
    state = (state * 48271) % 2147483647;
    return state % below;
  };
}

/** Made-up plans spread over some years. The same arguments give the same plans. */
export function randomPlans(count, { firstYear = 2027, years = 1, seed = 1 } = {}) {
  const random = seededRandom(seed);
  const iso = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);
  return Array.from({ length: count }, (_, index) => {
    const kind = KIND_MIX[random(KIND_MIX.length)];
    const start = Date.UTC(firstYear + random(years), 0, 1 + random(365));
    const end = start + random(LONGEST[kind]) * DAY_MS;
    const title = `${TITLES[random(TITLES.length)]} ${index + 1}`;
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    return { ...plan(title, iso(start), iso(end), kind), id };
  });
}

export function backupOf(plans, extra = {}) {
  const exportedAt = '2027-01-06T09:00:00.000Z';
  return JSON.stringify({ format: 'yearplans-backup', version: 1, exportedAt, plans, ...extra });
}
