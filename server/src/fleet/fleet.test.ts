import { getMe, join } from '@cab/core/auth/schema';
import { cars } from '@cab/core/fleet/cars';
import { clockOff, drivers, renewInvite } from '@cab/core/fleet/drivers';
import { listAlerts } from '@cab/core/alerts/schema';
import { DAY } from '@cab/core/time/calendar';
import { registerFirm } from '@cab/test/support/firm';
import { roadFrom, upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { refusalOf, signIn } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

test("a driver's number is read by the company's country and stored in E.164", async () => {
  const firm = await registerFirm(server, { country: 'DE', timezone: 'Europe/Berlin' });
  expect((await firm.inviteDriver({ phone: '0341 9876543' })).phone).toBe('+493419876543');
  expect((await firm.inviteDriver({ phone: '0044 20 7946 0123' })).phone).toBe('+442079460123');
  expect(await refusalOf(firm.inviteDriver({ phone: '12345' }))).toMatchObject({
    status: 400,
    errors: { phone: expect.any(String) },
  });
});

test('a driver who joins is Available, and the invite works once, in any case', async () => {
  const firm = await registerFirm(server);
  const { inviteCode } = await firm.inviteDriver();
  expect(inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  const code = `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase();
  const me = await (await signIn(server)).call(join, { body: { code } });
  expect(me.driver).toMatchObject({ status: 'available', inviteCode: null, userId: me.user.id });
  expect((await refusalOf((await signIn(server)).call(join, { body: { code } }))).code).toBe(
    'unknown_invite',
  );
});

test('an invite expires after 7 days, and can be renewed', async () => {
  const firm = await registerFirm(server);
  const { id, inviteCode } = await firm.inviteDriver();
  server.clock.advance(7 * DAY + 1000);
  const user = await signIn(server);
  expect((await refusalOf(user.call(join, { body: { code: inviteCode } }))).code).toBe('unknown_invite');
  const renewed = await firm.owner.call(renewInvite, { params: { id } });
  expect((await user.call(join, { body: { code: renewed.inviteCode } })).driver.id).toBe(id);
});

test('a new invite keeps a lost phone out, also after its driver joins again', async () => {
  const firm = await registerFirm(server);
  const lost = await firm.addDriver();
  const { inviteCode, status } = await firm.owner.call(renewInvite, { params: { id: lost.id } });
  expect(status).toBe('not_available');
  await (await signIn(server, lost.email)).call(join, { body: { code: inviteCode } });
  expect((await refusalOf(lost.call(getMe))).status).toBe(401);
});

test('ab-12 cd and AB12CD are the same plate, within one company', async () => {
  const firm = await registerFirm(server);
  const car = await firm.addCar({ plate: 'ab-12 cd' });
  expect(await refusalOf(firm.addCar({ plate: 'AB12CD' }))).toMatchObject({
    status: 409,
    code: 'plate_taken',
    recordId: car.id,
  });
  expect((await (await registerFirm(server)).addCar({ plate: 'AB12CD' })).plate).toBe('AB12CD');
});

test("naming a car's default driver gives them the car, and others may share it", async () => {
  const firm = await registerFirm(server);
  const day = await firm.inviteDriver();
  const car = await firm.addCar({ defaultDriverId: day.id });
  const night = await firm.inviteDriver({ carId: car.id });
  expect((await firm.owner.call(drivers.get, { params: { id: day.id } })).carPlate).toBe(car.plate);
  expect(night.carId).toBe(car.id);

  expect(await firm.owner.call(cars.remove, { params: { id: car.id } })).toEqual({ archived: false });
  expect((await firm.owner.call(drivers.list)).items.map((driver) => driver.carId)).toEqual([null, null]);
});

test('lists are alphabetical, paged, and searched by name, number or plate', async () => {
  const firm = await registerFirm(server);
  for (const name of ['Test Zed', 'test Émile', 'Test Bo']) await firm.inviteDriver({ name });
  await firm.inviteDriver({ name: 'Test Al', phone: '0161 496 0000' });
  await firm.addCar({ plate: 'L-TX 4711' });
  const names = async (query) =>
    (await firm.owner.call(drivers.list, { query })).items.map((driver) => driver.name);

  const { nextCursor } = await firm.owner.call(drivers.list, { query: { limit: 2 } });
  expect(await names({ cursor: nextCursor })).toEqual(['test Émile', 'Test Zed']);
  expect(await names({ q: 'EMI te' })).toEqual(['test Émile']);
  for (const q of ['0161 496', '+44 161', '4960000']) expect(await names({ q })).toEqual(['Test Al']);
  for (const q of ['ltx47', '4711', 'l-tx'])
    expect((await firm.owner.call(cars.list, { query: { q } })).items).toHaveLength(1);
});

test('the office can clock a driver off, and the driver is told', async () => {
  const firm = await registerFirm(server);
  const driver = await firm.addDriver();
  expect((await firm.owner.call(clockOff, { params: { id: driver.id } })).status).toBe('not_available');
  expect((await driver.call(listAlerts)).items).toMatchObject([{ data: { type: 'clocked_off' } }]);
});

test("a driver's first status stands, though a slow clock dates it before they joined", async () => {
  const driver = await (await registerFirm(server)).addDriver();
  const road = roadFrom(server.clock.now());
  expect((await upload(driver, [road.status('not_available', -90)])).driver.status).toBe('not_available');
  expect((await upload(driver, [road.status('on_trip', -100)])).driver.status).toBe('not_available');
});

test('desks that hand cars round and remove them at once neither deadlock nor leave a driver a removed car', async () => {
  const { owner, addCar, inviteDriver } = await registerFirm(server);
  const refusals = [];
  for (let round = 0; round < 8; round++) {
    const [day, night] = [await inviteDriver(), await inviteDriver()];
    const [one, two] = [
      await addCar({ defaultDriverId: day.id }),
      await addCar({ defaultDriverId: night.id }),
    ];
    const outcomes = await Promise.allSettled([
      owner.call(cars.update, { params: one, body: { defaultDriverId: night.id } }),
      owner.call(cars.update, { params: two, body: { defaultDriverId: day.id } }),
      owner.call(drivers.update, { params: day, body: { carId: two.id } }),
      owner.call(cars.remove, { params: two }),
      owner.call(drivers.remove, { params: night }),
    ]);
    refusals.push(...outcomes.flatMap(({ reason }) => reason?.problem.status ?? []));
    expect((await owner.call(drivers.get, { params: day })).carId).not.toBe(two.id);
  }
  expect(refusals.filter((status) => status !== 404)).toEqual([]);
});
