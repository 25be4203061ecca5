import { controlFaults } from './controls';
import { dayNumberFaults } from './dayNumbers';
import { textFaults } from './text';

/** Everything that is wrong with what a display shows, in words. `titles` are the plans'. */
export function faultsOn(display, titles) {
  return [...controlFaults(display), ...textFaults(display, titles), ...dayNumberFaults(display)];
}
