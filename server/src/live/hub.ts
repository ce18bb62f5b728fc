import { limits } from '@cab/core/api/limits';
import type { LiveMessage } from '@cab/core/live/messages';
import type { WebSocket } from '@fastify/websocket';
import type { MemberCaller } from '../http/find-caller.ts';
import { addressOf, type Audience, type Delivery } from './notify.ts';
import { closeSocket, forward, keepAlive, send } from './socket.ts';
import type { Admission } from './still-admitted.ts';

interface Subscriber extends Admission {
  socket: WebSocket;
  addresses: string[];
  /** Its access has been checked since the last gap, so an end to it would have been heard. */
  cleared: boolean;
}

/** This process's sockets. */
interface Hub {
  subscribe(socket: WebSocket, caller: MemberCaller): void;
  deliver(delivery: Delivery): void;
  /** Holds every socket silent, because messages are being missed. */
  pause(): void;
  /** Closes the sockets whose access has ended, and tells the others to fetch again. */
  resume(): void;
  close(): void;
}

const ACCESS_ENDED = JSON.stringify({ type: 'access_ended' } satisfies LiveMessage);

export function createHub(stillAdmitted: (admission: Admission) => Promise<boolean>): Hub {
  const subscribers = new Set<Subscriber>();
  const byAddress = new Map<string, Set<Subscriber>>();
  /** Stands for one unbroken spell of listening. */
  let spell: symbol | undefined;

  function forget(subscriber: Subscriber): void {
    subscribers.delete(subscriber);
    for (const address of subscriber.addresses) {
      const hearers = byAddress.get(address);
      if (hearers?.delete(subscriber) && hearers.size === 0) byAddress.delete(address);
    }
  }

  function endAccess(subscriber: Subscriber): void {
    forget(subscriber);
    forward(subscriber.socket, ACCESS_ENDED);
    closeSocket(subscriber.socket, 'accessEnded');
  }

  // The handshake's own check is not enough: access may have ended between it and the subscription.
  async function clear(subscriber: Subscriber): Promise<void> {
    const asked = spell;
    try {
      if (!(await stillAdmitted(subscriber))) return endAccess(subscriber);
    } catch {
      return closeSocket(subscriber.socket, 'tryAgain');
    }
    if (!spell || spell !== asked) return;
    subscriber.cleared = true;
    send(subscriber.socket, { type: 'ready' });
  }

  return {
    subscribe(socket, { sessionId, member: { id: memberId, companyId, driverId } }) {
      const open = byAddress.get(addressOf(companyId, { sessionId }))?.size ?? 0;
      if (open >= limits.socketsPerSession) return closeSocket(socket, 'tooMany');
      const audiences: Audience[] = [
        'everyone',
        driverId ? { driverId } : 'office',
        { memberId },
        { sessionId },
      ];
      const addresses = audiences.map((audience) => addressOf(companyId, audience));
      const subscriber = { socket, sessionId, memberId, addresses, cleared: false };
      subscribers.add(subscriber);
      for (const address of addresses)
        byAddress.set(address, (byAddress.get(address) ?? new Set()).add(subscriber));
      socket.on('close', () => forget(subscriber));
      keepAlive(socket);
      void clear(subscriber);
    },
    deliver({ address, json }) {
      const hearers = byAddress.get(address);
      if (!hearers) return;
      if (json === ACCESS_ENDED) return hearers.forEach(endAccess);
      for (const { cleared, socket } of hearers) if (cleared) forward(socket, json);
    },
    pause() {
      spell = undefined;
      for (const subscriber of subscribers) subscriber.cleared = false;
    },
    resume() {
      spell = Symbol();
      for (const subscriber of subscribers) void clear(subscriber);
    },
    close() {
      for (const { socket } of subscribers) closeSocket(socket, 'shuttingDown');
    },
  };
}
