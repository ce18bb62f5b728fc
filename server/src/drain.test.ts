import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { createConnection } from 'node:net';
import { text } from 'node:stream/consumers';
import { startServer } from '@cab/test/support/server';
import { expect, test } from 'vitest';

test('a stopping server answers the request that it has, and waits for no connection without one', async () => {
  const server = await startServer();
  const listener = server.api.app.server;
  const spare = text(createConnection(listener.address().port, '127.0.0.1'));
  await once(listener, 'connection');
  const slow = request(`${server.url}/api/v1/nothing`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    agent: new Agent({ keepAlive: true }),
  });
  slow.write('{');
  await once(listener, 'request');

  const stopped = server.close();
  await expect.poll(() => listener.listening).toBe(false);
  const [reply] = await once(slow.end('}'), 'response');
  expect(reply.resume().statusCode).toBe(404);
  expect(await spare).toBe('');
  await stopped;
});
