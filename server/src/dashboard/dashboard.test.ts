import { getDashboard } from '@cab/core/dashboard/schema';
import { startMorning } from '@cab/test/support/dispatch';
import { startServer } from '@cab/test/support/server';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

test('a new company has zero counts, no drivers and no cars', async () => {
  const firm = await startMorning(server);
  expect(await firm.owner.call(getDashboard)).toEqual({
    today: '2031-07-14',
    drivers: { available: 0, on_trip: 0, not_available: 0 },
    trips: { unassigned: 0, assigned: 0, started: 0, completed: 0, cancelled: 0 },
    events: [],
    hasDrivers: false,
    hasCars: false,
  });
});

test("the dashboard counts the company's own today, and gives the last ten Starts and Ends", async () => {
  // It is 21:00 there.
  const firm = await startMorning(server, { timezone: 'Pacific/Auckland' });
  const driver = await firm.addDriver();
  await Promise.all([firm.inviteDriver(), firm.addCar()]);
  await firm.book({ scheduledAt: firm.inMinutes(170) });
  await firm.book({ scheduledAt: firm.inMinutes(190) });
  for (let count = 1; count <= 6; count++) {
    const trip = await firm.book({ driverId: driver.id, dropText: `Stop ${count}` });
    await firm.tap(driver, 'start', trip);
    if (count < 6) await firm.tap(driver, 'end', trip);
  }
  const { events, ...counts } = await firm.owner.call(getDashboard);
  expect(counts).toMatchObject({
    drivers: { available: 0, on_trip: 1, not_available: 1 },
    trips: { unassigned: 1, assigned: 0, started: 1, completed: 5, cancelled: 0 },
    hasDrivers: true,
    hasCars: true,
  });
  expect(events).toHaveLength(10);
  expect(events[0]).toMatchObject({ type: 'trip_started', dropText: 'Stop 6', driverName: driver.name });
});
