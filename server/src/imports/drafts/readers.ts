import { limits } from '@cab/core/api/limits';
import { Refusal, refusal } from '@cab/core/api/problem';
import { MINUTE, SECOND } from '@cab/core/time/calendar';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { takingTurns } from '../../db/turns.ts';
import type { Services } from '../../services.ts';
import type { SheetJob } from './draft-sheet.ts';
import type { PackedSheet, SheetOutcome } from './worker.ts';

export interface SheetReaders {
  draft(job: SheetJob): Promise<PackedSheet>;
  close(): Promise<void>;
}

const { processes, seconds, heapMegabytes, filesHeld } = limits.importReaders;
const TOO_MUCH =
  'This file is too much to read at once. Copy the rows and columns that you need into a new one.';

/**
 * Reads files in child processes, with bounded time and memory. A thread would not do: one that runs out of memory,
 * as a small workbook with one far-off cell makes it, can take the whole server with it.
 */
export function sheetReaders({ log }: Services): SheetReaders {
  const pool = new Tinypool({
    filename: new URL('./worker.ts', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${heapMegabytes}`],
    env: {},
    minThreads: 0,
    maxThreads: processes,
    idleTimeout: 5 * MINUTE,
  });
  pool.on('error', (err) => log.warn({ err }, 'sheet_reader_lost'));
  const held = new Set<SheetJob>();
  const inTurn = takingTurns(processes - 1, MINUTE);
  // A file's time starts when it has a process, so that none is blamed for the wait behind another.
  const withProcess = pLimit(processes);

  function read(job: SheetJob): Promise<SheetOutcome> {
    return pool.run(job, { signal: AbortSignal.timeout(seconds * SECOND) }).catch((error: Error) => {
      const outOfTimeOrMemory = error.name === 'AbortError' || error.message.includes('exited');
      throw outOfTimeOrMemory ? refusal(422, 'too_large', TOO_MUCH) : error;
    });
  }

  return {
    async draft(job) {
      const { id } = job.company;
      const own = [...held].filter(({ company }) => company.id === id);
      if (held.size >= filesHeld || own.length >= filesHeld / 2) {
        throw refusal(429, 'too_many_files', 'Many files are being read just now. Try again shortly.');
      }
      held.add(job);
      const outcome = await inTurn(id, () => withProcess(read, job)).finally(() => held.delete(job));
      if ('problem' in outcome) throw new Refusal(outcome.problem);
      return outcome;
    },
    close: () => pool.destroy(),
  };
}
