import { execFileSync } from 'node:child_process';

import completeConfig from '../../app.config';
import { expo } from '../../app.json';

const command = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
const config = JSON.parse(
  execFileSync('node', command, { env: { ...process.env, APP_VARIANT: '' } })
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

test('Android asks for no permission, and strips what libraries would add', () => {
  const names = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').pop());
  expect(names(false)).toEqual([]);
  expect(names(true)).toEqual(
    expect.arrayContaining(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])
  );
});

test("Android's cloud backup is off", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS prompts only for Save Image, in each of its languages', () => {
  const key = 'NSPhotoLibraryAddUsageDescription';
  expect(Object.keys(infoPlist).filter((name) => name.endsWith('UsageDescription'))).toEqual([key]);
  expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  expect(infoPlist.CFBundleLocalizations.map((code) => config.locales[code].ios[key])).toEqual([
    infoPlist[key],
    expect.stringContaining('fotos')
  ]);
});

test('iOS allows no arbitrary loads', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS has a scene, without which an app built with the iOS 27 SDK does not launch', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('a key added to Info.plist in app.json is kept', () => {
  const added = { ...expo, ios: { ...expo.ios, infoPlist: { UIFileSharingEnabled: true } } };
  expect(completeConfig({ config: added }).ios.infoPlist).toMatchObject({
    UIFileSharingEnabled: true,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false }
  });
});

test("the QR code's address is the Play listing", () => {
  expect(config.extra.downloadUrl).toBe(
    `https://play.google.com/store/apps/details?id=${config.android.package}`
  );
});
