import { expect, test, vi } from 'vitest';
import { grouped } from './grouped.ts';

test('jobs that arrive while a group is under way share the next, and each gets its own result', async () => {
  const first = Promise.withResolvers();
  const run = vi.fn(async (jobs) => jobs.map((job) => job * 10)).mockReturnValueOnce(first.promise);
  const submit = grouped(run, { lanes: 1, fullAt: 3 });
  const lone = submit(1);
  await expect.poll(() => run.mock.calls).toHaveLength(1);
  const later = Promise.all([2, 3, 4, 5].map(submit));
  first.reject(new Error('lost'));
  await expect(lone).rejects.toThrow('lost');
  expect(await later).toEqual([20, 30, 40, 50]);
  expect(run.mock.calls.flat()).toEqual([[1], [2, 3, 4], [5]]);
});
