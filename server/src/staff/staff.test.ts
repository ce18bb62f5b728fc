import { deleteAccount, getMe } from '@cab/core/auth/schema';
import { listStaff, removeStaff, updateStaff } from '@cab/core/staff/schema';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { refusalOf, rowsOf } from '@cab/test/support/site';
import { openSocket } from '@cab/test/support/socket';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

test('the last owner can neither leave, step down nor delete their account', async () => {
  const { owner, addStaff } = await registerFirm(server);
  await addStaff('dispatcher');
  const params = { id: (await owner.call(getMe)).member.id };
  for (const leave of [
    () => owner.call(removeStaff, { params }),
    () => owner.call(updateStaff, { params, body: { role: 'dispatcher' } }),
    () => owner.call(deleteAccount),
  ]) {
    expect((await refusalOf(leave())).code).toBe('last_owner');
  }
});

test('two owners who remove each other at once leave one', async () => {
  const { owner, company, addStaff } = await registerFirm(server);
  const second = await addStaff('owner');
  const { member } = await owner.call(getMe);
  await Promise.allSettled([
    owner.call(removeStaff, { params: { id: second.id } }),
    second.call(removeStaff, { params: { id: member.id } }),
  ]);
  const left =
    'select role from members join companies c on c.id = company_id and owner_user_id = user_id where c.id = $1';
  expect(await rowsOf(server, left, company.id)).toEqual([{ role: 'owner' }]);
});

test('the company passes to another owner when its founder deletes their account', async () => {
  const { owner, addStaff } = await registerFirm(server);
  const heir = await addStaff('owner');
  await owner.call(deleteAccount);
  const { user, company } = await heir.call(getMe);
  expect(company.ownerUserId).toBe(user.id);
  expect((await heir.call(listStaff)).items).toMatchObject([{ email: heir.email }]);
});

test('a removed dispatcher loses access at once, on an open socket too', async () => {
  const { owner, addStaff } = await registerFirm(server);
  const dispatcher = await addStaff();
  const socket = await openSocket(server, dispatcher);
  await owner.call(removeStaff, { params: { id: dispatcher.id } });
  await socket.closed;
  expect((await dispatcher.call(getMe)).company).toBeNull();
});

test('the 501st member of staff is refused', async () => {
  const { company, addStaff } = await registerFirm(server);
  const invite =
    "insert into members (company_id, role, name) select $1, 'dispatcher', n from generate_series(3, 500) n";
  await rowsOf(server, invite, company.id);
  await addStaff();
  expect((await refusalOf(addStaff())).code).toBe('too_many_staff');
});
