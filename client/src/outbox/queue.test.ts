import { refusal } from '@cab/core/api/problem';
import { HOUR, SECOND } from '@cab/core/time/calendar';
import { memoryStorage } from '@cab/dev/phone/memory-storage';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Unreachable } from '../api/caller.ts';
import { openQueue } from './queue.ts';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

async function queueWithOneItem(failure: Error) {
  const server = { failure: failure as Error | null, triedAt: [] as number[] };
  const sender = {
    serverUrl: 'https://a.example',
    memberId: 'm',
    storage: memoryStorage(),
    now: () => Date.now(),
  };
  const plan = {
    initial: {},
    rows: 1,
    dueIn: ({ size }) => (size > 0 ? 0 : Infinity),
    async send({ rows }) {
      server.triedAt.push(Date.now() / SECOND);
      if (server.failure) throw server.failure;
      return () => ({ remove: rows });
    },
  };
  const queue = openQueue(sender, plan);
  await queue.change(() => ({ add: ['item'] }));
  queue.keepDraining();
  const sizeFor = async (other = {}) => (await openQueue({ ...sender, ...other }, plan).read()).size;
  return { server, queue, sizeFor };
}

test('retries wait 2, 4, 8… 60 s and never give up', async () => {
  const { server, sizeFor } = await queueWithOneItem(new Unreachable('no network'));
  await vi.advanceTimersByTimeAsync(2 * HOUR);
  expect(server.triedAt.slice(0, 8)).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  expect(server.triedAt.at(-1)).toBe(7142);
  expect(await sizeFor()).toBe(1);
});

test('regaining the network retries at once', async () => {
  const { server, queue, sizeFor } = await queueWithOneItem(new Unreachable('no network'));
  await vi.advanceTimersByTimeAsync(63 * SECOND);
  server.failure = null;
  await queue.drainNow();
  expect(await sizeFor()).toBe(0);
});

test('a clock that is put back does not stretch the wait', async () => {
  const { server, sizeFor } = await queueWithOneItem(new Unreachable('no network'));
  await vi.advanceTimersByTimeAsync(HOUR);
  vi.setSystemTime(0);
  server.failure = null;
  await vi.advanceTimersByTimeAsync(60 * SECOND);
  expect(await sizeFor()).toBe(0);
});

test('a 401 pauses the queue until its user signs in again', async () => {
  const { server, queue, sizeFor } = await queueWithOneItem(refusal(401, 'signed_out', 'Sign in to go on.'));
  await vi.advanceTimersByTimeAsync(HOUR);
  server.failure = null;
  await queue.drainNow();
  expect(server.triedAt).toEqual([0]);
  await queue.resume();
  await vi.advanceTimersByTimeAsync(0);
  expect(await sizeFor()).toBe(0);
});

test('a queue belongs to one server and one membership', async () => {
  const { sizeFor } = await queueWithOneItem(new Unreachable('no network'));
  expect([
    await sizeFor(),
    await sizeFor({ memberId: 'n' }),
    await sizeFor({ serverUrl: 'https://b.example' }),
  ]).toEqual([1, 0, 0]);
});
