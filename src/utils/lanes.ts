import type { Day, DayRange, PlanOccurrence } from '@/lib/types';

import { runsOf } from './ranges';

/** The days of an occurrence that are drawn in one lane. */
export type LanePiece = DayRange & { occurrence: PlanOccurrence; lane: number };

/** Plans joined by overlaps, which share the width equally. */
export type LaneGroup = {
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
  let groupEnd = -Infinity;
  for (const occurrence of occurrences) {
    const start = Math.max(occurrence.start, bounds.start);
    const end = Math.min(occurrence.end, bounds.end);
    if (start > groupEnd) {
      groups.push({ pieces: [], laneCount: 0, hidden: new Map() });
      laneEnds = [];
    }
    let lane = 0;
    while (lane < laneEnds.length && laneEnds[lane] >= start) lane++;
    laneEnds[lane] = end;
    groupEnd = Math.max(groupEnd, end);

    const group = groups[groups.length - 1];
    group.pieces.push({ occurrence, lane, start, end });
    group.laneCount = laneEnds.length;
  }
  return groups;
}

/** Moves overflowed plans into the gaps of the visible lanes, so a busy day never looks free. */
function foldOverflow(group: LaneGroup, bounds: DayRange, laneCount: number): LaneGroup {
  const pieces = group.pieces.filter((piece) => piece.lane < laneCount);
  const hidden = new Map<Day, number>();
  const takenLanes = new Uint8Array(bounds.end - bounds.start + 1);
  const isFree = (day: Day, lane: number): boolean =>
    (takenLanes[day - bounds.start] & (1 << lane)) === 0;

  for (const { start, end, lane } of pieces) {
    for (let day = start; day <= end; day++) takenLanes[day - bounds.start] |= 1 << lane;
  }

  for (const overflowed of group.pieces) {
    if (overflowed.lane < laneCount) continue;
    let lane = NO_LANE;
    const runs = runsOf(overflowed, (day) => {
      if (lane === NO_LANE || !isFree(day, lane)) {
        lane = NO_LANE;
        for (let next = laneCount - 1; next >= 0; next--) if (isFree(day, next)) lane = next;
      }
      if (lane === NO_LANE) hidden.set(day, (hidden.get(day) ?? 0) + 1);
      else takenLanes[day - bounds.start] |= 1 << lane;
      return lane;
    });
    for (const { start, end, value } of runs) {
      if (value !== NO_LANE) pieces.push({ ...overflowed, start, end, lane: value });
    }
  }

  pieces.sort((one, other) => one.start - other.start || one.lane - other.lane);
  return { pieces, laneCount, hidden };
}

/** Lays out the occurrences that touch `bounds`, which must come in the lookup's order. */
export function assignLanes(
  occurrences: PlanOccurrence[],
  bounds: DayRange,
  maxLanes: number
): LaneGroup[] {
  return groupsOf(occurrences, bounds).map((group) =>
    group.laneCount > maxLanes ? foldOverflow(group, bounds, maxLanes) : group
  );
}
