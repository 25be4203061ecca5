import { act, fireEvent } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, BackHandler, Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FAMILY } from '../support/plans.mjs';
import { fillDraft, get, has, launch, press, settle, storedPlans } from './phoneDriver';

/** The Day list opens with 4 January under its heading. */
const onJanuary = (date) => ({ x: 200, y: 40 + (date - 4) * 44 + 22 });

async function drag(name, from, to) {
  const at = ({ x, y }) => ({ x, y, absoluteX: x, absoluteY: y + 100 });
  const steps = [
    { state: State.BEGAN, ...at(from) },
    { state: State.ACTIVE, ...at(from) },
    at(to),
    { state: State.END, ...at(to) }
  ];
  act(() => fireGestureHandler(getByGestureTestId(name), steps));
  await settle();
}

test('hold and drag makes a plan, with a haptic at the start and at the new day', async () => {
  await launch();
  expect(has('empty-hint')).toBe(true);
  await drag('create-drag', onJanuary(12), onJanuary(8));
  expect([selectionAsync.mock.calls, performAndroidHapticsAsync.mock.calls]).toEqual(
    Platform.select({ ios: [[[], []], []], android: [[], [['clock-tick'], ['clock-tick']]] })
  );

  fireEvent.changeText(get('plan-title'), ' Lisbon ');
  await press('plan-save');
  const [saved] = storedPlans();
  expect(saved).toMatchObject({ title: 'Lisbon', startDate: '2027-01-08', endDate: '2027-01-12' });
  expect(has('plan-sheet')).toBe(false);

  await press(`bar-2027-01-${saved.id}`);
  expect(get('plan-detail')).toHaveTextContent(/5 days/);
});

test('Quarter, Year and the free days draw the family year', async () => {
  await launch(FAMILY);
  await press('view-quarter');
  expect([has('month-2027-03'), has('month-2027-04')]).toEqual([true, false]);
  await press('view-year', 'free-toggle', 'free-filter-14', 'add-stretch-2027-08-12');
  expect(get('free-toggle')).toHaveTextContent('270 free days left');
  expect(get('range-summary')).toHaveTextContent(/Thu 12.*Wed 25 Aug.*14 days/);
});

test.each([
  ['Monday', 2, 6],
  ['Sunday', 1, 0]
])('where weeks start on %s, Sunday takes its column', async (_, firstWeekday, column) => {
  getCalendars.mockReturnValue([{ timeZone: 'UTC', firstWeekday }]);
  await launch();
  await press('add-plan', 'picker-jump', 'jump-month-08');
  const { left, width } = StyleSheet.flatten(get('pick-2027-08-01').props.style);
  expect(left / width).toBeCloseTo(column);
});

test('a change of range is announced', async () => {
  await launch();
  await fillDraft('Lisbon');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Tue 12 – Thu 14 Jan 2027, 3 days. All free'
  );
});

test('the back button asks before it drops a changed draft', async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  await launch();
  await fillDraft('Lisbon');
  act(() => void listeners.findLast((listener) => listener()));
  await settle();
  await press('confirm-no');
  expect(get('plan-title')).toHaveDisplayValue('Lisbon');
});

test('the waiting plan sheet says nothing until it is opened', async () => {
  await launch();
  await settle();
  expect(has('plan-title')).toBe(true);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  await press('add-plan');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});
