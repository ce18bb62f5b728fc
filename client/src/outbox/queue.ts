import { Refusal } from '@cab/core/api/problem';
import { MINUTE, SECOND } from '@cab/core/time/calendar';
import { type Call, Unreachable } from '../api/caller.ts';
import type { Change, OutboxStorage, Snapshot } from './storage.ts';

/** Whose queue it is, and how it reaches the disk and the server. */
export interface Sender {
  serverUrl: string;
  memberId: string;
  storage: OutboxStorage;
  call: Call;
  now: () => number;
}

export interface Progress {
  /** Attempts in a row that got no verdict, and when the last one ended. */
  failed: { times: number; at: number } | null;
  /** The server no longer takes this session as this member. */
  paused: boolean;
}

type Decide<Item, State> = (snapshot: Snapshot<Item, State & Progress>) => Change<Item, State>;

/** What differs between a driver's queue and the office's. */
interface Plan<Item, State> {
  initial: State;
  /** How many of the oldest items `send` and its verdicts look at. */
  rows: number;
  /** Milliseconds until a request is wanted: Infinity for never. */
  dueIn(snapshot: Snapshot<Item, State>): number;
  /** Makes one request, and says what its verdicts change. Throws if there were none. */
  send(snapshot: Snapshot<Item, State & Progress>): Promise<Decide<Item, State>>;
}

export interface Queue<Item, State> {
  read(rows?: number): Promise<Snapshot<Item, State & Progress>>;
  change(decide: Decide<Item, State>, rows?: number): Promise<void>;
  /** Sends all that is due, and gives the milliseconds until more is. */
  drain(): Promise<number>;
  /** The same, without waiting out the last failure. */
  drainNow(): Promise<number>;
  /** Lifts the pause of a 401. */
  resume(): Promise<void>;
  /** Makes one request if the queue is paused, and lifts the pause only if that gets its verdicts. */
  probe(): Promise<void>;
  /** Resolves once no request is on its way. */
  settled(): Promise<void>;
  /** Drains by the clock, until the function that it returns is called. */
  keepDraining(): () => void;
}

/** What is left of a wait. Nothing is, if the clock has been put back since it began. */
export function waitLeft(waitMs: number, since: number, now: number): number {
  return now < since ? 0 : Math.max(0, since + waitMs - now);
}

function backoffLeft({ failed }: Progress, now: number): number {
  return failed ? waitLeft(Math.min(2 ** failed.times * SECOND, MINUTE), failed.at, now) : 0;
}

export function openQueue<Item, State extends object>(
  { serverUrl, memberId, storage, now }: Sender,
  plan: Plan<Item, State>,
): Queue<Item, State> {
  type Known = Snapshot<Item, State & Progress>;
  const name = `${serverUrl} ${memberId}`;
  const known = (stored: Snapshot): Known =>
    ({ ...stored, state: { ...plan.initial, failed: null, paused: false, ...stored.state } }) as Known;
  const read = async (rows = 0): Promise<Known> => known(await storage.read(name, rows));
  const change = (decide: (snapshot: Known) => Change, rows = 0): Promise<void> =>
    storage.change(name, rows, (stored) => decide(known(stored)));

  async function attempt(): Promise<void> {
    try {
      const settle = await plan.send(await read(plan.rows));
      await change((snapshot) => {
        const settled = settle(snapshot);
        return { ...settled, state: { ...settled.state, failed: null, paused: false } };
      }, plan.rows);
    } catch (error) {
      const shutOut = error instanceof Refusal && [401, 403].includes(error.problem.status);
      await change(({ state }) => ({
        state: {
          paused: state.paused || shutOut,
          failed: { times: (state.failed?.times ?? 0) + 1, at: now() },
        },
      }));
      if (!(error instanceof Refusal || error instanceof Unreachable)) throw error;
    }
  }

  let nextDrain: Promise<number> | null = null;
  let eager = false;

  // All who ask while one drain runs share the next.
  function drain(): Promise<number> {
    nextDrain ??= storage.alone(name, async () => {
      let skipBackoff = eager;
      nextDrain = null;
      eager = false;
      for (;;) {
        const snapshot = await read();
        if (snapshot.state.paused) return Infinity;
        const wait = Math.max(plan.dueIn(snapshot), skipBackoff ? 0 : backoffLeft(snapshot.state, now()));
        if (wait > 0) return wait;
        skipBackoff = false;
        await attempt();
      }
    });
    return nextDrain;
  }

  return {
    read,
    change,
    drain,
    drainNow() {
      eager = true;
      return drain();
    },
    // In its turn, or the 401 of a request that the last session made could pause the queue again.
    resume: () => storage.alone(name, () => change(() => ({ state: { paused: false, failed: null } }))),
    probe: () =>
      storage.alone(name, async () => {
        if ((await read()).state.paused) await attempt();
      }),
    settled: () => storage.alone(name, async () => {}),
    keepDraining() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let stopped = false;
      const turn = async (): Promise<void> => {
        // A full disk may have room again later.
        const wait = await drain().catch(() => MINUTE);
        clearTimeout(timer);
        if (!stopped && wait < Infinity) timer = setTimeout(() => void turn(), wait);
      };
      const stopListening = storage.onChange(() => void turn());
      void turn();
      return () => {
        stopped = true;
        clearTimeout(timer);
        stopListening();
      };
    },
  };
}
