import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND } from '@cab/core/time/calendar';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { openDepot } from '../phone/depot.ts';
import { type System, SYSTEMS } from '../phone/doubles/hardware.ts';

const { site, hire } = await openDepot();

/** Drives a recording as one trip, with the app closed, and gives the distance that the server stores. */
async function replay(name: string, system: System) {
  const recording = parse(readFileSync(join(process.env.REAL_DATA!, 'gps', `${name}.csv`)), {
    columns: true,
    cast: true,
  }).map((row) => ({
    time: Date.parse(row.time),
    position: {
      lat: row.lat,
      lng: row.lng,
      speedMs: row.speed_ms || 0,
      headingDeg: row.heading || 0,
      accuracyM: row.accuracy_m || undefined,
    },
  }));
  const { phone, startTrip } = await hire(system, { position: recording[0].position });
  const trip = await startTrip();
  phone.close();
  for (const [index, { time, position }] of recording.slice(1).entries()) {
    site.clock.advance(time - recording[index].time);
    phone.position = position;
    await phone.tick();
  }
  site.clock.advance(SECOND);
  await phone.open();
  await phone.tap({ type: 'end', tripId: trip.id });
  return (await trip.read()).distanceKm;
}

describe.each(SYSTEMS)('through the tracker on %s', (system) => {
  test('a real drive of 42.4 km ends within 2% of that', async ({ annotate }) => {
    const km = await replay('envirocar-verden-1', system);
    await annotate(`${km} km`);
    expect(Math.abs(km / 42.4 - 1)).toBeLessThan(0.02);
  });

  test('a real phone lying still gains no distance', async () => {
    expect(await replay('stationary-phone-2', system)).toBe(0);
  });
});
