import { expect, test as base } from '@playwright/test';

import { createDriver } from '../support/driver.mjs';

export { expect };

/** Every test fails on a console error, or on a request that leaves the app's origin. */
export const test = base.extend({
  app: async ({ context, page, baseURL }, use) => {
    const problems = [];
    context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:')) problems.push(`Request to ${url}`);
    });
    await use(await createDriver(page));
    expect(problems).toEqual([]);
  }
});

/** The first and last day of the month that a bar covers on screen. */
export async function daysOf(app, month, id) {
  const yearMonth = month.length === 2 ? `2027-${month}` : month;
  const [first, second] = [
    await app.dayPoint(`${yearMonth}-01`),
    await app.dayPoint(`${yearMonth}-02`)
  ];
  const { y, height } = await app.bar(month, id).boundingBox();
  const dayAt = (top) => Math.round((top - first.y) / (second.y - first.y)) + 1;
  return [dayAt(y + 2), dayAt(y + height - 2)];
}

/** Brings a month into sight in any view, from the start of 2027. */
export async function showMonth(app, view, date) {
  if (view === 'day') return app.scrollTo(date);
  while (!(await app.get(`month-2027-${date.slice(0, 2)}`).isVisible())) await swipeQuarter(app, 1);
}

export async function swipeQuarter(app, step) {
  await app.finger.swipe({ x: 195 + step * 130, y: 400 }, { x: 195 - step * 130, y: 400 });
  await app.page.waitForTimeout(400);
  await expect(app.all('month-')).toHaveCount(3);
}

export const scrollTopOf = (app, testId) => app.get(testId).evaluate((list) => list.scrollTop);
