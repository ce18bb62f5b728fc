import { once } from 'node:events';
import { createConnection, createServer } from 'node:net';
import { createThrowawayDatabase, dropDatabase } from '@cab/dev/database/throwaway';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../db/connection.ts';
import { listen } from './listen.ts';

const databaseUrl = await createThrowawayDatabase();
const sender = await connect(databaseUrl);
afterAll(() => sender.end().then(() => dropDatabase(databaseUrl)));

/** The way to the database, with the pair of sockets of each connection in reach. */
async function startRelay() {
  const links = [];
  const relay = createServer((near) => {
    const far = createConnection(sender.port, sender.host);
    near.on('error', () => {}).on('close', () => far.destroy());
    near.pipe(far.on('error', () => {})).pipe(near);
    links.push({ near, far });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return {
    links,
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
  };
}

test.each([
  ['is cut', ({ near }) => near.destroy()],
  ['falls silent', ({ near, far }) => far.unpipe(near)],
])('a listening connection that %s is noticed and replaced', async (_fault, harm) => {
  const { url, links } = await startRelay();
  const listener = { onListening: vi.fn(), onDelivery: vi.fn(), onLost: vi.fn() };
  const calls = (name) => expect.poll(() => listener[name].mock.calls.length, { timeout: 30_000 });
  const stop = new AbortController();
  onTestFinished(() => stop.abort());
  void listen(url, listener, stop.signal);
  await calls('onListening').toBe(1);

  harm(links[0]);
  await calls('onListening').toBe(2);
  expect(listener.onLost).toHaveBeenCalledOnce();
  await sender.query("notify live, '0 office\t{}'");
  await calls('onDelivery').toBe(1);
});
