import { limits } from '@cab/core/api/limits';
import { HEARTBEAT_MS, type LiveMessage } from '@cab/core/live/messages';
import { SECOND } from '@cab/core/time/calendar';
import type { WebSocket } from '@fastify/websocket';

const farewells = {
  shuttingDown: { code: 1001, reason: 'The server is shutting down.' },
  accessEnded: { code: 1008, reason: 'Your access has ended.' },
  tooMany: { code: 1008, reason: `A session may have ${limits.socketsPerSession} sockets open at most.` },
  tryAgain: { code: 1013, reason: "The database can't be reached just now." },
};

/** A socket that can't keep up is dropped, so that memory stays bounded. Its client connects and fetches again. */
export function forward(socket: WebSocket, json: string): void {
  if (socket.bufferedAmount > limits.socketBacklogBytes) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(json);
}

export function send(socket: WebSocket, message: LiveMessage): void {
  forward(socket, JSON.stringify(message));
}

/** Says why, and hangs up on a client that does not answer. */
export function closeSocket(socket: WebSocket, why: keyof typeof farewells): void {
  socket.close(farewells[why].code, farewells[why].reason);
  setTimeout(() => socket.terminate(), SECOND).unref();
}

/** Lets each end notice that the other is gone. Each socket has its own timer, so that thousands never beat at once. */
export function keepAlive(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    // A browser answers pings, but does not show them to the page.
    send(socket, { type: 'heartbeat' });
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
}
