import { once } from 'node:events';
import { limits } from '@cab/core/api/limits';
import { signOut } from '@cab/core/auth/schema';
import { drivers } from '@cab/core/fleet/drivers';
import { HEARTBEAT_MS } from '@cab/core/live/messages';
import { registerFirm } from '@cab/test/support/firm';
import { assignTrip, roadFrom, upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { rowsOf, signIn } from '@cab/test/support/site';
import { connectSocket, openSocket } from '@cab/test/support/socket';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { runWithin } from '../db/statement.ts';
import { notify } from './notify.ts';

const server = await startServer();
afterAll(server.close);
const firm = await registerFirm(server);
const { acrossCompanies } = server.database;

const news = (...topics) => ({ type: 'changed', topics });
const tell = (message, { company } = firm, queries = acrossCompanies) =>
  notify(runWithin(queries), [{ companyId: company.id, to: 'everyone', message }]);

/** The kinds of message that a socket has had, once all that was committed so far has reached it. */
async function heardBy(socket, own = firm) {
  const mark = crypto.randomUUID();
  await tell(news(mark), own);
  await socket.next('changed', ({ topics }) => topics[0] === mark);
  return new Set(socket.messages.map(({ type }) => type)).difference(
    new Set(['ready', 'changed', 'heartbeat']),
  );
}

test('the office hears its company, a driver only their own trips and alerts, and a stranger nothing', async () => {
  const [driver, colleague, rival] = [
    await firm.addDriver(),
    await firm.addDriver(),
    await registerFirm(server),
  ];
  const sessions = [firm.owner, driver, colleague, rival.owner];
  const [office, own, other, stranger] = await Promise.all(sessions.map((one) => openSocket(server, one)));
  await assignTrip(firm, driver.id, server.clock.at());
  await upload(driver, [roadFrom(server.clock.now()).fix(0, 0)]);
  expect([...(await heardBy(office))]).toEqual(expect.arrayContaining(['trip', 'event', 'positions']));
  expect((await heardBy(own)).difference(new Set(['event']))).toEqual(new Set(['trip', 'alert']));
  expect(await heardBy(other)).toEqual(new Set());
  expect(await heardBy(stranger, rival)).toEqual(new Set());
});

test('only a member opens a socket', async () => {
  await expect(connectSocket(server, { headers: {} })).rejects.toThrow('401');
  await expect(connectSocket(server, await signIn(server))).rejects.toThrow('403');
});

test('a message of any size and script arrives whole, and one that is rolled back never does', async () => {
  const socket = await openSocket(server, firm.owner);
  const undone = await acrossCompanies.startTransaction().execute();
  await tell(news('undone'), firm, undone);
  await undone.rollback().execute();
  const long = [news('🚕 0 東京\n'.repeat(9000)), news('x'.repeat(50_000))];
  await Promise.all(long.map((message) => tell(message)));
  expect([await socket.next('changed'), await socket.next('changed')]).toEqual(expect.arrayContaining(long));
});

test("removing a driver closes their socket at once, and signing out closes only that session's", async () => {
  const driver = await firm.addDriver();
  const tablet = await signIn(server, driver.email);
  const [onPhone, onTablet] = [await openSocket(server, driver), await openSocket(server, tablet)];
  await tablet.call(signOut);
  expect(await onTablet.closed).toMatchObject({ code: 1008 });
  expect(await heardBy(onPhone)).toEqual(new Set());
  await firm.owner.call(drivers.remove, { params: { id: driver.id } });
  await onPhone.closed;
  expect(onPhone.messages.at(-1)).toEqual({ type: 'access_ended' });
});

test('after a gap in listening, sockets are told to fetch again, and those whose access ended are closed', async () => {
  const driver = await firm.addDriver();
  const [office, removed] = [await openSocket(server, firm.owner), await openSocket(server, driver)];
  await rowsOf(server, 'delete from members where driver_id = $1', driver.id);
  await rowsOf(server, "notify live, '0 garbled'");
  await office.next('ready');
  await removed.closed;
  expect(removed.messages).toEqual([{ type: 'ready' }, { type: 'access_ended' }]);
  expect(await heardBy(office)).toEqual(new Set());
});

test('access that ends during the handshake closes the socket before it hears anything', async () => {
  const driver = await firm.addDriver();
  const sockets = server.api.app.websocketServer;
  const upgrade = sockets.handleUpgrade.bind(sockets);
  vi.spyOn(sockets, 'handleUpgrade').mockImplementationOnce(async (...handshake) => {
    await rowsOf(server, 'delete from members where driver_id = $1', driver.id);
    upgrade(...handshake);
  });
  const socket = await connectSocket(server, driver);
  await socket.closed;
  expect(socket.messages).toEqual([{ type: 'access_ended' }]);
});

test('a session past its limit of sockets is refused with the reason', async () => {
  const driver = await firm.addDriver();
  await Promise.all(Array.from({ length: limits.socketsPerSession }, () => openSocket(server, driver)));
  const { closed } = await connectSocket(server, driver);
  expect(await closed).toEqual({ code: 1008, reason: expect.stringContaining('20 sockets') });
});

test('a socket that reads nothing is dropped, and the others go on', async () => {
  const own = await registerFirm(server);
  const accepted = once(server.api.app.websocketServer, 'connection');
  const [slow, quick] = [await openSocket(server, own.owner), await openSocket(server, own.owner)];
  const [slowAtServer] = await accepted;
  slow.raw.pause();
  while (slowAtServer.readyState === slowAtServer.OPEN) {
    expect(slowAtServer.bufferedAmount).toBeLessThan(limits.socketBacklogBytes + 600_000);
    await tell(news('x'.repeat(500_000)), own);
    await quick.next('changed');
  }
  slow.close();
  expect(await heardBy(quick, own)).toEqual(new Set());
});

test('a socket gets heartbeats, and is dropped when it stops answering', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(vi.useRealTimers);
  const accepted = once(server.api.app.websocketServer, 'connection');
  const socket = await openSocket(server, firm.owner);
  const [atServer] = await accepted;
  for (let beat = 0; beat < 3; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await Promise.all([socket.next('heartbeat'), once(atServer, 'pong')]);
  }
  vi.advanceTimersByTime(2 * HEARTBEAT_MS);
  expect(await socket.closed).toMatchObject({ code: 1006 });
});

test('shutting down waits for no socket that is deaf to it', { timeout: 20_000 }, async () => {
  const leaving = await startServer();
  const { owner } = await registerFirm(leaving);
  const [polite, deaf] = [await openSocket(leaving, owner), await openSocket(leaving, owner)];
  deaf.raw.pause();
  await leaving.close();
  deaf.close();
  expect((await polite.closed).code).not.toBe(1006);
});
