import type { Day, DayRange, PlanOccurrence } from '@/lib/types';

import { dayCount, runsOf } from './ranges';

/** The days of an occurrence that are drawn in one lane. */
export type LanePiece = DayRange & { occurrence: PlanOccurrence; lane: number };

/** Plans joined by overlaps, which share the width equally. */
export type LaneGroup = DayRange & {
  pieces: LanePiece[];
  laneCount: number;

  /** For each day with more plans than lanes, how many are not drawn. */
  hidden: Map<Day, number>;
};

const NO_LANE = -1;

/** Gives each occurrence the lowest lane that is free on all of its days, however many it takes. */
function groupsOf(occurrences: PlanOccurrence[], bounds: DayRange): LaneGroup[] {
  const groups: LaneGroup[] = [];
  let laneEnds: Day[] = [];
  let lane = 0;
  let lastStart = -Infinity;
  for (const occurrence of occurrences) {
    const start = Math.max(occurrence.start, bounds.start);
    const end = Math.min(occurrence.end, bounds.end);
    if (groups.length === 0 || start > groups[groups.length - 1].end) {
      groups.push({ start, end, pieces: [], laneCount: 0, hidden: new Map() });
      laneEnds = [];
    }

    // No lane comes free within one day, so the search starts afresh only once a day.
    if (start > lastStart) lane = 0;
    while (lane < laneEnds.length && laneEnds[lane] >= start) lane++;
    laneEnds[lane] = end;
    lastStart = start;

    const group = groups[groups.length - 1];
    group.pieces.push({ occurrence, lane, start, end });
    group.end = Math.max(group.end, end);
    group.laneCount = laneEnds.length;
  }
  return groups;
}

/** For each day with more of a group's plans than `laneCount`, how many more. */
function surplusOf({ start, end, pieces }: LaneGroup, laneCount: number): Map<Day, number> {
  const changes = new Int32Array(end - start + 2);
  for (const piece of pieces) {
    changes[piece.start - start]++;
    changes[piece.end - start + 1]--;
  }

  const surplus = new Map<Day, number>();
  for (let day = start, plans = 0; day <= end; day++) {
    plans += changes[day - start];
    if (plans > laneCount) surplus.set(day, plans - laneCount);
  }
  return surplus;
}

/** Moves overflowed plans into the gaps of the visible lanes, so a busy day never looks free. */
function foldOverflow(group: LaneGroup, laneCount: number): LaneGroup {
  const pieces = group.pieces.filter((piece) => piece.lane < laneCount);
  const takenLanes = Array.from({ length: dayCount(group) }, () => new Uint8Array(laneCount));
  let gaps = dayCount(group) * laneCount;

  function take(day: Day, lane: number): void {
    takenLanes[day - group.start][lane] = 1;
    gaps--;
  }

  for (const { start, end, lane } of pieces)
    for (let day = start; day <= end; day++) take(day, lane);

  for (const overflowed of group.pieces) {
    if (gaps === 0) break;
    if (overflowed.lane < laneCount) continue;
    let lane = NO_LANE;
    const runs = runsOf(overflowed, (day) => {
      const isTaken = takenLanes[day - group.start];
      if (lane === NO_LANE || isTaken[lane]) lane = isTaken.indexOf(0);
      if (lane !== NO_LANE) take(day, lane);
      return lane;
    });
    for (const { start, end, value } of runs) {
      if (value !== NO_LANE) pieces.push({ ...overflowed, start, end, lane: value });
    }
  }

  pieces.sort((one, other) => one.start - other.start || one.lane - other.lane);
  return { ...group, pieces, laneCount, hidden: surplusOf(group, laneCount) };
}

/** Lays out the occurrences that touch `bounds`, which must come in the lookup's order. */
export function assignLanes(
  occurrences: PlanOccurrence[],
  bounds: DayRange,
  maxLanes: number
): LaneGroup[] {
  return groupsOf(occurrences, bounds).map((group) =>
    group.laneCount > maxLanes ? foldOverflow(group, maxLanes) : group
  );
}
