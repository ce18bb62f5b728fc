import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Stands between servers and their database, so that a test can cut or stall the line. */
export async function startDatabaseRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let held: (() => void)[] | null = null;
  const pass = (step: () => void) => (held ? held.push(step) : step());

  function forward(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => pass(() => to.write(bytes)));
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      pass(() => to.end());
    });
  }

  const relay = createServer((server) => {
    const database = connect(Number(target.port || 5432), target.hostname);
    forward(server, database);
    forward(database, server);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const url = new URL(target);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: url.href,
    cut,
    stall: () => void (held = []),
    resume() {
      const steps = held ?? [];
      held = null;
      steps.forEach((step) => step());
    },
    close() {
      cut();
      relay.close();
    },
  };
}
