import type { Alert } from '../alerts/schema.ts';
import { endpoint, type Topic } from '../api/endpoint.ts';
import type { Driver } from '../fleet/drivers.ts';
import type { Position } from '../tracking/schema.ts';
import type { TripEvent } from '../trips/events.ts';
import type { Trip } from '../trips/schema.ts';

/** A socket that has heard nothing for twice this long is dead: open another. */
export const HEARTBEAT_MS = 25_000;

export type LiveMessage =
  /** Every change from here on will be heard: fetch again now. Sent after each gap, too. */
  | { type: 'ready' }
  | { type: 'trip'; trip: Trip }
  | { type: 'driver'; driver: Driver }
  | { type: 'event'; event: TripEvent }
  | { type: 'alert'; alert: Alert }
  | { type: 'positions'; positions: Position[] }
  | { type: 'changed'; topics: Topic[] }
  | { type: 'heartbeat' }
  /** The last message of a socket whose session or membership is over. */
  | { type: 'access_ended' };

export const live = endpoint({
  method: 'GET',
  path: '/live',
  summary: 'A WebSocket of JSON messages, for all that the caller may read',
  access: 'member',
});
