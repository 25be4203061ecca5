import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { storedPlans } from '../phone/phoneDriver';
import { fillerPlans, plan } from '../support/plans.mjs';
import { faultsOn } from './checks';
import { PHONES } from './devices';
import { FRAME_MS } from './native/finger';
import { pointIn } from './native/geometry';
import { pansOn } from './native/gestureHandlers';
import { launch } from './phone';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false)
}));

afterEach(() => useReducedMotion.mockReturnValue(false));

const [SMALL] = PHONES;
const LARGE = PHONES.at(-1);

const datesOf = ({ startDate, endDate }) => [startDate, endDate];
const middleOf = (phone, testID) => pointIn(phone.box(testID));

async function release(phone, finger) {
  finger.lift();
  await phone.settle();
}

async function holdAndDrag(phone, from, to) {
  const finger = await phone.hold(from);
  await finger.moveTo(to);
  await release(phone, finger);
}

/** Saves the open draft, and returns its dates. */
async function save(phone) {
  await phone.type('plan-title', 'Lisbon');
  await phone.tap('plan-save');
  return datesOf(storedPlans().at(-1));
}

describe('the Day list', () => {
  test('a swipe scrolls it, and a drag then makes a plan of the days under the finger', async () => {
    const phone = await launch(SMALL);
    const list = phone.box('day-list');
    const before = phone.dayPoint('2027-01-06').y;
    for (
      let swipes = 0;
      phone.dayPoint('2027-02-02').y > list.bottom - 160 && swipes < 12;
      swipes++
    ) {
      await phone.swipe(pointIn(list, 0.5, 0.6), pointIn(list, 0.5, 0.25));
    }
    expect(phone.dayPoint('2027-01-06').y).toBeLessThan(before - 500);
    expect([phone.has('plan-sheet'), faultsOn(phone.display)]).toEqual([false, []]);

    await holdAndDrag(phone, phone.dayPoint('2027-02-01'), phone.dayPoint('2027-02-03'));
    expect(await save(phone)).toEqual(['2027-02-01', '2027-02-03']);
    const bar = phone.box(`bar-2027-02-${storedPlans()[0].id}`);
    expect(pointIn(bar).y).toBeCloseTo(phone.dayPoint('2027-02-02').y, 0);
  });

  test('a drag that rests at the edge scrolls on into the next month', async () => {
    const phone = await launch(LARGE);
    const list = phone.box('day-list');
    const finger = await phone.hold(phone.dayPoint('2027-01-08'));
    await finger.moveTo({ ...pointIn(list), y: list.bottom - 2 });
    await finger.rest(1200, FRAME_MS * 6);
    await finger.moveTo(pointIn(list));

    const { y } = phone.dayPoint('2027-02-01');
    expect(y).toBeLessThan(list.bottom);
    await finger.moveTo(phone.dayPoint('2027-02-01'));
    expect(phone.text('drag-label')).toMatch(/25 days/);
    await release(phone, finger);
    expect(await save(phone)).toEqual(['2027-01-08', '2027-02-01']);
  });

  test('after a hold the title has the keyboard', async () => {
    const phone = await launch(SMALL);
    await release(phone, await phone.hold(phone.dayPoint('2027-01-08')));
    expect(phone.display.keyboard.top()).toBeGreaterThan(phone.box('plan-title').bottom);
  });

  test('a cancelled drag makes nothing', async () => {
    const phone = await launch(SMALL);
    const finger = await phone.hold(phone.dayPoint('2027-01-07'));
    await finger.moveTo(phone.dayPoint('2027-01-09'));
    expect(phone.has('drag-label')).toBe(true);
    finger.cancel();
    await phone.settle();
    expect([phone.has('plan-sheet'), phone.has('drag-label')]).toEqual([false, false]);
  });
});

describe('Quarter and Year', () => {
  test.each(['quarter', 'year'])('a drag in %s crosses months', async (view) => {
    const phone = await launch(SMALL);
    await phone.tap(`view-${view}`);
    await holdAndDrag(phone, phone.dayPoint('2027-01-28'), phone.dayPoint('2027-02-03'));
    expect(await save(phone)).toEqual(['2027-01-28', '2027-02-03']);
  });

  test('a swipe turns the quarter', async () => {
    const phone = await launch(SMALL);
    await phone.tap('view-quarter');
    await phone.swipe(phone.dayPoint('2027-03-15'), phone.dayPoint('2027-01-15'));
    expect(phone.box('month-2027-04').left).toBeGreaterThanOrEqual(0);
    expect(phone.box('month-2027-06').right).toBeLessThanOrEqual(SMALL.width);
  });

  test('a tap in Year opens that day in the Day list', async () => {
    const phone = await launch(LARGE);
    await phone.tap('view-year');
    await phone.tapAt(phone.dayPoint('2027-09-20'));
    const { y } = phone.dayPoint('2027-09-20');
    expect(y).toBeGreaterThan(phone.box('day-list').top);
    expect(y).toBeLessThan(middleOf(phone, 'day-list').y);
  });

  test('a swipe across Year is not a tap', async () => {
    const phone = await launch(SMALL);
    await phone.tap('view-year');
    await phone.swipe(phone.dayPoint('2027-09-20'), phone.dayPoint('2027-04-20'));
    expect(phone.has('day-list')).toBe(false);
  });
});

describe('the picker', () => {
  const dayAt = (phone, date) => middleOf(phone, `pick-2027-${date}`);

  async function openPicker() {
    const phone = await launch(LARGE);
    await phone.tap('add-plan');
    return phone;
  }

  test('hold and drag chooses a range, and a handle moves its end with no hold', async () => {
    const phone = await openPicker();
    await holdAndDrag(phone, dayAt(phone, '01-12'), dayAt(phone, '01-14'));
    expect(phone.text('range-summary')).toMatch(/3 days/);
    await phone.swipe(dayAt(phone, '01-14'), dayAt(phone, '01-22'));
    expect(await save(phone)).toEqual(['2027-01-12', '2027-01-22']);
  });

  test('a swipe scrolls the weeks and chooses nothing', async () => {
    const phone = await openPicker();
    const from = dayAt(phone, '01-21');
    await phone.swipe(from, { ...from, y: from.y - 100 });
    expect(dayAt(phone, '01-21').y).toBeCloseTo(from.y - 100, 0);
    expect(phone.has('range-clear')).toBe(false);
  });

  test('a handle at the edge scrolls evenly, though the finger trembles and the list lags', async () => {
    const phone = await openPicker();
    await phone.tap('pick-2027-01-12', 'pick-2027-01-14');
    const edge = { x: dayAt(phone, '01-14').x, y: phone.box('picker-weeks').bottom - 8 };
    const finger = phone.touch(dayAt(phone, '01-14'));
    await finger.moveTo(edge);

    const offsets = [];
    for (let frame = 0; frame < 8; frame++) {
      await finger.stepTo({ ...edge, x: edge.x + Math.floor(frame / 3) });
      offsets.push(phone.get('picker-weeks').offset.y);
    }
    const steps = offsets.slice(1).map((offset, index) => offset - offsets[index]);
    expect(steps[0]).toBeGreaterThan(1);
    expect(steps).toEqual(steps.map(() => expect.closeTo(steps[0])));
  });

  test('a pressed day dims, with no grey box from iOS', async () => {
    const phone = await openPicker();
    const finger = phone.touch(dayAt(phone, '01-12'));
    await finger.rest(FRAME_MS);
    const { style, props } = phone.get('pick-2027-01-12');
    expect([style.opacity, props.suppressHighlighting]).toEqual([0.6, true]);
    await release(phone, finger);
    expect(phone.get('pick-2027-01-12').style.opacity ?? 1).toBe(1);
  });

  test('every drag across days runs on JS, as a worklet that reached atoms would crash a phone', async () => {
    const phone = await openPicker();
    await phone.tap('pick-2027-01-12', 'pick-2027-01-14');
    const drags = pansOn(phone.display).filter(
      ({ config }) => config.activateAfterLongPress || config.hitSlop
    );
    expect(drags.map(({ isWorklet }) => isWorklet)).toEqual([false, false, false, false]);
  });
});

describe('a sheet', () => {
  test('a sixth plan opens the Paywall, and buying saves it', async () => {
    const phone = await launch(SMALL, fillerPlans(5));
    await holdAndDrag(phone, phone.dayPoint('2027-01-07'), phone.dayPoint('2027-01-09'));
    await save(phone);
    expect([phone.has('paywall'), storedPlans().length]).toEqual([true, 5]);
    await phone.tap('buy-lifetime');
    expect(datesOf(storedPlans()[5])).toEqual(['2027-01-07', '2027-01-09']);
  });

  test('a hold or a swipe above it does not reach the calendar', async () => {
    const phone = await launch(LARGE, [plan('Skiing', '02-03', '02-08')]);
    await phone.tap('view-quarter', 'bar-2027-02-Skiing');
    const before = phone.box('month-2027-01');

    const held = await phone.hold(phone.dayPoint('2027-01-02'));
    expect(phone.has('drag-label')).toBe(false);
    held.cancel();

    await phone.swipe(phone.dayPoint('2027-03-02'), phone.dayPoint('2027-01-02'));
    expect(phone.box('month-2027-01')).toEqual(before);
  });
});

test('with Reduce Motion, Home keeps its native views under Settings', async () => {
  useReducedMotion.mockReturnValue(true);
  const phone = await launch(SMALL);
  await phone.tap('menu');
  const hidden = screen.UNSAFE_root.findAll(
    ({ props }) => StyleSheet.flatten(props.style)?.display === 'none'
  );
  expect(hidden.length).toBe(0);

  await phone.tap('back');
  await holdAndDrag(phone, phone.dayPoint('2027-01-07'), phone.dayPoint('2027-01-09'));
  expect(phone.text('range-summary')).toMatch(/3 days/);
});
