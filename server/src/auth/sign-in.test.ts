import { limits } from '@cab/core/api/limits';
import { deleteAccount, getMe, join, signOut } from '@cab/core/auth/schema';
import { registerCompany } from '@cab/core/companies/schema';
import { drivers } from '@cab/core/fleet/drivers';
import { DAY, MINUTE } from '@cab/core/time/calendar';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { forgetRateLimits, newEmail, refusalOf, rowsOf, signIn } from '@cab/test/support/site';
import { connectSocket } from '@cab/test/support/socket';
import { afterAll, expect, test, vi } from 'vitest';

const server = await startServer({ environment: { TRUST_PROXY: '127.0.0.1' } });
afterAll(server.close);

const OWNER = '192.0.2.1';
const STRANGER = '192.0.2.2';

function post(path, body, client = OWNER, headers = {}) {
  return fetch(`${server.url}/api/v1${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': client, ...headers },
    body: JSON.stringify(body),
  });
}

async function askForCode(email = newEmail(), client = OWNER) {
  expect((await post('/auth/code', { email }, client)).status).toBe(204);
  return { email, code: server.mailbox.codeFor(email) };
}

const tryCode = async (body, client) => (await post('/auth/session', body, client)).status;
const wrong = ({ email, code }) => ({ email, code: code === '00000000' ? '00000001' : '00000000' });

test('an address ignores case and outer spaces, and a code spaces and dashes', async () => {
  await post('/auth/code', { email: '  Mixed.Case@Example.com ' });
  const code = server.mailbox.codeFor('mixed.case@example.com');
  expect(
    await tryCode({ email: 'MIXED.case@example.com', code: ` ${code.slice(0, 4)} - ${code.slice(4)}` }),
  ).toBe(200);
});

test('a code works once, and for 10 minutes', async () => {
  const once = await askForCode();
  expect((await Promise.all([tryCode(once), tryCode(once)])).sort()).toEqual([200, 401]);
  const late = await askForCode();
  server.clock.advance(10 * MINUTE);
  expect(await tryCode(late)).toBe(401);
});

test('the fifth try may be the right one, and 200 parallel guesses use up all five', async () => {
  const typed = await askForCode();
  for (let tries = 0; tries < 4; tries++) await tryCode(wrong(typed));
  expect(await tryCode(typed)).toBe(200);

  const guessed = await askForCode();
  await Promise.all(Array.from({ length: 200 }, () => tryCode(wrong(guessed))));
  expect(await rowsOf(server, 'select max(attempts) from sign_in_codes')).toEqual([{ max: 5 }]);
  expect(await tryCode(guessed)).toBe(401);
});

test('a client gets one code a minute and five an hour for an address', async () => {
  const { email } = await askForCode();
  const again = await post('/auth/code', { email });
  expect([again.status, Number(again.headers.get('retry-after')) <= 60]).toEqual([429, true]);
  const statuses = [];
  for (let minute = 1; minute <= 5; minute++) {
    await rowsOf(server, "delete from rate_limits where key like 'code-minute%'");
    statuses.push((await post('/auth/code', { email })).status);
  }
  expect(statuses).toEqual([204, 204, 204, 204, 429]);
});

test("a stranger who asks for codes and guesses can't lock the owner out", async () => {
  const owners = await askForCode();
  await askForCode(owners.email, STRANGER);
  for (let tries = 0; tries < 10; tries++) await tryCode(wrong(owners), STRANGER);
  expect(await tryCode(owners)).toBe(200);
});

test('a phone that changes network between asking and typing signs in', async () => {
  expect(await tryCode(await askForCode(), '2001:db8::1')).toBe(200);
});

test('a depot of 50 phones behind one router signs in and joins', async () => {
  const firm = await registerFirm(server);
  const joined = await Promise.all(
    Array.from({ length: 50 }, async () => {
      const { token } = await (await post('/auth/session', await askForCode())).json();
      const { inviteCode } = await firm.inviteDriver();
      return (await post('/join', { code: inviteCode }, OWNER, { authorization: `Bearer ${token}` })).status;
    }),
  );
  expect(new Set(joined)).toEqual(new Set([200]));
});

test('guessing invite codes is stopped after ten', async () => {
  const user = await signIn(server);
  const statuses = [];
  for (let guess = 0; guess < 11; guess++)
    statuses.push((await refusalOf(user.call(join, { body: { code: 'AAAAAAAA' } }))).status);
  expect(statuses).toEqual([...Array(10).fill(404), 429]);
});

test('the database holds neither a code nor a token', async () => {
  const { code } = await askForCode();
  const { token } = await signIn(server);
  const stored = JSON.stringify(
    await rowsOf(server, 'select s::text from sessions s union all select c::text from sign_in_codes c'),
  );
  for (const secret of [code, token, Buffer.from(token).toString('hex')])
    expect(stored).not.toContain(secret);
});

test('a session lasts 90 days from its last use', async () => {
  const user = await signIn(server);
  for (const days of [89, 89]) {
    server.clock.advance(days * DAY);
    expect((await user.call(getMe)).user.email).toBe(user.email);
  }
  server.clock.advance(91 * DAY);
  expect((await refusalOf(user.call(getMe))).status).toBe(401);
});

test("a browser gets an HttpOnly cookie, which another site's page can't write or listen with", async () => {
  const { owner } = await registerFirm(server);
  const reply = await post('/auth/session', { ...(await askForCode(owner.email)), cookie: true }, OWNER, {
    origin: server.url,
  });
  expect(await reply.json()).toEqual({});
  const [setCookie] = reply.headers.getSetCookie();
  expect(setCookie).toMatch(/HttpOnly/);

  const from = (origin) => ({ cookie: setCookie.split(';')[0], ...(origin && { origin }) });
  const write = async (origin) => (await post('/alerts/read', {}, OWNER, from(origin))).status;
  expect([await write(server.url), await write('https://other.example'), await write()]).toEqual([
    204, 403, 403,
  ]);
  await expect(connectSocket(server, { headers: from('https://other.example') })).rejects.toThrow('403');
  (await connectSocket(server, { headers: from(server.url) })).close();
});

test('a user belongs to one company at a time, also when both requests come at once', async () => {
  const firm = await registerFirm(server);
  const { inviteCode: code } = await firm.inviteDriver();
  expect((await refusalOf(firm.owner.call(join, { body: { code } }))).status).toBe(409);

  const user = await signIn(server);
  const both = await Promise.allSettled([
    user.call(join, { body: { code } }),
    user.call(registerCompany, { body: firm.company }),
  ]);
  expect(both.flatMap((one) => one.reason?.problem.code ?? [])).toEqual(['already_member']);
});

test('signing out makes a driver Not Available only on the device that tracks', async () => {
  const firm = await registerFirm(server);
  const older = await firm.addDriver();
  const newer = await signIn(server, older.email);
  const status = async () => (await firm.owner.call(drivers.get, { params: { id: older.id } })).status;
  await older.call(signOut);
  expect(await status()).toBe('available');
  await newer.call(signOut);
  expect(await status()).toBe('not_available');
  expect((await refusalOf(newer.call(getMe))).status).toBe(401);
});

test("deleting a driver's account removes the address and leaves the company its record", async () => {
  const firm = await registerFirm(server);
  const driver = await firm.addDriver();
  await driver.call(deleteAccount, {}, crypto.randomUUID());
  expect(await rowsOf(server, 'select from users where email = $1', driver.email)).toEqual([]);
  expect(await firm.owner.call(drivers.get, { params: { id: driver.id } })).toMatchObject({
    userId: null,
    status: 'not_available',
  });
});

test('a code works as soon as its mail is there, before the mail server has answered', async () => {
  const email = newEmail();
  let status;
  vi.spyOn(server.api.services.mailer, 'send').mockImplementationOnce(async ({ text }) => {
    status = await tryCode({ email, code: text.match(/\d{8}/)[0] });
  });
  await post('/auth/code', { email });
  expect(status).toBe(200);
});

test('a new code replaces the last one, unless it could not be mailed', async () => {
  const [replaced, kept] = [await askForCode(), await askForCode()];
  await forgetRateLimits(server);
  await askForCode(replaced.email);
  vi.spyOn(server.api.services.mailer, 'send').mockRejectedValueOnce(new Error('down'));
  expect((await post('/auth/code', { email: kept.email })).status).toBe(503);
  expect([await tryCode(replaced), await tryCode(kept)]).toEqual([401, 200]);
});

test("drivers who sign in and join leave their network's allowance to the next", async () => {
  const firm = await registerFirm(server);
  await forgetRateLimits(server);
  async function signInAndJoin() {
    const { token } = await (await post('/auth/session', await askForCode())).json();
    const { inviteCode } = await firm.inviteDriver();
    return (await post('/join', { code: inviteCode }, OWNER, { authorization: `Bearer ${token}` })).status;
  }
  await signInAndJoin();
  await rowsOf(server, 'update rate_limits set points = points * $1', limits.signInCodes.perClientHourly * 2);
  expect(await signInAndJoin()).toBe(200);
});

test("all of a driver's devices can sign out at once", async () => {
  const { email } = await (await registerFirm(server)).addDriver();
  const devices = [];
  while (devices.length < 5) devices.push(await signIn(server, email));
  const outcomes = await Promise.allSettled(devices.map((device) => device.call(signOut)));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toEqual([]);
});
