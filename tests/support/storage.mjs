// Where react-native-mmkv puts the app's records in a browser.
export const KEYS = {
  plans: 'planner\\plans',
  setAside: 'planner\\plans.unreadable.0b0e7a52-3c1d-4f6e-9a55-7d2c41f0a9b3',
  settings: 'planner\\settings',
  entitlement: 'planner\\entitlement',
  rating: 'planner\\rating',
  purchase: 'local-store-account\\purchase',
  mode: 'local-store-account\\mode',
  ratingRequests: 'local-store-account\\ratingRequests'
};

export const LIFETIME = {
  status: 'lifetime',
  productId: 'unlock.lifetime',
  expiresAt: null,
  lastVerifiedAt: 0
};

/** Fills storage before the first load only. `raw` holds text to store as it is. */
export async function seedStorage(page, { plans, unlocked, raw = {}, ...records }) {
  if (plans) records.plans = { version: 1, plans };
  if (unlocked) Object.assign(records, { entitlement: LIFETIME, purchase: LIFETIME });
  const texts = Object.entries(records).map(([name, value]) => [name, JSON.stringify(value)]);
  const entries = [...texts, ...Object.entries(raw)].map(([name, text]) => [KEYS[name], text]);

  await page.addInitScript((entries) => {
    if (location.protocol !== 'http:' || localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, entries);
}
