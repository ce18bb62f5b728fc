import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Makes a stopping server wait for requests only. Node closes the connections that are between requests, but waits for
 * one that falls idle later, and for one never used, such as a browser's spare or what `fetch` opens after an abort.
 */
export function drainOnClose(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  const watch = (socket: Socket): void => void sockets.add(socket.on('close', () => sockets.delete(socket)));
  app.server.on('connection', watch).on('secureConnection', watch);
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}
