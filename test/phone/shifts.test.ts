import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Tap } from '@cab/client/tracker/taps';
import { DAY, HOUR, MINUTE, SECOND } from '@cab/core/time/calendar';
import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { rowsOf } from '../support/site.ts';
import { drive, openDepot } from './depot.ts';
import { type Network, SYSTEMS } from './doubles/hardware.ts';
import type { Phone } from './phone.ts';

const SHIFTS = 200;
const STEPS = 18;
const STEP_MS = 31 * SECOND;
const CLOCK_ERRORS = [0, 90 * SECOND, -90 * SECOND, 7 * MINUTE, -HOUR, 400 * DAY, -3 * DAY];
const FAULTS: Network[] = ['none', 'lost replies', 'captive portal', 'server error'];

const { site, hire } = await openDepot();

function onDisk(phone: Phone, query: string) {
  const database = new DatabaseSync(join(phone.folder, 'cab-fleet.db'));
  const rows = database.prepare(query).all();
  database.close();
  return rows;
}

/** One driver's short shift with one trip, in which all that the seed chooses goes wrong. */
async function beginShift(seed: number) {
  const random = randomLcg(Math.imul(seed + 1, 0x9e3779b1) >>> 0);
  const below = (limit: number) => Math.floor(random() * limit);
  const hired = await hire(SYSTEMS[seed % 2]!, { clockErrorMs: CLOCK_ERRORS[seed % CLOCK_ERRORS.length] });
  const { phone } = hired;
  const trip = await hired.assign();
  await phone.open();
  // A record of all that was ever committed to the outbox, which the app knows nothing of.
  onDisk(phone, 'create table ledger (item)');
  onDisk(
    phone,
    'create trigger note after insert on outbox_items begin insert into ledger values (new.item); end',
  );

  const [startStep, endStep, outageStep] = [2 + below(6), 10 + below(6), below(STEPS)];
  const outage = { until: outageStep + below(12), fault: FAULTS[below(4)]! };
  const tappedAt: Record<string, number> = {};

  /** Like a driver, taps again if the app died and the button is still there. */
  async function press(tap: Tap, isDone: (view: Awaited<ReturnType<Phone['view']>>) => boolean) {
    await phone.open();
    tappedAt[tap.type] = site.clock.now();
    await phone.tap(tap);
    phone.stepsUntilKill = Infinity;
    if (!isDone(await phone.view())) await phone.tap(tap);
    phone.close();
  }

  async function live(step: number) {
    const inOutage = step >= outageStep && step < outage.until;
    phone.network = () => (inOutage ? outage.fault : (FAULTS[below(16)] ?? 'fine'));
    const tapping = step === startStep || step === endStep;
    phone.stepsUntilKill = random() < (tapping ? 0.5 : 0.15) ? below(tapping ? 90 : 35) : Infinity;
    drive(phone, STEP_MS, 8 + below(10));
    if (step === startStep)
      await press({ type: 'start', tripId: trip.id }, ({ status }) => status === 'on_trip');
    else if (step === endStep)
      await press({ type: 'end', tripId: trip.id }, ({ trips }) => trips.length === 0);
    else await phone.tick();
  }

  async function finish() {
    await press({ type: 'status', status: 'not_available' }, ({ status }) => status === 'not_available');
    phone.network = 'fine';
    await phone.open();
  }

  return { ...hired, seed, trip, tappedAt, live, finish };
}

/** A few at a time, so that no request waits long enough to time out on a busy machine. */
async function forAll<T, R>(items: T[], work: (item: T) => Promise<R>) {
  const results: R[] = [];
  for (let from = 0; from < items.length; from += 25)
    results.push(...(await Promise.all(items.slice(from, from + 25).map(work))));
  return results;
}

test(
  `${SHIFTS} seeded shifts with lost requests and replies, captive portals, kills and wrong clocks store every Start, End and fix exactly once`,
  { timeout: 300_000 },
  async () => {
    const shifts = await forAll([...Array(SHIFTS).keys()], beginShift);
    site.clock.advance(5 * MINUTE);
    for (let step = 0; step < STEPS; step++) {
      await forAll(shifts, (shift) => shift.live(step));
      site.clock.advance(STEP_MS);
    }
    await forAll(shifts, (shift) => shift.finish());

    const events = await rowsOf(
      site,
      `select trip_id, type, at from events where type in ('trip_started', 'trip_ended') order by type desc`,
    );
    const points = await rowsOf(site, 'select * from location_points order by recorded_at');
    for (const { seed, driver, phone, trip, tappedAt } of shifts) {
      const shift = `seed ${seed}`;
      expect(await phone.view(), shift).toMatchObject({ waitingFixes: 0, waitingTaps: [], refusedTaps: [] });
      expect(phone.updates, shift).toBeNull();

      const taps = events.filter((event) => event.trip_id === trip.id);
      expect(
        taps.map(({ type }) => type),
        shift,
      ).toEqual(['trip_started', 'trip_ended']);
      expect(Math.abs(Date.parse(taps[0].at) - tappedAt.start!), shift).toBeLessThan(2 * MINUTE);
      expect(Math.abs(Date.parse(taps[1].at) - tappedAt.end!), shift).toBeLessThan(2 * MINUTE);

      const taken = onDisk(phone, 'select item from ledger')
        .map(({ item }) => JSON.parse(String(item)))
        .filter(({ type }) => type === 'fix');
      const stored = points.filter((point) => point.driver_id === driver.id);
      expect(
        stored.map((point) => [point.lat, point.trip_id]),
        shift,
      ).toEqual(taken.map((fix) => [fix.lat, fix.tripId]));
      // The car never stands, so a repeated latitude would be one reading stored twice.
      expect(new Set(stored.map(({ lat }) => lat)).size, shift).toBe(stored.length);
      expect(stored.length, `${shift}: only a kill before the write costs a reading`).toBeGreaterThanOrEqual(
        STEPS - phone.kills,
      );
    }
    expect(shifts.reduce((kills, { phone }) => kills + phone.kills, 0)).toBeGreaterThan(SHIFTS);
  },
);
