import { problemOf } from '@cab/core/api/problem';
import { getMe } from '@cab/core/auth/schema';
import { cars } from '@cab/core/fleet/cars';
import { createTrip, getTrip, updateTrip } from '@cab/core/trips/endpoints';
import { memoryStorage } from '@cab/dev/phone/memory-storage';
import { newPhone, registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { afterAll, expect, test } from 'vitest';
import { createCaller } from '../api/caller.ts';
import { openOfficeOutbox } from './office.ts';

const site = await startServer();
afterAll(site.close);
const { owner } = await registerFirm(site);
const memberId = (await owner.call(getMe)).member!.id;

const noNetwork = () => Promise.reject(new TypeError('Network request failed'));
const problem = (status: number) => async () => Response.json(problemOf(status, 'any', 'Any.'), { status });
const newCar = () => ({ body: { plate: crypto.randomUUID().slice(0, 8), model: 'Test Saloon', seats: 4 } });
const booking = {
  customer: { name: 'Test Customer A', phone: newPhone() },
  ...{ pickupText: '12 High Street', dropText: 'Wrenford Airport', scheduledAt: site.clock.at() },
};

function openDesk(send: typeof fetch) {
  const network = { send };
  const call = createCaller({
    serverUrl: site.url,
    token: () => owner.token,
    fetch: (...request) => network.send(...request),
  });
  const sender = { serverUrl: site.url, memberId, storage: memoryStorage(), call, now: Date.now };
  const outbox = () => openOfficeOutbox(sender, () => {});
  return {
    outbox,
    write: (endpoint, input, clientId = crypto.randomUUID()) =>
      outbox().send(endpoint, input, { clientId, meta: { typing: input.body } }),
    reconnect: () => void (network.send = fetch),
  };
}

test('a write that reaches the server gets its verdict at once, and nothing is kept', async () => {
  const { write, outbox } = openDesk(fetch);
  const car = newCar();
  expect(await write(cars.create, car)).toMatchObject({ status: 'saved', data: { seats: 4 } });
  expect(await write(cars.create, car)).toMatchObject({ status: 'refused', problem: { status: 409 } });
  expect(await outbox().list()).toEqual([]);
});

test.for([
  ['no network', noNetwork],
  ['a lost reply', (url, init) => fetch(url, init).then(noNetwork)],
  ['a captive portal’s page', async () => new Response('<html>Sign in</html>')],
  ['a captive portal’s JSON', async () => Response.json({ captive: true })],
  ...[408, 429, 500, 503].map((status) => [`a ${status}`, problem(status)]),
])('%s is no verdict: the write waits, and is then saved once under its clientId', async ([, fault]) => {
  const { write, outbox, reconnect } = openDesk(fault);
  const [car, id] = [newCar(), crypto.randomUUID()];
  expect(await write(cars.create, car, id)).toEqual({ status: 'queued' });
  await write(cars.create, car, id);
  await outbox().drainNow();
  expect(await outbox().list()).toEqual([expect.not.objectContaining({ problem: expect.anything() })]);
  reconnect();
  await outbox().drainNow();
  expect(await outbox().list()).toEqual([]);
  expect(await owner.call(cars.get, { params: { id } })).toMatchObject({ model: 'Test Saloon' });
});

test('waiting edits follow on from each other, and a later write waits its turn', async () => {
  const { write, outbox, reconnect } = openDesk(noNetwork);
  const params = { id: crypto.randomUUID() };
  await write(createTrip, { body: booking }, params.id);
  await write(updateTrip, { params, body: { version: 1, notes: 'First', passengers: 2 } });
  await write(updateTrip, { params, body: { version: 1, notes: 'Second' } });
  reconnect();
  expect(await write(updateTrip, { params, body: { version: 1, notes: 'Third' } })).toEqual({
    status: 'queued',
  });
  await outbox().drainNow();
  expect(await outbox().list()).toEqual([]);
  expect(await owner.call(getTrip, { params })).toMatchObject({ notes: 'Third', passengers: 2, version: 4 });
});

test('a write that is refused later comes back with its typing, and blocks none behind it', async () => {
  const { write, outbox, reconnect } = openDesk(noNetwork);
  const { id, version } = await owner.call(createTrip, { body: booking });
  await write(updateTrip, { params: { id }, body: { version, notes: 'Mine' } });
  await write(cars.create, newCar());
  await owner.call(updateTrip, { params: { id }, body: { version, notes: 'Theirs' } });
  reconnect();
  await outbox().drainNow();
  const unsent = await outbox().list();
  expect(unsent).toMatchObject([{ problem: { status: 409 }, meta: { typing: { notes: 'Mine' } } }]);
  await outbox().remove(unsent[0]!.clientId);
  expect(await outbox().list()).toEqual([]);
});
