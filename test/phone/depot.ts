import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getMe } from '@cab/core/auth/schema';
import { drivers } from '@cab/core/fleet/drivers';
import { METRES_PER_DEGREE } from '@cab/core/geo/earth';
import { SECOND } from '@cab/core/time/calendar';
import { createTrip, getTimeline, getTrip } from '@cab/core/trips/endpoints';
import { afterAll } from 'vitest';
import { type Firm, newPhone, registerFirm } from '../support/firm.ts';
import { startServer } from '../support/server.ts';
import { rowsOf } from '../support/site.ts';
import { newHardware, type System } from './doubles/hardware.ts';
import { type Phone, phoneWith } from './phone.ts';

/** Moves a phone north. */
export function drive(phone: Phone, ms: number, speedMs: number) {
  const { lat, lng, accuracyM } = phone.position;
  const moving = speedMs > 0 && { speedMs, headingDeg: 2 };
  phone.position = { lat: lat + (speedMs * ms) / SECOND / METRES_PER_DEGREE, lng, accuracyM, ...moving };
}

/** The real server with one firm, whose drivers carry simulated phones. It closes with the test file. */
export async function openDepot(options?: Parameters<typeof startServer>[0]) {
  const site = await startServer(options);
  const firm = await registerFirm(site);
  const folder = mkdtempSync(join(tmpdir(), 'cab-phones-'));
  const phones: Phone[] = [];
  afterAll(async () => {
    for (const phone of phones) phone.kill();
    rmSync(folder, { recursive: true });
    await site.close();
  });

  function buyPhone(system: System) {
    const phone = phoneWith(newHardware(system, mkdtempSync(join(folder, system)), site.url, site.clock.now));
    phones.push(phone);
    return phone;
  }

  /** A driver who has joined and signed in, with the app open. */
  async function hire(system: System, settings: Partial<Phone> = {}, { owner, addDriver }: Firm = firm) {
    const session = await addDriver();
    const driver = { ...session, memberId: (await session.call(getMe)).member!.id };
    const phone = Object.assign(buyPhone(system), settings);
    await phone.signIn(driver);

    async function assign(fields = {}) {
      const customer = { name: 'Test Customer A', phone: newPhone() };
      const stops = { pickupText: '12 High Street', dropText: 'Wrenford Airport' };
      const body = { customer, ...stops, scheduledAt: site.clock.at(), driverId: driver.id, ...fields };
      const { id, version } = await owner.call(createTrip, { body });
      const params = { id };
      return {
        id,
        version,
        params,
        read: () => owner.call(getTrip, { params }),
        events: async () => (await owner.call(getTimeline, { params })).items.map(({ type }) => type),
      };
    }

    return {
      driver,
      phone,
      assign,
      /** The driver as the office sees them. */
      marker: () => owner.call(drivers.get, { params: { id: driver.id } }),
      points: () =>
        rowsOf(site, 'select * from location_points where driver_id = $1 order by recorded_at', driver.id),

      async startTrip() {
        const trip = await assign();
        await phone.open();
        await phone.tap({ type: 'start', tripId: trip.id });
        return trip;
      },

      /** Lets time pass, parked or at a speed. */
      async pass(ms: number, speedMs = 0, stepMs = SECOND) {
        for (let passed = 0; passed < ms; passed += stepMs) {
          site.clock.advance(stepMs);
          drive(phone, stepMs, speedMs);
          await phone.tick();
        }
        // Or on a quick machine the next tap's own fix would share the last reading's millisecond.
        site.clock.advance(1);
      },
    };
  }

  return { site, firm, buyPhone, hire };
}

/** The milliseconds between each moment and the next. */
export function gapsBetween(moments: (string | number)[]) {
  const times = moments.map((moment) => new Date(moment).getTime());
  return times.slice(1).map((time, index) => time - times[index]!);
}
