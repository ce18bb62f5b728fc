import { listAlerts } from '@cab/core/alerts/schema';
import { startMorning } from '@cab/test/support/dispatch';
import { startServer } from '@cab/test/support/server';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

test('a decline can be listed apart from routine alerts', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const trip = await firm.book({ driverId: driver.id });
  for (const tap of ['decline', 'start']) await firm.tap(driver, tap, trip);
  const types = async (query) =>
    (await firm.owner.call(listAlerts, { query })).items.map(({ data }) => data.type);
  expect(await types({ routine: false })).toEqual(['trip_declined']);
  expect(await types({ routine: true })).toEqual(['trip_started']);
  expect(await types({})).toEqual(['trip_started', 'trip_declined']);
});
