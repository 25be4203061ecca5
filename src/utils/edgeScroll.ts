import { clamp } from './numbers';

// A finger that was put down near an edge must travel towards it before anything moves.
const INTENT_DISTANCE = 8;
const SLOWEST_SHARE = 0.08;

/**
 * How hard a finger pushes against the ends of a length: -1 at or past the start, 1 at or past
 * the end, and 0 anywhere further than `zone` from both.
 */
export function edgePush(finger: number, origin: number, length: number, zone: number): number {
  if (finger < zone && finger < origin - INTENT_DISTANCE) return -clamp(1 - finger / zone, 0, 1);
  return finger > origin + INTENT_DISTANCE ? clamp(1 - (length - finger) / zone, 0, 1) : 0;
}

/** The share of its top speed at which a list scrolls: gentle at first, all of it at the edge. */
export function edgeSpeed(push: number): number {
  return Math.sign(push) * (SLOWEST_SHARE + (1 - SLOWEST_SHARE) * push ** 2);
}
