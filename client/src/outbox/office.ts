import type { Endpoint, Input, Output, Topic } from '@cab/core/api/endpoint';
import { type Problem, Refusal } from '@cab/core/api/problem';
import { z } from 'zod';
import { Unreachable } from '../api/caller.ts';
import { openQueue, type Sender } from './queue.ts';
import type { Row } from './storage.ts';

const ALL = 1_000_000;

/** A write that waits or, with `problem`, one that was refused after waiting. */
export interface UnsentWrite<Meta> {
  clientId: string;
  method: Endpoint['method'];
  path: string;
  topics: readonly Topic[];
  /** The fields by which our server's reply is told from a captive portal's. Null for an empty reply. */
  replyFields: string[] | null;
  input: { params?: Record<string, string>; body?: Record<string, unknown> };
  /** Whatever the screens need to list it, and to bring its typing back. */
  meta: Meta;
  queuedAt: number;
  problem?: Problem;
}

type Verdict<T> = { status: 'saved'; data: T } | { status: 'refused'; problem: Problem };

interface State<Meta> {
  refused: UnsentWrite<Meta>[];
  /** By `clientId`: the version that an earlier waiting edit of the same record led to. */
  versions: Record<string, unknown>;
}

export interface OfficeOutbox<Meta> {
  /** Sends a write, or keeps it on disk: if it gets no verdict, if others wait before it, or if `offline`. */
  send<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    options: { clientId: string; meta: Meta; offline?: boolean; timeoutMs?: number },
  ): Promise<Verdict<Output<E>> | { status: 'queued' }>;
  /** Refused writes, then waiting ones in order. */
  list(): Promise<UnsentWrite<Meta>[]>;
  remove(clientId: string): Promise<void>;
  drainNow(): Promise<unknown>;
  /** Retries by the clock and reports the list at each change, until the function that it returns is called. */
  run(onList: (writes: UnsentWrite<Meta>[]) => void): () => void;
}

/** Throws unless the reply settles the write. */
async function verdictOf<T>(reply: Promise<T>): Promise<Verdict<T>> {
  try {
    return { status: 'saved', data: await reply };
  } catch (error) {
    if (!(error instanceof Refusal) || [401, 408, 429].includes(error.problem.status)) throw error;
    return { status: 'refused', problem: error.problem };
  }
}

function replyFieldsOf({ response }: Endpoint): string[] | null {
  if (!response) return null;
  const fields = response instanceof z.ZodObject ? Object.entries<z.ZodType>(response.shape) : [];
  return fields.filter(([, field]) => !field.safeParse(undefined).success).map(([name]) => name);
}

function endpointOf({ method, path, replyFields }: UnsentWrite<unknown>): Endpoint {
  const response = replyFields
    ? z.looseObject({}).refine((reply) => replyFields.every((field) => field in reply))
    : undefined;
  return { method, path, response, summary: 'A write that waited', access: 'office' };
}

/** The versions with which the writes behind a settled one go up: an edit follows on from the one before it. */
function versionsAfter(
  sent: UnsentWrite<unknown>,
  reply: unknown,
  behind: Row<UnsentWrite<unknown>>[],
  versions: State<unknown>['versions'],
): State<unknown>['versions'] {
  const versionOf = ({ clientId, input }: UnsentWrite<unknown>): unknown =>
    versions[clientId] ?? input.body?.version;
  const saved = z.object({ id: z.string(), version: z.number() }).safeParse(reply).data;
  const base = saved && (versionOf(sent) ?? saved.version - 1);
  return Object.fromEntries(
    behind.map(({ item }) => {
      const follows = saved && item.input.params?.id === saved.id && versionOf(item) === base;
      return [item.clientId, follows ? saved.version : versionOf(item)];
    }),
  );
}

/** `onVerdict` hears what became of each write that had to wait. */
export function openOfficeOutbox<Meta>(
  sender: Sender,
  onVerdict: (write: UnsentWrite<Meta>) => void,
): OfficeOutbox<Meta> {
  const { call, memberId, storage, now } = sender;

  const queue = openQueue<UnsentWrite<Meta>, State<Meta>>(sender, {
    initial: { refused: [], versions: {} },
    rows: ALL,
    dueIn: ({ size }) => (size > 0 ? 0 : Infinity),
    async send({ rows: [first], state: { versions } }) {
      if (!first) return () => ({});
      const { clientId, input } = first.item;
      const version = versions[clientId];
      const followingOn = version === undefined ? input : { ...input, body: { ...input.body, version } };
      const verdict = await verdictOf(call(endpointOf(first.item), followingOn, { clientId, memberId }));
      const write = verdict.status === 'refused' ? { ...first.item, problem: verdict.problem } : first.item;
      onVerdict(write);
      return ({ rows, state }) => {
        const behind = rows.filter(({ seq }) => seq !== first.seq);
        const discarded = behind.length === rows.length;
        return {
          remove: [first],
          state: {
            refused: write.problem && !discarded ? [...state.refused, write] : state.refused,
            versions: versionsAfter(write, 'data' in verdict ? verdict.data : null, behind, state.versions),
          },
        };
      };
    },
  });

  async function list(): Promise<UnsentWrite<Meta>[]> {
    const { rows, state } = await queue.read(ALL);
    return [...state.refused, ...rows.map(({ item }) => item)];
  }

  return {
    list,
    drainNow: queue.drainNow,

    async send(endpoint, input, { clientId, meta, offline, timeoutMs }) {
      if (!offline && (await queue.read()).size === 0) {
        try {
          return await verdictOf(call(endpoint, input, { clientId, memberId, timeoutMs }));
        } catch (error) {
          if (!(error instanceof Unreachable || error instanceof Refusal)) throw error;
        }
      }
      const { method, path, topics = [] } = endpoint;
      const replyFields = replyFieldsOf(endpoint);
      const write = { clientId, method, path, topics, replyFields, input, meta, queuedAt: now() };
      await queue.change(
        ({ rows }) => (rows.some(({ item }) => item.clientId === clientId) ? {} : { add: [write] }),
        ALL,
      );
      return { status: 'queued' };
    },

    remove: (clientId) =>
      queue.change(
        ({ rows, state }) => ({
          remove: rows.filter(({ item }) => item.clientId === clientId),
          state: { refused: state.refused.filter((write) => write.clientId !== clientId) },
        }),
        ALL,
      ),

    run(onList) {
      let running = true;
      const report = (): void => void list().then((writes) => running && onList(writes));
      const stopListening = storage.onChange(report);
      void queue.resume();
      const stopDraining = queue.keepDraining();
      report();
      return () => {
        running = false;
        stopListening();
        stopDraining();
      };
    },
  };
}
