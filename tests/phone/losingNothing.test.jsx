import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo } from 'react-native';

import { appStore } from '@/platform/keyValue';
import { changeStoredPlans, loadPlans } from '@/storage/planStore';
import { loadReplacedPlans } from '@/storage/replacedList';
import * as geometry from '@/utils/month/monthGeometry';

import storedV1 from '../fixtures/stored-v1.json';
import { backupOf, plan, randomPlans } from '../support/plans.mjs';
import { disk, File } from './memoryFiles';
import { fillDraft, get, has, importFile, launch, press, settle, storedPlans } from './phoneDriver';

const COPY = 'file:///documents/plans-safety-copy.json';
const OLD = [plan('Old', '01-08')];
const INCOMING = backupOf([plan('New', '01-20')]);

const titles = (plans) => plans.map(({ title }) => title);
const spies = [];

/** With `key`, only the calls for that key fail. */
function breakCall(target, method, key) {
  const real = target[method];
  spies.push(
    jest.spyOn(target, method).mockImplementation((...args) => {
      if (key === undefined || args[0] === key) throw new Error('Injected failure');
      return real(...args);
    })
  );
}
const mend = () => spies.splice(0).forEach((spy) => spy.mockRestore());

afterEach(mend);

async function restart() {
  screen.unmount();
  await launch();
}

async function rename(title) {
  await press('bar-2027-01-Old', 'detail-edit');
  fireEvent.changeText(get('plan-title'), title);
}

// How to get to each change, its last press, and the titles that it leaves.
const UNDOABLE = {
  Edit: [() => rename('New'), 'plan-save', ['New']],
  Delete: [() => press('bar-2027-01-Old', 'detail-delete'), 'confirm-yes', []],
  'Replace all': [
    () => importFile(INCOMING).then(() => press('import-replace')),
    'confirm-yes',
    ['New']
  ],
  Merge: [() => importFile(INCOMING), 'import-merge', ['Old', 'New']]
};
const CHANGES = { Save: [() => fillDraft('New'), 'plan-save', ['Old', 'New']], ...UNDOABLE };
const FAILURES = [
  ['reading MMKV', [appStore, 'getString'], false],
  ['writing MMKV', [appStore, 'set'], false],
  ['writing the list alone', [appStore, 'set', 'plans'], false],
  ['writing the copy', [File.prototype, 'write'], true],
  ['moving the copy', [File.prototype, 'moveSync'], true]
];
const EARLIER = [plan('Earlier', '01-09')];

/** Starts with one plan, a safety copy of it, and a list that was replaced before. */
async function launchWithHistory() {
  changeStoredPlans(() => EARLIER);
  changeStoredPlans(() => OLD, true);
  await launch();
}

const shownTitles = () =>
  screen
    .queryAllByTestId(/^bar-/, { includeHiddenElements: true })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
const copiedTitles = () => titles(JSON.parse(disk.get(COPY)).plans);

describe.each(Object.entries(CHANGES))('%s', (name, [prepare, lastPress, changed]) => {
  test.each(FAILURES)(
    'with a failure in %s is all or nothing, and says so',
    async (_, failure, isStored) => {
      await launchWithHistory();
      await prepare();
      breakCall(...failure);
      await press(lastPress);
      mend();

      const expected = isStored ? changed : ['Old'];
      expect(get('toast')).toHaveTextContent(isStored ? /safety copy/ : /Nothing has changed/);
      expect(has('toast-undo')).toBe(isStored && name in UNDOABLE);
      expect([titles(storedPlans()), shownTitles()]).toEqual([expected, expected]);
      expect(loadReplacedPlans()).toEqual(isStored && name === 'Replace all' ? OLD : EARLIER);
      expect(copiedTitles()).toEqual(['Old']);

      await restart();
      expect([shownTitles(), copiedTitles(), has('toast')]).toEqual([expected, expected, false]);
    }
  );
});

describe.each(Object.entries(UNDOABLE))('Undo of %s', (_, [prepare, lastPress, changed]) => {
  test.each(FAILURES)('with a failure in %s is all or nothing', async (_, failure, isStored) => {
    await launchWithHistory();
    await prepare();
    await press(lastPress);
    breakCall(...failure);
    await press('toast-undo');
    mend();
    expect(get('toast')).toHaveTextContent(
      isStored ? /Undone.*safety copy/ : /Nothing has changed/
    );

    if (!isStored) {
      expect([titles(storedPlans()), shownTitles()]).toEqual([changed, changed]);
      await press('toast-undo');
      expect(get('toast')).toHaveTextContent('Undone.');
    }
    expect([storedPlans(), shownTitles(), loadReplacedPlans()]).toEqual([OLD, ['Old'], EARLIER]);
  });
});

test('Replace all does not go ahead when the list that it replaces cannot be kept', async () => {
  await launchWithHistory();
  await importFile(INCOMING);
  breakCall(appStore, 'set', 'plans.replaced');
  await press('import-replace', 'confirm-yes');
  expect(get('toast')).toHaveTextContent(/Nothing has changed/);
  expect([storedPlans(), loadReplacedPlans()]).toEqual([OLD, EARLIER]);
});

test('after Replace all with an empty backup and a restart, Settings brings every plan back', async () => {
  const plans = randomPlans(200);
  await launch(plans);
  await importFile(backupOf([]));
  await press('import-replace', 'confirm-yes');

  // Replacing no plans keeps the list that is kept.
  await importFile(backupOf([]));
  await press('import-replace');
  await restart();
  await press('menu', 'bring-back-replaced', 'import-replace');
  expect(storedPlans()).toEqual(plans);
});

test.each([
  [false, false],
  [true, true]
])('with a screen reader %s, Undo is there after a minute: %s', async (isOn, stays) => {
  spies.push(jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isOn));
  await launch(OLD);
  await press('bar-2027-01-Old', 'detail-delete', 'confirm-yes');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Plan deleted\. You can undo/)
  );
  expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await settle();
  expect(has('toast-undo')).toBe(stays);
});

test('when MMKV has been emptied, the safety copy stands in and the user is told once', async () => {
  changeStoredPlans(() => OLD);
  appStore.clearAll();
  await launch();
  expect(get('toast')).toHaveTextContent(/restored from the safety copy/);
  expect([shownTitles(), storedPlans()]).toEqual([['Old'], OLD]);
  await restart();
  expect([shownTitles(), has('toast')]).toEqual([['Old'], false]);
});

test('when neither can be read the app says so, and Settings exports both after a save', async () => {
  appStore.set('plans', 'broken list');
  disk.set(COPY, 'broken copy');
  await launch();
  expect(get('toast')).toHaveTextContent(/couldn’t be read/);
  expect([appStore.getString('plans'), disk.get(COPY)]).toEqual(['broken list', 'broken copy']);

  await fillDraft('New');
  await press('plan-save', 'menu', 'export-unreadable');
  expect(titles(storedPlans())).toEqual(['New']);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([disk.get(uri), mimeType]).toEqual(['broken list\n\nbroken copy', 'text/plain']);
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
  expect(loadPlans().plans).toEqual(storedV1.plans.plans);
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
