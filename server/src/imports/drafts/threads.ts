import { Refusal, refusal } from '@cab/core/api/problem';
import { MINUTE, SECOND } from '@cab/core/time/calendar';
import { Piscina } from 'piscina';
import type { SheetJob } from './draft-sheet.ts';
import type draftAndPack from './worker.ts';
import type { PackedSheet } from './worker.ts';

export interface SheetThreads {
  draft(job: SheetJob): Promise<PackedSheet>;
  close(): Promise<void>;
}

const THREADS = 2;
const MOST_WAITING = 16;

/** Reads files away from the thread that answers requests, with bounded time and memory. */
export function sheetThreads(): SheetThreads {
  const pool = new Piscina<SheetJob, Awaited<ReturnType<typeof draftAndPack>>>({
    filename: new URL('./worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 5 * MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: 300 },
  });
  return {
    async draft(job) {
      if (pool.queueSize >= MOST_WAITING)
        throw refusal(503, 'overloaded', 'Many files are being read just now. Try again shortly.');
      const sheet = await pool.run(job, { signal: AbortSignal.timeout(30 * SECOND) }).catch((error) => {
        if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        throw refusal(
          422,
          'too_large',
          'This file is too much to read at once. Keep only the rows and columns that you need.',
        );
      });
      if ('problem' in sheet) throw new Refusal(sheet.problem);
      return sheet;
    },
    close: () => pool.destroy(),
  };
}
