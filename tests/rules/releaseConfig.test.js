import { execFileSync } from 'node:child_process';

const command = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
const config = JSON.parse(
  execFileSync('node', command, { env: { ...process.env, APP_VARIANT: '' } })
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

test('Android asks only to vibrate, and strips what libraries would add', () => {
  const names = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').pop());
  expect(names(false)).toEqual(['VIBRATE']);
  expect(names(true)).toEqual(
    expect.arrayContaining(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])
  );
});

test("Android's cloud backup is off", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS prompts for nothing and allows no arbitrary loads', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
});

test("the QR code's address is the Play listing", () => {
  expect(config.extra.downloadUrl).toBe(
    `https://play.google.com/store/apps/details?id=${config.android.package}`
  );
});
