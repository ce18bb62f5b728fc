import { limits } from '@cab/core/api/limits';
import { createLog } from '@cab/server/http/log';
import { afterAll, expect, test } from 'vitest';
import { busyFirm } from '../support/busy-firm.ts';
import { startServer } from '../support/server.ts';
import { rowsOf, signIn } from '../support/site.ts';

const logged = [];
const server = await startServer({ log: createLog('debug', { write: (line) => logged.push(line) }) });
afterAll(server.close);
const firm = await busyFirm(server, 'Private');

const get = (url, headers = {}) => server.api.app.inject({ url: `/api/v1${url}`, headers });
const post = (url, body, type = 'application/json') =>
  server.api.app.inject({
    method: 'POST',
    url: `/api/v1${url}`,
    body,
    headers: { ...firm.owner.headers, 'content-type': type },
  });

test.each([
  ['too large', () => post('/cars', JSON.stringify({ plate: 'a'.repeat(limits.bodyBytes) })), 413, '256 kB'],
  ['too deep', () => post('/cars', '['.repeat(50_000) + ']'.repeat(50_000)), 400, '8 levels'],
  ['not JSON', () => post('/cars', '{"plate":'), 400, 'JSON'],
  ['of another type', () => post('/cars', 'plate=1', 'text/plain'), 415, 'Unsupported'],
  [
    'too long in one field',
    () => post('/customers', JSON.stringify({ name: 'a'.repeat(121) })),
    400,
    '120 characters',
  ],
  ['for no route', () => get('/nowhere'), 404, 'not found'],
  ['for a broken address', () => get('/trips/%E0%A4%A'), 400, 'not a valid url'],
])('a request that is %s gets a problem that names the cause', async (_what, request, status, cause) => {
  const reply = await request();
  expect(reply.headers['content-type']).toContain('application/problem+json');
  expect(reply.json()).toMatchObject({ status, detail: expect.stringContaining(cause) });
});

test("a session's 601st request in a minute is refused, and no other session's", async () => {
  const { headers } = await signIn(server);
  const replies = await Promise.all(Array.from({ length: 601 }, () => get('/cars', headers)));
  expect(
    replies
      .filter((reply) => reply.statusCode === 429)
      .map((reply) => Number(reply.headers['retry-after']) > 0),
  ).toEqual([true]);
  expect((await get('/cars', firm.owner.headers)).statusCode).toBe(200);
});

test('while the database is slow, requests past the limit get 503 with Retry-After at once', async () => {
  const { crossingPool } = server.database;
  const held = await Promise.all(
    Array.from({ length: crossingPool.options.max }, () => crossingPool.connect()),
  );
  const replies = Array.from({ length: limits.requestsInFlight + 1 }, async () => get('/health'));
  const first = await Promise.race(replies);
  held.forEach((connection) => connection.release());
  expect([first.statusCode, first.json().code, first.headers['retry-after']]).toEqual([
    503,
    'overloaded',
    '2',
  ]);
  await Promise.all(replies);
  expect((await get('/health')).statusCode).toBe(200);
});

test.each([
  ['/api/docs', "script-src 'self';"],
  ['/api/v1/ping', "default-src 'none';"],
])('every reply forbids plain HTTP, inline scripts and other hosts: %s', async (path, policy) => {
  const { headers } = await server.api.app.inject(path);
  expect(headers['strict-transport-security']).toMatch(/max-age=\d{8}/);
  expect(headers['content-security-policy']).toContain(policy);
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*/);
});

test('the API reference lists every endpoint', async () => {
  const { paths } = (await server.api.app.inject('/api/docs/json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.api.endpoints.length);
});

test('the log holds no token, code, phone number, address or position, also when errors quote them', async () => {
  await rowsOf(
    server,
    'alter table trips add check (false) not valid; alter table location_points add check (false) not valid',
  );
  await Promise.allSettled([
    firm.book(),
    firm.send(firm.fix(null)),
    get('/geo/search?q=Private'),
    fetch(`${server.url}/join/Private`),
  ]);
  await server.mailbox.close();
  await post('/auth/code', JSON.stringify({ email: 'private@example.com' }));

  const log = logged.join('');
  expect(log).toMatch(/server_fault[^]*could not be mailed/);
  expect(log).not.toMatch(/private|@example|2079460|52\.612/i);
  for (const secret of [firm.owner.token, firm.driver.token, server.mailbox.codeFor(firm.owner.email)])
    expect(log).not.toContain(secret);
});
