import { checkAssignment, suggestDrivers } from '@cab/core/trips/suggestions';
import { startMorning } from '@cab/test/support/dispatch';
import { latitudeAt, roadFrom, upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

test('Available drivers come first, then those free of warnings, then the nearest, each with the reason', async () => {
  const firm = await startMorning(server, { distanceUnit: 'km' });
  async function driverAt(name: string, metres: number, seats = 4) {
    const driver = await firm.addDriver({ name });
    await firm.addCar({ defaultDriverId: driver.id, seats });
    await upload(driver, [roadFrom(server.clock.now()).fix(metres, 0)]);
    return driver;
  }
  await firm.pick(await driverAt('Test Off', 10), 'not_available');
  await firm.pick(await driverAt('Test Hailed', 20), 'on_trip');
  await driverAt('Test Small', 30, 2);
  await firm.book({ driverId: (await driverAt('Test Booked', 40)).id, scheduledAt: firm.inMinutes(10) });
  await driverAt('Test Far', 5000);
  const near = await driverAt('Test Near', 1200);
  const earlier = await firm.book({ driverId: near.id });
  for (const type of ['start', 'end']) await firm.tap(near, type, earlier);
  firm.wait(2);

  const query = { pickupLat: latitudeAt(0), pickupLng: -1, passengers: 3 };
  const suggested = async (more = {}) =>
    (await firm.owner.call(suggestDrivers, { query: { ...query, ...more } })).items;
  const items = await suggested();
  expect(items.map(({ name }) => name.slice(5))).toEqual(['Near', 'Far', 'Small', 'Booked', 'Hailed', 'Off']);
  expect(items[0]!.reason).toBe('1.2 km away · last trip 2 min ago · 4 seats');
  expect(await suggested({ limit: 2 })).toEqual(items.slice(0, 2));

  firm.wait(10);
  expect(await suggested({ q: 'far' })).toMatchObject([
    { name: 'Test Far', reason: 'No trip yet · 4 seats' },
  ]);
});

test('the form is warned of a clash for the driver or the car, of too few seats and of an off-duty driver', async () => {
  const firm = await startMorning(server);
  const [day, night] = [
    await firm.addDriver({ name: 'Test Day' }),
    await firm.inviteDriver({ name: 'Test Night' }),
  ];
  const car = await firm.addCar({ plate: 'AB12 CDE', defaultDriverId: day.id });
  const trip = await firm.book({ driverId: day.id });
  const warnings = async (more: object) => {
    const query = { carId: car.id, scheduledAt: firm.inMinutes(70), ...more };
    return (await firm.owner.call(checkAssignment, { query })).items.map(({ message }) => message);
  };

  expect(await warnings({ driverId: day.id })).toEqual(['Test Day has a trip at 11:00 from 12 High Street.']);
  expect(await warnings({ driverId: night.id, passengers: 6 })).toEqual([
    "Test Night is off duty and won't be alerted.",
    'AB12 CDE has a trip at 11:00 from 12 High Street.',
    'AB12 CDE has 4 seats for 6 passengers.',
  ]);
  expect(await warnings({ driverId: day.id, tripId: trip.id })).toEqual([]);
  expect(await warnings({ driverId: day.id, scheduledAt: firm.inMinutes(120) })).toEqual([]);

  await firm.tap(day, 'start', trip);
  firm.wait(200);
  expect(await warnings({ driverId: day.id, scheduledAt: undefined })).toEqual([
    'Test Day is on a trip to Airport.',
  ]);
});
