import { expect, test } from 'vitest';
import { overloadGate } from './overload.ts';

test('a heavy job is refused while there is room only for light ones, and a failed job frees its room', async () => {
  const gate = overloadGate(600);
  const slow = Promise.withResolvers();
  const underWay = gate(() => slow.promise, 500);
  await expect(gate(async () => 'done', 500)).rejects.toMatchObject({ problem: { status: 503 } });
  expect(await gate(async () => 'done')).toBe('done');
  slow.reject(new Error('lost'));
  await expect(underWay).rejects.toThrow('lost');
  expect(await gate(async () => 'done', 500)).toBe('done');
});
