import { setTimeout as pause } from 'node:timers/promises';
import { Unreachable } from '@cab/client/api/caller';
import { sync } from '@cab/core/sync/schema';
import { createTrip } from '@cab/core/trips/endpoints';
import { type Firm, newPhone } from '../support/firm.ts';
import { fixAt, stamped } from '../support/road.ts';
import { sessionWith } from '../support/site.ts';

/** A dispatcher and a driver, several times over, who book and drive trips and repeat whatever gets no answer. */
export async function startLoad(firm: Firm, urls: string[], pairs: number) {
  const acknowledged = { trips: [] as string[], fixes: [] as string[] };
  const tally = { writes: 0, unanswered: 0 };
  let running = true;

  async function insist({ token }, endpoint, input, clientId?: string) {
    for (;;) {
      await pause(110);
      try {
        const url = urls[(tally.writes + tally.unanswered) % urls.length];
        const reply = await sessionWith({ url }, token).call(endpoint, input, clientId);
        tally.writes++;
        return reply;
      } catch (error) {
        if (!(error instanceof Unreachable)) throw error;
        tally.unanswered++;
      }
    }
  }

  async function work([dispatcher, driver]) {
    const customer = { name: 'Test Customer', phone: newPhone() };
    while (running) {
      const tripId = crypto.randomUUID();
      const body = {
        customer,
        pickupText: 'Here',
        dropText: 'There',
        scheduledAt: new Date().toISOString(),
        driverId: driver.id,
      };
      await insist(dispatcher, createTrip, { body }, tripId);
      acknowledged.trips.push(tripId);
      const fix = fixAt({ lat: 52.6, lng: -0.9 }, { tripId, speedKmh: 30 });
      for (const step of [{ type: 'start' }, fix, fix, fix, { type: 'end' }]) {
        const item = stamped({ tripId, ...step });
        const { results } = await insist(driver, sync, { body: { permission: 'always', items: [item] } });
        if (results[0].outcome === 'refused') throw new Error(JSON.stringify([item, results]));
        if (step === fix) acknowledged.fixes.push(item.clientId);
      }
    }
  }

  const people = await Promise.all(
    Array.from({ length: pairs }, () => Promise.all([firm.addStaff(), firm.addDriver()])),
  );
  const finished = Promise.all(people.map(work));
  return {
    tally,
    /** Lets each trip end, and gives all that the servers acknowledged. */
    async stop() {
      running = false;
      await finished;
      return acknowledged;
    },
  };
}
