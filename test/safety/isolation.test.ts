import { deleteCompany } from '@cab/core/companies/schema';
import { getMe } from '@cab/core/auth/schema';
import { markAlertsRead } from '@cab/core/alerts/schema';
import { companyTables, probeWall } from '@cab/server/db/wall';
import { buildServer } from '@cab/server/server';
import { afterAll, expect, test } from 'vitest';
import { busyFirm, rowsOfCompany } from '../support/busy-firm.ts';
import { startServer } from '../support/server.ts';
import { rowsOf, signIn } from '../support/site.ts';
import { connectSocket, openSocket } from '../support/socket.ts';
import { idFor, nameOf, send, shapesOf } from './requests.ts';

const server = await startServer();
afterAll(server.close);
const { endpoints } = server.api;
const [home, foreign] = await Promise.all([busyFirm(server, 'Homely'), busyFirm(server, 'Faraway')]);

async function callersOf(firm) {
  const as = (name, session, ...may) => ({ name, headers: session.headers, may: ['public', ...may] });
  return [
    as('nobody', { headers: {} }),
    as('a user with no company', await signIn(server), 'user'),
    as('a removed driver', firm.removedDriver, 'user'),
    as('a driver', firm.driver, 'user', 'member', 'driver'),
    as('another driver', firm.otherDriver, 'user', 'member', 'driver'),
    as('a dispatcher', firm.dispatcher, 'user', 'member', 'office'),
    as('an owner', firm.owner, 'user', 'member', 'office', 'owner'),
  ];
}
const CHANGE_THE_CALLER = ['DELETE /auth/session', 'DELETE /me', 'POST /companies'];
const homeCallers = await callersOf(home);

const withoutIdsOrTimes = (text) => text.replace(/[\da-f-]{36}|[\d-]{10}T[\d:.]+Z/g, '');

test('only these routes are open to anyone outside the office, and only these are closed to a dispatcher', () => {
  const open = (access) =>
    endpoints
      .filter((endpoint) => endpoint.access === access)
      .map(nameOf)
      .sort();
  expect(
    Object.fromEntries(
      ['public', 'user', 'member', 'driver', 'owner'].map((access) => [access, open(access)]),
    ),
  ).toEqual({
    public: [
      'GET /health',
      'GET /map/coverage',
      'GET /map/fonts/:font/:range',
      'GET /map/tiles/:z/:x/:y',
      'GET /ping',
      'GET /server',
      'POST /auth/code',
      'POST /auth/session',
    ],
    user: ['DELETE /auth/session', 'DELETE /me', 'GET /me', 'POST /companies', 'POST /join'],
    member: [
      'GET /alerts',
      'GET /geo/reverse',
      'GET /geo/search',
      'GET /live',
      'GET /trips',
      'GET /trips/:id',
      'GET /trips/:id/events',
      'GET /trips/:id/points',
      'POST /alerts/read',
    ],
    driver: ['POST /sync'],
    owner: [
      'DELETE /company',
      'DELETE /staff/:id',
      'GET /company/export',
      'GET /staff',
      'PATCH /company',
      'PATCH /staff/:id',
      'POST /staff',
      'POST /staff/:id/invite',
    ],
  });
});

async function tryForeignIds(endpoint, { fields, request }, caller) {
  for (const { path } of fields.filter((field) => field.schema.format === 'uuid')) {
    const withId = (id) => send(server, endpoint, request(home, { [path]: id }), caller.headers);
    const [known, unknown] = [
      await withId(idFor(foreign, endpoint, path)),
      await withId(crypto.randomUUID()),
    ];
    const attempt = `${caller.name}, with a foreign ${path}`;
    expect(known.text, attempt).not.toContain('Faraway');
    expect(known.status, attempt).toBe(path === 'params.id' ? 404 : unknown.status);
    if (known.status >= 400 || endpoint.method === 'GET')
      expect(withoutIdsOrTimes(known.text), attempt).toBe(withoutIdsOrTimes(unknown.text));
  }
}

test.each(endpoints.map((endpoint) => [nameOf(endpoint), endpoint]))(
  "%s admits only its callers, and neither shows nor changes another company's or driver's data",
  async (name, endpoint) => {
    const before = await rowsOfCompany(server, foreign.company.id);
    const callers = CHANGE_THE_CALLER.includes(name)
      ? await callersOf(await busyFirm(server, 'Passing'))
      : homeCallers;
    for (const shape of shapesOf(endpoint)) {
      for (const caller of callers) {
        const allowed = caller.may.includes(endpoint.access);
        for (const accept of endpoint.method === 'GET'
          ? ['application/json', 'text/csv']
          : ['application/json']) {
          const ask = (firm) => send(server, endpoint, shape.request(firm), { ...caller.headers, accept });
          const { status, text } = await ask(foreign);
          if (!allowed) expect(status, caller.name).toBe(caller.name === 'nobody' ? 401 : 403);
          else
            expect(text, caller.name).not.toMatch(/Faraway|wrong_role|no_membership|signed_out|server_fault/);
          if (caller.name === 'another driver' && !CHANGE_THE_CALLER.includes(name)) {
            expect((await ask(home)).text, caller.name).not.toMatch(/Homely (Passenger|Airport)|52\.612345/);
          }
        }
        if (allowed) await tryForeignIds(endpoint, shape, caller);
      }
    }
    expect(await rowsOfCompany(server, foreign.company.id)).toEqual(before);
  },
);

test("a socket opens for members only, and carries nothing of another company's or driver's", async () => {
  for (const outsider of homeCallers.slice(0, 3))
    await expect(connectSocket(server, outsider)).rejects.toThrow(/40[13]/);
  const bystanders = [home.owner, home.dispatcher, home.driver, foreign.otherDriver];
  const [office, ...sockets] = await Promise.all(
    [foreign.owner, ...bystanders].map((session) => openSocket(server, session)),
  );

  const { id: tripId } = await foreign.book();
  await foreign.send({ type: 'start', tripId }, foreign.fix(tripId), { type: 'end', tripId });
  await Promise.all([
    office.next('positions'),
    office.next('trip', ({ trip }) => trip.state === 'completed'),
  ]);
  for (const [index, socket] of sockets.entries()) {
    // Messages keep their order, so once this one has come nothing older is on its way.
    await bystanders[index].call(markAlertsRead);
    await socket.next('changed');
    expect(socket.messages.filter(({ type }) => !['ready', 'heartbeat'].includes(type))).toEqual([
      { type: 'changed', topics: ['alerts'] },
    ]);
  }
});

test('a query that forgets its company still sees, changes and adds to one company only', async () => {
  await server.database.inCompany(home.company.id, async (tx) => {
    for (const { name } of await companyTables(tx)) {
      const seen = await tx.selectFrom(name).select('companyId').distinct().execute();
      expect(
        seen.filter(({ companyId }) => companyId !== home.company.id),
        name,
      ).toEqual([]);
    }
    expect(await tx.updateTable('companies').set({ currency: 'GBP' }).returning('id').execute()).toEqual([
      { id: home.company.id },
    ]);
  });
  const word = { companyId: foreign.company.id, word: 'planted', customerId: foreign.trip.customerId };
  await expect(
    server.database.inCompany(home.company.id, (tx) => tx.insertInto('customerWords').values(word).execute()),
  ).rejects.toThrow('row-level security');
});

test("the server won't start with a company table unprotected, or a route that declares no access", async () => {
  await rowsOf(server, 'alter table trips no force row level security');
  await expect(probeWall(server.database)).rejects.toThrow('trips');
  await rowsOf(server, 'alter table trips force row level security');
  await probeWall(server.database);

  const { app } = await buildServer(server.api.services);
  app.get('/forgotten', () => 'open');
  await expect(app.ready()).rejects.toThrow('/forgotten does not declare who may call it');
  await app.close();
});

test('deleting a company removes all of it and nothing else', async () => {
  const doomed = await busyFirm(server, 'Doomed');
  const socket = await openSocket(server, doomed.driver);
  const kept = await rowsOfCompany(server, foreign.company.id);
  await doomed.owner.call(deleteCompany, { body: { name: 'doomed cabs' } }, crypto.randomUUID());

  await socket.closed;
  expect((await doomed.driver.call(getMe)).company).toBeNull();
  for (const { tablename } of await rowsOf(
    server,
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    expect(
      await rowsOf(
        server,
        `select t::text from ${tablename} t where t::text ~* $1`,
        `doomed|${doomed.company.id}`,
      ),
    ).toEqual([]);
  }
  expect(await rowsOfCompany(server, foreign.company.id)).toEqual(kept);
});
