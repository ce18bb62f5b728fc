import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@cab/core/time/calendar';
import pg from 'pg';
import { connectionOptions } from '../db/connection.ts';
import { CHANNEL, type Delivery, reassembler } from './notify.ts';

const PROBE_EVERY_MS = 2 * SECOND;
const SILENT_AFTER_MS = 4 * SECOND;
const RETRY_AFTER_MS = SECOND / 2;

interface Listener {
  /** Every commit from now on will be heard. */
  onListening(): void;
  onDelivery(delivery: Delivery): void;
  /** Commits are being missed. */
  onLost(error: unknown): void;
}

/** Listens on one connection until it breaks or falls silent, or until `stop`. */
async function listenOnce(url: string, listener: Listener, stop: AbortSignal): Promise<void> {
  const socket = new Socket();
  const client = new pg.Client({
    ...connectionOptions(url),
    application_name: 'live',
    query_timeout: SILENT_AFTER_MS,
    stream: () => socket,
  });
  const over = new AbortController();
  const hangUp = (reason: unknown): void => {
    over.abort(reason);
    socket.destroy();
  };
  const reassemble = reassembler();
  stop.addEventListener('abort', hangUp, { signal: over.signal });
  client.on('error', hangUp).on('notification', ({ payload = '' }) => {
    try {
      reassemble(payload).forEach(listener.onDelivery);
    } catch (error) {
      hangUp(error);
    }
  });

  let listening = false;
  try {
    await client.connect();
    // A connection that only listens can die without a sign. Repeating the command changes nothing, and needs a reply.
    for (;;) {
      await client.query(`listen ${CHANNEL}`);
      if (!listening) listener.onListening();
      listening = true;
      await sleep(PROBE_EVERY_MS, null, { signal: over.signal });
    }
  } catch (error) {
    hangUp(error);
    if (listening && !stop.aborted) listener.onLost(over.signal.reason);
  }
}

/** Hears what every server process publishes, connecting again as often as needed, until `stop`. */
export async function listen(url: string, listener: Listener, stop: AbortSignal): Promise<void> {
  while (!stop.aborted) {
    await listenOnce(url, listener, stop);
    await sleep(RETRY_AFTER_MS, null, { ref: false });
  }
}
