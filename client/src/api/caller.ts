import { API_ROOT, type Endpoint, type Input, type Output } from '@cab/core/api/endpoint';
import { problem, Refusal } from '@cab/core/api/problem';

const USUAL_TIMEOUT_MS = 15_000;

/** No verdict came: no network, a time-out, a 5xx, or a reply that is not our server's. Trying again is right. */
export class Unreachable extends Error {
  constructor(cause: unknown) {
    super("The server can't be reached.", { cause });
  }
}

export interface Connection {
  /** Without a trailing slash. */
  serverUrl: string;
  /** Null in a browser, whose session is a cookie. */
  token(): Promise<string | null> | string | null;
  fetch?: typeof fetch;
}

interface CallOptions {
  /** Makes a write safe to repeat, and becomes the id of the record that it creates. */
  clientId?: string;
  /** The server answers 401 if the session is no longer this member's, so a queue never goes to another company. */
  memberId?: string;
  timeoutMs?: number;
}

/** Resolves with the reply, or throws a `Refusal` (4xx) or `Unreachable`. */
export type Call = <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions,
) => Promise<Output<E>>;

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

/** The path and query string of a call. */
export function pathOf<E extends Endpoint>(endpoint: E, input: Input<E>): string {
  const { params, query } = input as Parts;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query ?? {})) {
    if (value !== undefined && value !== null) search.append(name, String(value));
  }
  return `${API_ROOT}${path}?${search.toString()}`.replace(/\?$/, '');
}

async function readReply(endpoint: Endpoint, reply: Response): Promise<unknown> {
  if (reply.status >= 400 && reply.status < 500) throw new Refusal(problem.parse(await reply.json()));
  if (reply.ok && endpoint.response) return endpoint.response.parse(await reply.json());
  if (reply.status !== 204) throw new Error(`Status ${reply.status}: ${await reply.text()}`);
  return undefined;
}

export function createCaller({ serverUrl, token, fetch: send }: Connection): Call {
  return async (endpoint, input, { clientId, memberId, timeoutMs = USUAL_TIMEOUT_MS } = {}) => {
    const { body } = input as Parts;
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const bearer = await token();
      const headers: Record<string, string> = { accept: 'application/json' };
      if (bearer) headers.authorization = `Bearer ${bearer}`;
      if (clientId) headers['idempotency-key'] = clientId;
      if (memberId) headers['member-id'] = memberId;
      if (body) headers['content-type'] = endpoint.upload ? 'application/octet-stream' : 'application/json';
      const reply = await (send ?? fetch)(serverUrl + pathOf(endpoint, input), {
        method: endpoint.method,
        headers,
        body: endpoint.upload ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
        signal: timeout.signal,
      });
      return (await readReply(endpoint, reply)) as Output<typeof endpoint>;
    } catch (error) {
      throw error instanceof Refusal ? error : new Unreachable(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
