import type { Database } from '../db/database.ts';
import { grouped } from '../db/grouped.ts';
import { isBadData, runPrepared } from '../db/statement.ts';
import { type Envelope, notify } from '../live/notify.ts';
import { type Report, storeReports, toPosition } from '../tracking/store-reports.ts';
import { tripsOnPhones } from '../trips/trips-on-phone.ts';
import {
  admitFixes,
  type Answer,
  answerTo,
  type Batch,
  markDuplicates,
  questionOf,
  reportOf,
  tripsToRemeasure,
} from './batch.ts';
import { isFix } from './items.ts';
import { type Question, readStandings } from './standing.ts';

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
function leaveBadData(error: unknown): null {
  if (isBadData(error)) return null;
  throw error;
}

/**
 * Stores batches that hold only fixes. At each step the requests of all companies share one statement, and each is
 * answered after its commit. Gives null, having stored nothing, for a batch that needs its driver's lock after all.
 */
export function sharedWriter({
  crossingPool,
  acrossCompanies,
}: Database): (batch: Batch) => Promise<Answer | null> {
  const run = runPrepared(crossingPool);
  const oneAtATime = { lanes: 1, fullAt: 500 };
  const read = grouped((questions: Question[]) => readStandings(run, questions), oneAtATime);
  const openTrips = grouped((batches: Batch[]) => tripsOnPhones(acrossCompanies, batches), {
    lanes: 1,
    fullAt: 50,
  });
  const store = grouped((reports: Report[]) => storeReports(run, reports), {
    lanes: 2,
    fullAt: 1000,
    sizeOf: (report) => report.fixes.length + 1,
  });
  // After the commit, not within it: a transaction that notifies makes all others that do wait for its disk write.
  // If this fails the phone sends again, and the office hears then.
  const announce = grouped(async (reports: Report[]) => {
    await notify(acrossCompanies, toEnvelopes(reports));
    return reports;
  }, oneAtATime);

  return async (batch) => {
    const entries = batch.entries.filter(isFix);
    const standing = await read(questionOf(batch, entries));
    if (!standing) return null;
    const fixes = admitFixes(batch, entries, standing);
    if (tripsToRemeasure(fixes, standing).length > 0) return null;
    const trips = standing.hasTrips ? await openTrips(batch) : [];
    const report = await reportOf(batch, fixes, standing);
    const duplicates = await store(report).catch(leaveBadData);
    if (!duplicates) return null;
    markDuplicates(entries, duplicates);
    await announce(report);
    return answerTo(batch, standing, trips);
  };
}
