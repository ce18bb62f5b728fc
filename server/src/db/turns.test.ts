import { drivers } from '@cab/core/fleet/drivers';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { refusalOf } from '@cab/test/support/site';
import { expect, onTestFinished, test } from 'vitest';
import { takingTurns } from './turns.ts';

test('a company whose transactions are all stuck leaves connections for the others', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const [stuck, other] = [await registerFirm(server), await registerFirm(server)];
  const { promise, resolve } = Promise.withResolvers();
  const held = Array.from({ length: 40 }, () => server.database.inCompany(stuck.company.id, () => promise));
  expect((await other.owner.call(drivers.list).finally(resolve)).items).toEqual([]);
  await Promise.all(held);
});

test('a job that waits too long is refused and never runs, and a failed one gives up its turn', async () => {
  const inTurn = takingTurns(1, 10);
  const { promise, reject } = Promise.withResolvers();
  const ran = [];
  const first = inTurn('a', () => promise);
  expect((await refusalOf(inTurn('a', async () => ran.push('late')))).status).toBe(503);
  const rest = ['second', 'third'].map((name) => inTurn('a', async () => ran.push(name)));
  reject(new Error('failed'));
  await Promise.allSettled([first, ...rest]);
  expect(ran).toEqual(['second', 'third']);
});
