import { limits } from '@cab/core/api/limits';
import { MINUTE, SECOND } from '@cab/core/time/calendar';
import type { Database, Tx } from '../db/database.ts';

/** A company's data as of one instant, for as long as that can be afforded. */
export interface Snapshot {
  /** Once the snapshot is given up, this reads the present in a transaction of its own. One read at a time. */
  read<T>(job: (tx: Tx) => Promise<T>): Promise<{ value: T; late: boolean }>;
  giveUp(): void;
}

/**
 * A snapshot holds a connection, and keeps PostgreSQL from clearing away anyone's old rows. So there are few at once,
 * one for a company, and none lasts long or waits for a download that has stalled.
 */
export function snapshotTaker(
  database: Database,
  {
    atOnce,
    minutes,
    stallSeconds,
  }: Record<keyof typeof limits.exportSnapshots, number> = limits.exportSnapshots,
): (companyId: string) => Promise<Snapshot> {
  const holders = new Set<string>();

  function hold(companyId: string, until: Promise<unknown>): Promise<Tx> | undefined {
    if (holders.has(companyId) || holders.size >= atOnce) return undefined;
    holders.add(companyId);
    return new Promise((begun, failed) => {
      const wait = (tx: Tx): Promise<unknown> => {
        begun(tx);
        return until;
      };
      void database
        .inCompany(companyId, wait, 'repeatable read')
        .catch(failed)
        .finally(() => holders.delete(companyId));
    });
  }

  return async (companyId) => {
    const end = Promise.withResolvers<unknown>();
    let held = await hold(companyId, end.promise);
    let reading: Promise<unknown> | undefined;
    const [overdue, stalled] = [
      setTimeout(giveUp, minutes * MINUTE),
      setTimeout(giveUp, stallSeconds * SECOND),
    ];

    function giveUp(): void {
      held = undefined;
      [overdue, stalled].forEach(clearTimeout);
      end.resolve(Promise.allSettled([reading]));
    }

    return {
      giveUp,
      async read(job) {
        if (!held) return { value: await database.inCompany(companyId, job), late: true };
        stalled.refresh();
        const value = job(held);
        reading = value;
        return { value: await value, late: false };
      },
    };
  };
}
