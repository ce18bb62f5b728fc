import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../http/log.ts';
import { sheetReaders } from './readers.ts';

test("one company's heap of files does not shut out another's", async () => {
  const readers = sheetReaders({ log: createLog('silent') });
  onTestFinished(readers.close);
  const send = (id) =>
    readers.draft({
      file: new TextEncoder().encode('Name,Phone\nTest Customer A,020 7946 0123'),
      kind: 'customers',
      company: { id, country: 'GB', timezone: 'Europe/London', currency: 'GBP' },
      corrections: { encoding: 'utf-8' },
      now: '2031-07-14T09:00:00.000Z',
    });
  const busy = crypto.randomUUID();
  const heap = Promise.allSettled(Array.from({ length: 40 }, () => send(busy)));
  expect((await send(crypto.randomUUID())).batches).toHaveLength(1);
  expect((await heap).at(-1).reason.problem.code).toBe('too_many_files');
});
