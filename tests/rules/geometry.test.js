import fc from 'fast-check';

import { monthOf, monthRange, monthsOfYear, weekdayOf, yearRange } from '@/utils/days';
import { edgePush, edgeSpeed } from '@/utils/edgeScroll';
import { quarterLayout, yearLayout } from '@/utils/month/columnLayout';
import { dayListLayout } from '@/utils/month/dayListLayout';
import { barNear, monthGeometry } from '@/utils/month/monthGeometry';
import { dayListScale } from '@/utils/month/screenScales';
import { sequence } from '@/utils/numbers';
import { createOccurrenceLookup, isSeason } from '@/utils/occurrences';
import { posterSheet } from '@/utils/poster/posterSheets';
import { covers, dayCount, singleDay } from '@/utils/ranges';

import { FAMILY, plan, season } from '../support/plans.mjs';
import { anyPlans, collisions, day, inkOf, liesIn, range, textOf } from './samples';

const SCALES = {
  'Day list': dayListScale(328, 1, 2),
  Quarter: quarterLayout({ width: 360, height: 530 }, 2.75).scale,
  Year: yearLayout({ width: 390, height: 744 }, 3, 0).scale,
  Post: posterSheet('post').scale,
  Letter: posterSheet('letter').scale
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
    expect(a).toBeCloseTo(b);
    expect(alone).toBeGreaterThan(a * 2);
  });

  test('a long plan has its title in every month, and square ends where a month cuts it', () => {
    const bars = ['02-01', '03-01', '04-01', '05-01'].map(
      (date) => geometryOf([plan('Away', '02-01', '05-31')], date).bars[0]
    );
    expect(bars.map(({ label }) => textOf(label))).toEqual(Array(4).fill('Away'));
    expect(bars.map(({ rect }) => rect.topRadius > 0)).toEqual([true, false, false, false]);
    expect(bars.map(({ rect }) => rect.bottomRadius > 0)).toEqual([false, false, false, true]);
  });

  test('a season takes no lane, and its stripe stays clear', () => {
    const { bars, stripes } = geometryOf(
      [season('Term', '06-01', '06-30'), plan('A', '06-02')],
      '06-01'
    );
    expect([bars.length, bars[0].lane, stripes.length]).toEqual([1, 0, 1]);
    expect(bars[0].rect.left).toBeGreaterThan(stripes[0].rect.left + stripes[0].rect.width);
  });

  test('no two plans collide, with their wings and titles, and none leaves the lanes', () => {
    fc.assert(
      fc.property(anyPlans, anyMonth, (plans, month) => {
        const { bars, stripes } = monthGeometry(month, createOccurrenceLookup(plans), scale);
        const owners = [...stripes, ...bars].map(({ rect, wings, label, runOn }) => [
          rect,
          ...wings,
          ...inkOf(label),
          ...inkOf(runOn)
        ]);
        const height = dayCount(monthRange(month)) * scale.rowHeight;
        const lanes = { left: scale.gutter, top: 0, width: scale.width - scale.gutter, height };
        expect(collisions(owners)).toEqual([]);
        expect(owners.flat().filter((box) => box.width < 0 || !liesIn(box, lanes))).toEqual([]);
      })
    );
  });

  test('on each day every plan can be tapped or is counted, and only full lanes hide a bar', () => {
    fc.assert(
      fc.property(anyPlans, anyMonth, (plans, month) => {
        const lookup = createOccurrenceLookup(plans);
        const { bars, stripes, hidden } = monthGeometry(month, lookup, scale);
        const all = [...stripes, ...bars];
        sequence(monthRange(month).start, monthRange(month).end).forEach((date, row) => {
          const y = (row + 0.5) * scale.rowHeight;
          const planned = lookup(singleDay(date));
          const reached = all
            .filter(({ days }) => covers(days, date))
            .map(({ rect }) => barNear(all, { x: rect.left + rect.width / 2, y }, 5).occurrence);
          const barCount = (found) => found.filter((one) => !isSeason(one)).length;
          expect([new Set(reached).size + (hidden.get(date) ?? 0), barCount(reached)]).toEqual([
            planned.length,
            Math.min(barCount(planned), scale.maxLanes)
          ]);
        });
      })
    );
  });
});

test('in Year a bar widens into the lanes that are empty, and keeps its large title', () => {
  const plans = [plan('Japan', '05-01', '05-16'), plan('Wedding', '05-09', '05-09', 'anniversary')];
  const [trip] = monthGeometry(
    monthOf(day('05-01')),
    createOccurrenceLookup(plans),
    SCALES.Year
  ).bars;
  const { width, rowHeight, label } = SCALES.Year;
  expect(trip.wings.map((wing) => [wing.width, Math.round(wing.height / rowHeight)])).toEqual([
    [width, 8],
    [width, 7]
  ]);
  expect(trip.label.fontSize).toBe(label.largest);
});

test("at 390×844 the family's Year has every icon, and a title of 9 points on every long bar", () => {
  const lookup = createOccurrenceLookup(FAMILY);
  const bars = monthsOfYear(2027).flatMap(
    (month) => monthGeometry(month, lookup, SCALES.Year).bars
  );
  const unread = bars.filter(
    ({ label, occurrence }) =>
      !label.iconCentre || (dayCount(occurrence) > 3 && !(textOf(label) && label.fontSize >= 9))
  );
  expect([bars.length, unread]).toEqual([24, []]);
});

test('two plans of two days with one title each have their icon in Year', () => {
  const plans = [
    plan('Visit', '06-05', '06-06'),
    { ...plan('Visit', '06-05', '06-06', 'family'), id: 'other' }
  ];
  const { bars } = monthGeometry(monthOf(day('06-05')), createOccurrenceLookup(plans), SCALES.Year);
  expect(bars.map(({ label }) => label.iconCentre !== null)).toEqual([true, true]);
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
      expect(bars.filter(({ label }) => !textOf(label))).toEqual([]);
    })
  );
});

test.each([1900, 2028, 2100])('in the Day list of %i a point turns back into its day', (year) => {
  const list = dayListLayout(year, 44);
  const days = sequence(
    yearRange(Math.max(year - 9, 1900)).start,
    yearRange(Math.min(year + 9, 2100)).end
  );
  expect(days.map((date) => list.dayAt(list.topOf(date) + 22))).toEqual(days);
});

test('in Year weekdays line up, and a point turns back into its day, for any first weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2100 }), fc.nat(6), (year, firstWeekday) => {
      const layout = yearLayout({ width: 360, height: 530 }, 2.75, firstWeekday);
      const { rowHeight } = layout.scale;
      const wrong = sequence(yearRange(year).start, yearRange(year).end).filter((date) => {
        const { x, y } = layout.cornerOf(monthOf(date));
        const point = {
          x: x + 5,
          y: y + (date - monthRange(monthOf(date)).start + 0.5) * rowHeight
        };
        const row = Math.floor((point.y - layout.nameHeight) / rowHeight);
        return (
          layout.dayAt(year * 12, point) !== date ||
          !layout.isOnDay(year * 12, point) ||
          (row + firstWeekday) % 7 !== weekdayOf(date) ||
          point.y > layout.height
        );
      });
      expect(wrong).toEqual([]);
    })
  );
});

test('a tap finds the nearest bar within reach', () => {
  const bars = [10, 20].map((left) => ({
    rect: { left, top: 0, width: 4, height: 20 },
    wings: []
  }));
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
