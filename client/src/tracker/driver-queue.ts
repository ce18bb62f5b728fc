import type { Alert } from '@cab/core/alerts/schema';
import { limits } from '@cab/core/api/limits';
import { sync, type SyncItem, type SyncReply } from '@cab/core/sync/schema';
import { SECOND } from '@cab/core/time/calendar';
import { cadence } from '@cab/core/tracking/cadence';
import { Unreachable } from '../api/caller.ts';
import { openQueue, type Queue, type Sender, waitLeft } from '../outbox/queue.ts';
import type { Snapshot } from '../outbox/storage.ts';
import { learnOffset } from './clock.ts';
import type { Device } from './device.ts';
import { blankState, type DriverState, paceOf } from './state.ts';

export type DriverQueue = Queue<SyncItem, DriverState>;

/** Android ends a background job after 15 s. */
const TIMEOUT_MS = 8 * SECOND;
/** A signal too weak for a full batch within the time-out still carries this many. */
const ITEMS_AFTER_FAILURE = 50;
const HOLD_FOR_FIX_MS = SECOND;
const MOST_REFUSALS_SHOWN = 5;

function dueIn({ size, state }: Snapshot<SyncItem, DriverState>, now: number): number {
  if (state.asked > state.answered) return waitLeft(HOLD_FOR_FIX_MS, state.heldSince ?? 0, now);
  const pace = paceOf(state);
  if (!pace && size === 0) return Infinity;
  // An empty sync only collects alerts, which once a minute does.
  const { uploadMs } = pace && size > 0 ? cadence[pace] : cadence.idle;
  return waitLeft(uploadMs, state.syncedAt ?? 0, now);
}

export function withAlertsShown({ shownAlertIds }: DriverState, ids: string[]): Partial<DriverState> {
  if (ids.length === 0) return {};
  return { shownAlertIds: [...new Set([...ids, ...shownAlertIds])].slice(0, limits.syncItems) };
}

function withVerdicts(state: DriverState, sent: SyncItem[], { results }: SyncReply): Partial<DriverState> {
  const refusedTaps = [...state.refusedTaps];
  let { lastSighting } = state;
  for (const [index, item] of sent.entries()) {
    const reason = results[index]?.problem?.detail;
    if (reason === undefined) continue;
    const tap = state.taps.find(({ clientId }) => clientId === item.clientId);
    if (tap) {
      const trip = state.trips.find(({ id }) => 'tripId' in tap && id === tap.tripId);
      refusedTaps.push({ tap, reason, pickupText: trip?.pickupText });
    } else if (lastSighting && item.at === state.lastFixAt) {
      // The office didn't get the newest fix, so the next reading counts.
      lastSighting = { ...lastSighting, time: lastSighting.time - cadence.idle.everyMs };
    }
  }
  const taps = state.taps.filter((tap) => !sent.some(({ clientId }) => clientId === tap.clientId));
  return { taps, lastSighting, refusedTaps: refusedTaps.slice(-MOST_REFUSALS_SHOWN) };
}

/** A driver's fixes and taps, which go up in batches and bring back their trips and alerts. */
export function openDriverQueue(
  sender: Sender,
  device: Pick<Device, 'condition'>,
  show: (alert: Alert) => Promise<void>,
): DriverQueue {
  const { call, memberId, now } = sender;
  return openQueue<SyncItem, DriverState>(sender, {
    initial: blankState,
    rows: limits.syncItems,
    dueIn: (snapshot) => dueIn(snapshot, now()),

    async send({ rows: oldest, size, state: before }) {
      const rows = before.failed ? oldest.slice(0, ITEMS_AFTER_FAILURE) : oldest;
      const items = rows.map(({ item }) => item);
      const body = {
        ...(await device.condition()),
        revision: before.server?.revision,
        deliveredAlertIds: before.unconfirmedAlertIds,
        items,
      };
      const left = now();
      const reply = await call(sync, { body }, { memberId, timeoutMs: TIMEOUT_MS });
      const back = now();
      if (reply.results.length !== items.length) throw new Unreachable('The reply is to another request.');

      // Shown before they are confirmed, so that "delivered" is never a lie.
      const fresh = reply.alerts.filter(({ id }) => !before.shownAlertIds.includes(id));
      for (const alert of fresh) await show(alert);

      const alertIds = reply.alerts.map(({ id }) => id);
      const more = rows.length < size || alertIds.some((id) => !before.unconfirmedAlertIds.includes(id));
      const { status, tracks, revision, trips } = reply.driver;
      return ({ state }) => {
        // Another runtime has settled a reply meanwhile, and there is no telling which is newer.
        if (state.syncedAt !== before.syncedAt) return { state: { asked: state.asked + 1 } };
        return {
          remove: rows,
          state: {
            ...withVerdicts(state, items, reply),
            ...withAlertsShown(state, alertIds),
            ...(trips && { trips }),
            server: { status, tracks, revision },
            clockOffsetMs: learnOffset(state.clockOffsetMs, reply.serverTime, left, back),
            syncedAt: left,
            serverTime: reply.serverTime,
            asked: state.asked + (more ? 1 : 0),
            answered: before.asked,
            unconfirmedAlertIds: alertIds,
          },
        };
      };
    },
  });
}
