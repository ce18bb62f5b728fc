import { setImmediate as nextTurn } from 'node:timers/promises';

const FEW_TRIPS = 20;

let lastInLine = Promise.resolve();

/**
 * Called before computing on many trips at a stretch. Each such job gets a turn of the event loop to itself, so that
 * every round trip of another request waits for one of them and not for all.
 */
export async function giveWay(trips: number): Promise<void> {
  if (trips > FEW_TRIPS) await (lastInLine = lastInLine.then(() => nextTurn()));
}
