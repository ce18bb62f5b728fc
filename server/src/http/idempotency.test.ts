import { registerCompany } from '@cab/core/companies/schema';
import { cars } from '@cab/core/fleet/cars';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { refusalOf, signIn } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

const car = (plate) => ({ body: { plate, model: 'Test Saloon', seats: 4 } });

test('a write sent many times at once makes one record, whose id is the key', async () => {
  const { owner } = await registerFirm(server);
  const key = crypto.randomUUID();
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => owner.call(cars.create, car('A1'), key)),
  );
  expect(new Set(replies.map(({ id }) => id))).toEqual(new Set([key]));
  expect((await owner.call(cars.list)).items).toHaveLength(1);
});

test('a repeat gets the first outcome, a refusal too, and the corrected write may keep its key', async () => {
  const { owner, addCar } = await registerFirm(server);
  const taken = await addCar({ plate: 'A1' });
  const [key, removal] = [crypto.randomUUID(), crypto.randomUUID()];
  const first = await refusalOf(owner.call(cars.create, car('A1'), key));
  await owner.call(cars.remove, { params: taken }, removal);
  expect(await owner.call(cars.remove, { params: taken }, removal)).toEqual({ archived: false });
  expect(await refusalOf(owner.call(cars.create, car('A1'), key))).toEqual(first);
  expect((await owner.call(cars.create, car('A2'), key)).plate).toBe('A2');
});

test('other details under the key of a saved write are refused, not dropped', async () => {
  const { owner } = await registerFirm(server);
  await owner.call(cars.create, car('A1'), 'any-text');
  expect((await refusalOf(owner.call(cars.create, car('A2'), 'any-text'))).code).toBe('key_reused');
});

test("another company's key gives nothing away", async () => {
  const [one, other] = [await registerFirm(server), await registerFirm(server)];
  const key = crypto.randomUUID();
  await one.owner.call(cars.create, car('A1'), key);
  expect(await other.owner.call(cars.create, car('B2'), key)).toMatchObject({
    plate: 'B2',
    companyId: other.company.id,
  });
});

test('registering twice with one key gives the same company', async () => {
  const user = await signIn(server);
  const body = { name: 'Test Cabs', phone: '(410) 555-0142', country: 'us', timezone: 'America/New_York' };
  const company = await user.call(registerCompany, { body }, 'key');
  expect(company).toMatchObject({
    phone: '+14105550142',
    country: 'US',
    currency: 'USD',
    distanceUnit: 'mi',
  });
  expect(await user.call(registerCompany, { body }, 'key')).toEqual(company);
});
