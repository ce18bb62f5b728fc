import { once } from 'node:events';
import { API_ROOT } from '@cab/core/api/endpoint';
import { live, type LiveMessage } from '@cab/core/live/messages';
import { WebSocket } from 'ws';

type MessageOf<Type> = Extract<LiveMessage, { type: Type }>;

/** Opens `/live` as a session. Fails if the handshake is refused, and does not wait for `ready`. */
export async function connectSocket(site: { url: string }, { headers }: { headers: Record<string, string> }) {
  const raw = new WebSocket(site.url + API_ROOT + live.path, { headers });
  const messages: LiveMessage[] = [];
  const taken = new Set<LiveMessage>();
  raw.on('message', (json) => messages.push(JSON.parse(String(json))));
  const closed = new Promise<{ code: number; reason: string }>((resolve) =>
    raw.on('close', (code, reason) => resolve({ code, reason: String(reason) })),
  );
  await once(raw, 'open');

  /** The oldest matching message that no earlier call has taken, waiting for it if need be. */
  async function next<Type extends LiveMessage['type']>(
    type: Type,
    matches: (message: MessageOf<Type>) => unknown = () => true,
  ) {
    const signal = AbortSignal.timeout(20_000);
    for (;;) {
      const found = messages.find(
        (one) => one.type === type && !taken.has(one) && matches(one as MessageOf<Type>),
      );
      if (found) {
        taken.add(found);
        return found as MessageOf<Type>;
      }
      await once(raw, 'message', { signal }).catch(() => {
        throw new Error(
          `No such "${type}" message came. Heard: ${messages.map((one) => one.type).join(', ')}`,
        );
      });
    }
  }

  return { raw, messages, next, closed, close: () => raw.terminate() };
}

/** A socket that is `ready`: it will hear every change from now on. */
export async function openSocket(...to: Parameters<typeof connectSocket>) {
  const socket = await connectSocket(...to);
  await socket.next('ready');
  return socket;
}
