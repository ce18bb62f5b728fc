import { drivers } from '@cab/core/fleet/drivers';
import { getTrip, listTrips } from '@cab/core/trips/endpoints';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { refusalOf } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);
const { owner, inviteDriver } = await registerFirm(server);

test('null leaves an optional field out, and a required one is still asked for', async () => {
  expect((await inviteDriver({ licenceNo: null })).licenceNo).toBe('');
  expect((await refusalOf(inviteDriver({ name: null }))).errors).toEqual({
    name: "Enter the driver's name.",
  });
});

test('in a change, null clears a text that may be empty and is refused for one that may not', async () => {
  const { id } = await inviteDriver({ licenceNo: 'TEST 1' });
  const change = (body) => owner.call(drivers.update, { params: { id }, body });
  expect((await change({ licenceNo: null })).licenceNo).toBe('');
  expect(await refusalOf(change({ name: null }))).toMatchObject({ status: 400 });
});

test('an empty filter is no filter, and an id that is none is not found', async () => {
  expect((await owner.call(listTrips, { query: { state: '', from: '' } })).items).toEqual([]);
  expect(await refusalOf(owner.call(getTrip, { params: { id: 'nope' } }))).toMatchObject({ status: 404 });
});
