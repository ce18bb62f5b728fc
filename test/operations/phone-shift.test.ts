// Prints the figures of docs/phones.md: npm run bench:phone
import type { Socket } from 'node:net';
import { MINUTE } from '@cab/core/time/calendar';
import { expect, test, vi } from 'vitest';
import { openDepot } from '../phone/depot.ts';
import { SYSTEMS } from '../phone/doubles/hardware.ts';

const HOURS = 10;
const TRIPS = 2 * HOURS;
const TRIP_MINUTES = 15;
const SPEED_MS = 30 / 3.6;

const { site, hire } = await openDepot();

/** The bytes of each sync at the server's socket: headers and body, without TLS. */
const traffic = { up: 0, down: 0 };
const counted = new WeakMap<Socket, typeof traffic>();
site.api.app.server.on('request', ({ socket, url }, response) =>
  response.on('finish', () => {
    const before = counted.get(socket) ?? { up: 0, down: 0 };
    counted.set(socket, { up: socket.bytesRead, down: socket.bytesWritten });
    if (!url?.endsWith('/sync')) return;
    traffic.up += socket.bytesRead - before.up;
    traffic.down += socket.bytesWritten - before.down;
  }),
);

vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 1 });

/** The rate limit counts by the machine's clock, on which ten simulated hours would be one busy minute. */
function handAMinuteToTheMachine() {
  vi.setSystemTime(Date.now() + MINUTE);
  site.clock.advance(-MINUTE);
}

test.for(SYSTEMS)(
  'a 10-hour shift on %s keeps to one request per 15 s on a trip and one a minute otherwise',
  { timeout: 600_000 },
  async (system) => {
    Object.assign(traffic, { up: 0, down: 0 });
    const { phone, assign, pass, points } = await hire(system);
    const press = async (tap) => {
      await phone.open();
      expect(await phone.tap(tap)).toBeNull();
      phone.close();
    };
    for (let trip = 0; trip < TRIPS; trip++) {
      await pass(10 * MINUTE);
      handAMinuteToTheMachine();
      const { id: tripId } = await assign();
      await pass(5 * MINUTE, SPEED_MS);
      await press({ type: 'start', tripId });
      await pass(TRIP_MINUTES * MINUTE, SPEED_MS);
      await press({ type: 'end', tripId });
    }
    await press({ type: 'status', status: 'not_available' });

    console.table({
      [system]: {
        'task runs': phone.deliveries,
        requests: phone.requests.length,
        'kB sent': Math.round(traffic.up / 1000),
        'kB received': Math.round(traffic.down / 1000),
        'fixes stored': (await points()).length,
      },
    });
    const onTripMinutes = TRIPS * TRIP_MINUTES;
    // Each trip adds its Start, its End, a sync on opening the app for each, and its alert's confirmation.
    expect(phone.requests.length).toBeLessThanOrEqual(
      4 * onTripMinutes + (60 * HOURS - onTripMinutes) + 5 * TRIPS + 4,
    );
    expect(phone.notifications.filter(({ content }) => content.title === 'New trip')).toHaveLength(TRIPS);
  },
);
