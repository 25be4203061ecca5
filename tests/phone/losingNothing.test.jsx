import { shareAsync } from 'expo-sharing';

import { appStore } from '@/platform/keyValue';
import { changeStoredPlans, loadPlans } from '@/storage/planStore';
import * as geometry from '@/utils/monthGeometry';

import storedV1 from '../fixtures/stored-v1.json';
import { backupOf, plan } from '../support/plans.mjs';
import { disk, File } from './memoryFiles';
import { fillDraft, get, has, importFile, launch, press, storedPlans } from './phoneDriver';

const COPY = 'file:///documents/plans-safety-copy.json';
const OLD = [plan('Old', '01-08')];
const INCOMING = backupOf([plan('New', '01-20')]);

const titles = (plans) => plans.map(({ title }) => title);
const setAside = () =>
  appStore
    .getAllKeys()
    .filter((key) => key.includes('unreadable'))
    .map((key) => appStore.getString(key));
const spies = [];

function breakCall(target, method) {
  spies.push(
    jest.spyOn(target, method).mockImplementation(() => {
      throw new Error('Injected failure');
    })
  );
}
const mend = () => spies.splice(0).forEach((spy) => spy.mockRestore());

afterEach(mend);

// How to get to each change, its last press, and the titles that it leaves.
const CHANGES = {
  Save: [() => fillDraft('New'), 'plan-save', ['Old', 'New']],
  Delete: [() => press('bar-2027-01-Old', 'detail-delete'), 'confirm-yes', []],
  'Replace all': [
    () => importFile(INCOMING).then(() => press('import-replace')),
    'confirm-yes',
    ['New']
  ],
  Merge: [() => importFile(INCOMING), 'import-merge', ['Old', 'New']]
};
const FAILURES = [
  ['reading MMKV', appStore, 'getString', false],
  ['writing MMKV', appStore, 'set', false],
  ['writing the copy', File.prototype, 'write', true],
  ['moving the copy', File.prototype, 'moveSync', true]
];

describe.each(Object.entries(CHANGES))('%s', (_, [prepare, lastPress, changed]) => {
  test.each(FAILURES)(
    'with a failure in %s is all or nothing, and says so',
    async (_, target, method, isStored) => {
      changeStoredPlans(() => OLD);
      await launch();
      await prepare();
      breakCall(target, method);
      await press(lastPress);
      mend();

      expect(get('toast')).toHaveTextContent(isStored ? /safety copy/ : /Nothing has changed/);
      expect(titles(storedPlans())).toEqual(isStored ? changed : ['Old']);
      expect(has('bar-2027-01-Old')).toBe(!isStored || changed.includes('Old'));
      expect(titles(JSON.parse(disk.get(COPY)).plans)).toEqual(['Old']);
    }
  );
});

test.each([
  ['emptied', () => appStore.remove('plans'), []],
  ['damaged', () => appStore.set('plans', '{"ver'), ['{"ver']]
])('the safety copy stands in when MMKV is %s', (_, harm, kept) => {
  changeStoredPlans(() => OLD);
  harm();
  expect(loadPlans()).toEqual(OLD);
  changeStoredPlans((stored) => [...stored, plan('New', '01-20')]);
  expect(titles(storedPlans())).toEqual(['Old', 'New']);
  expect(setAside()).toEqual(kept);
});

test('when neither can be read the app says so, and sets both aside before it writes', async () => {
  appStore.set('plans', 'broken list');
  disk.set(COPY, 'broken copy');
  await launch();
  expect(get('toast')).toHaveTextContent(/couldn’t be read/);
  expect(appStore.getString('plans')).toBe('broken list');

  await fillDraft('New');
  await press('plan-save');
  expect(titles(storedPlans())).toEqual(['New']);
  expect(setAside()).toEqual(['broken list', 'broken copy']);
});

test('a copy that cannot be opened is not written over', () => {
  disk.set(COPY, 'locked');
  breakCall(File.prototype, 'textSync');
  expect(loadPlans()).toBeNull();
  expect(changeStoredPlans(() => OLD)).toEqual({ outcome: 'failed' });
  expect(disk.get(COPY)).toBe('locked');
});

test('damaged settings and entitlement cost no plan', async () => {
  appStore.set('settings', '{"appearance":7');
  appStore.set('entitlement', '[]');
  await launch(OLD);
  expect([has('bar-2027-01-Old'), has('toast')]).toEqual([true, false]);
});

test('version 1 stored data opens whole', async () => {
  for (const [key, value] of Object.entries(storedV1)) appStore.set(key, JSON.stringify(value));
  require('@/storage/purchaseRecords').storeMode.save('unreachable');
  await launch();
  expect(loadPlans()).toEqual(storedV1.plans.plans);
  expect(has('month-2028-12')).toBe(true);
  await press('menu');
  expect(get('entitlement-status')).toHaveTextContent('De por vida');
});

test('after a rendering error a backup can still be exported', async () => {
  spies.push(jest.spyOn(console, 'error').mockImplementation(() => undefined));
  breakCall(geometry, 'monthGeometry');
  await launch(OLD);
  expect(has('crash-page')).toBe(true);
  await press('export-backup');
  const [uri, options] = shareAsync.mock.lastCall;
  expect([JSON.parse(disk.get(uri)).plans, options.mimeType]).toEqual([OLD, 'application/json']);

  mend();
  await press('crash-retry');
  expect(has('bar-2027-01-Old')).toBe(true);
});
