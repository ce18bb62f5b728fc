import type { Database } from '../db/database.ts';
import { grouped } from '../db/grouped.ts';
import { isBadData, runPrepared } from '../db/statement.ts';
import type { Caller } from '../http/find-caller.ts';
import { type Envelope, notify } from '../live/notify.ts';
import { type Report, storeReports, toPosition } from '../tracking/store-reports.ts';
import { tripsOnPhones } from '../trips/trips-on-phone.ts';
import {
  admitFixes,
  type Answer,
  answerTo,
  type Batch,
  lacksTrips,
  markDuplicates,
  questionOf,
  reportOf,
  tripsToRemeasure,
} from './batch.ts';
import { type FixEntry, isFix } from './items.ts';
import { isLasting, type Question, readStandings, type Standing, sufficesFor } from './standing.ts';

/** Each gives null, having stored nothing, for a batch that it can't judge. */
interface SharedWriter {
  /** Judges by the standing that this caller's last batch left. The write itself checks that it still holds. */
  fromMemory(caller: Caller, batch: Batch): Promise<Answer | null> | null;
  afresh(caller: Caller, batch: Batch): Promise<Answer | null>;
}

function toEnvelopes(reports: Report[]): Envelope[] {
  return Array.from(
    Map.groupBy(reports, (report) => report.companyId),
    ([companyId, own]) => ({
      companyId,
      to: 'office',
      message: { type: 'positions', positions: own.map(toPosition) },
    }),
  );
}

// Whose values they were shows when each request is written by itself.
function leaveBadData(error: unknown): never[] {
  if (isBadData(error)) return [];
  throw error;
}

/**
 * Stores batches that hold only fixes. At each step the requests of all companies share one statement, and each is
 * answered after its commit.
 */
export function sharedWriter({ crossingPool, acrossCompanies }: Database): SharedWriter {
  const run = runPrepared(crossingPool);
  const oneAtATime = { lanes: 1, fullAt: 500 };
  const read = grouped((questions: Question[]) => readStandings(run, questions), oneAtATime);
  const openTrips = grouped((batches: Batch[]) => tripsOnPhones(acrossCompanies, batches), {
    lanes: 1,
    fullAt: 50,
  });
  const store = grouped((reports: Report[]) => storeReports(run, reports).catch(leaveBadData), {
    lanes: 2,
    fullAt: 1000,
    // About 90 single fixes fill a group. Larger ones save little, and leave Node and PostgreSQL waiting for each other.
    sizeOf: (report) => report.fixes.length + 10,
  });
  // After the commit, not within it: a transaction that notifies makes all others that do wait for its disk write.
  // If this fails the phone sends again, and the office hears then.
  const announce = grouped(async (reports: Report[]) => {
    await notify(run, toEnvelopes(reports));
    return reports;
  }, oneAtATime);
  const remembered = new WeakMap<Caller, Standing>();

  async function write(batch: Batch, entries: FixEntry[], standing: Standing): Promise<Answer | null> {
    const fixes = admitFixes(batch, entries, standing);
    if (tripsToRemeasure(fixes, standing).length > 0) return null;
    const trips = lacksTrips(batch, standing) ? await openTrips(batch) : [];
    const report = await reportOf(batch, fixes, standing);
    const stored = await store(report);
    if (!stored) return null;
    standing.position = { version: stored.version, marker: report.marker, phone: report.phone };
    markDuplicates(entries, stored.duplicates);
    await announce(report);
    return answerTo(batch, standing, trips);
  }

  return {
    fromMemory(caller, batch) {
      const entries = batch.entries.filter(isFix);
      const standing = remembered.get(caller);
      if (!standing || !entries.every(({ fix }) => sufficesFor(standing, fix))) return null;
      return write(batch, entries, standing);
    },
    async afresh(caller, batch) {
      const entries = batch.entries.filter(isFix);
      const standing = await read(questionOf(batch, entries));
      if (!standing) return null;
      // The session may have become the one that tracks since the caller was looked up.
      if (isLasting(standing) && !caller.trackedUntil) remembered.set(caller, standing);
      return write(batch, entries, standing);
    },
  };
}
