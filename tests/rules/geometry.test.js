import fc from 'fast-check';

import { columnLayout } from '@/utils/columnLayout';
import { dayListLayout } from '@/utils/dayListLayout';
import { monthOf, monthRange, monthsOfYear, yearRange } from '@/utils/days';
import { edgePush, edgeSpeed } from '@/utils/edgeScroll';
import { barNear, monthGeometry } from '@/utils/monthGeometry';
import { columnScale, dayListScale } from '@/utils/monthScales';
import { sequence } from '@/utils/numbers';
import { createOccurrenceLookup } from '@/utils/occurrences';
import { posterScale } from '@/utils/poster/posterMonth';
import { covers, singleDay } from '@/utils/ranges';

import { plan } from '../support/plans.mjs';
import { anyPlans, day, range } from './samples';

const SCALES = {
  'Day list': dayListScale(328, 1, 2),
  Quarter: columnScale(112, 500, 2.75),
  Year: columnScale(27, 500, 3),
  poster: posterScale(82, 55)
};
const anyMonth = fc.constantFrom(...monthsOfYear(2027));

describe.each(Object.entries(SCALES))('%s', (_, scale) => {
  const geometryOf = (plans, date) =>
    monthGeometry(monthOf(day(date)), createOccurrenceLookup(plans), scale);

  test('each plan takes the lowest free lane', () => {
    const plans = [
      plan('A', '06-01', '06-02'),
      plan('B', '06-02', '06-03'),
      plan('C', '06-03', '06-04')
    ];
    expect(geometryOf(plans, '06-01').bars.map(({ lane }) => lane)).toEqual([0, 1, 0]);
  });

  test('overlapping plans share the width, and a plan alone takes all of it', () => {
    const { bars } = geometryOf(
      [plan('A', '06-01'), plan('B', '06-01'), plan('C', '06-02')],
      '06-01'
    );
    const [a, b, alone] = bars.map(({ rect }) => rect.width);
    expect(a).toBe(b);
    expect(alone).toBeGreaterThan(a * 2);
  });

  test('a long plan has its title in every month, and square ends where a month cuts it', () => {
    const bars = ['02-01', '03-01', '04-01', '05-01'].map(
      (date) => geometryOf([plan('Away', '02-01', '05-31')], date).bars[0]
    );
    expect(bars.map(({ label }) => label.titleRoom > 0)).toEqual([true, true, true, true]);
    expect(bars.map(({ topRadius }) => topRadius > 0)).toEqual([true, false, false, false]);
    expect(bars.map(({ bottomRadius }) => bottomRadius > 0)).toEqual([false, false, false, true]);
  });

  test('no two bars collide, and none leaves the lanes', () => {
    const apart = (a, b) =>
      a.left + a.width <= b.left ||
      b.left + b.width <= a.left ||
      a.top + a.height <= b.top + 1e-6 ||
      b.top + b.height <= a.top + 1e-6;
    fc.assert(
      fc.property(anyPlans, anyMonth, (plans, month) => {
        const rects = monthGeometry(month, createOccurrenceLookup(plans), scale).bars.map(
          ({ rect }) => rect
        );
        expect(rects.filter((a, at) => !rects.slice(at + 1).every((b) => apart(a, b)))).toEqual([]);
        expect(
          rects.filter(
            ({ left, width }) => width <= 0 || left < scale.gutter || left + width > scale.width
          )
        ).toEqual([]);
      })
    );
  });

  test('on each day every plan is drawn or counted, and one is hidden only when all lanes are full', () => {
    fc.assert(
      fc.property(anyPlans, anyMonth, (plans, month) => {
        const lookup = createOccurrenceLookup(plans);
        const { bars, hidden } = monthGeometry(month, lookup, scale);
        for (const date of sequence(monthRange(month).start, monthRange(month).end)) {
          const planned = lookup(singleDay(date)).length;
          const drawn = new Set(
            bars.filter(({ days }) => covers(days, date)).map((bar) => bar.occurrence)
          ).size;
          expect([drawn, hidden.get(date) ?? 0]).toEqual([
            Math.min(planned, scale.maxLanes),
            planned - drawn
          ]);
        }
      })
    );
  });
});

test('a fifth plan is counted while four lanes are full, then drawn', () => {
  const plans = [...'ABCD']
    .map((title) => plan(title, '07-01', '07-05'))
    .concat(plan('E', '07-05', '07-09'));
  const { bars, hidden } = monthGeometry(
    monthOf(day('07-01')),
    createOccurrenceLookup(plans),
    SCALES.Quarter
  );
  expect([...hidden]).toEqual([[day('07-05'), 1]]);
  expect(bars[4].days).toMatchObject(range('07-06', '07-09'));
});

test('the Day list gives every bar its title, even on the narrowest lanes', () => {
  fc.assert(
    fc.property(anyPlans, anyMonth, (plans, month) => {
      const { bars } = monthGeometry(month, createOccurrenceLookup(plans), SCALES['Day list']);
      expect(bars.filter(({ label }) => !label?.titleRoom)).toEqual([]);
    })
  );
});

test('a point turns back into its day in the Day list and in Year', () => {
  const list = dayListLayout(2028, 44, 40);
  const year = columnLayout(12, { width: 360, height: 530 }, 2.75);
  const days = sequence(yearRange(2028).start, yearRange(2028).end);
  const inYear = (date) => {
    const { x, y } = year.cornerOf(monthOf(date) % 12);
    return {
      x: x + 5,
      y: y + (date - monthRange(monthOf(date)).start + 0.5) * year.scale.rowHeight
    };
  };
  expect(days.map((date) => list.dayAt(list.topOf(date) + 22))).toEqual(days);
  expect(days.map((date) => year.dayAt(2028 * 12, inYear(date)))).toEqual(days);
});

test('a tap finds the nearest bar within reach', () => {
  const bars = [10, 20].map((left) => ({ rect: { left, top: 0, width: 4, height: 20 } }));
  expect([8, 18, 30].map((x) => barNear(bars, { x, y: 5 }, 5))).toEqual([
    bars[0],
    bars[1],
    undefined
  ]);
});

test('an edge scrolls faster the nearer it is, and only for a finger that moved towards it', () => {
  const speed = (finger, origin) => edgeSpeed(edgePush(finger, origin, 600, 60));
  expect([speed(300, 100), speed(590, 588), speed(20, 10)]).toEqual([0, 0, 0]);
  expect(speed(595, 300)).toBeGreaterThan(speed(560, 300));
  expect([speed(700, 300), speed(-20, 300)]).toEqual([1, -1]);
});
