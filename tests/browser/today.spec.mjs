import { plan } from '../support/plans.mjs';
import { expect, test } from './harness.mjs';

// Each night: the zone, 23:58 there, and the day that follows.
const NIGHTS = {
  'midnight comes twice': ['America/Havana', '2027-11-07T03:58Z', '11-07'],
  'midnight is skipped': ['America/Santiago', '2027-09-05T03:58Z', '09-05'],
  'midnight is at a quarter past the hour': ['Asia/Kathmandu', '2027-03-09T18:13Z', '03-10']
};

for (const [name, [timezoneId, now, date]] of Object.entries(NIGHTS)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`today moves on with the app open where ${name}`, async ({ app }) => {
      await app.open({ now, plans: [plan('Soon', date)] });
      await app.tap(`bar-2027-${date.slice(0, 2)}-Soon`);
      await expect(app.get('plan-detail')).toContainText('tomorrow');
      await app.page.clock.fastForward('07:00');
      await expect(app.get('plan-detail')).toContainText('today');
      await app.page.clock.fastForward('01:00:00');
      await expect(app.get('plan-detail')).toContainText('today');
    });
  });
}
