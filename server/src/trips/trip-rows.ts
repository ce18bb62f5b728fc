import type { Trip } from '@cab/core/trips/schema';
import { sql } from 'kysely';
import { inserting, recordsOf, type Write } from '../db/writes.ts';
import { TRIP_COLUMNS } from './trip-queries.ts';
import { wordsOfTrip } from './trip-words.ts';

export interface Revision {
  /** Null for a new trip. */
  before: Trip | null;
  after: Trip;
}

function toRow(trip: Trip): Trip & { words: string } {
  return { ...trip, words: wordsOfTrip(trip) };
}

export function addingTrips(revisions: Revision[]): Write {
  return inserting(
    'trips',
    revisions.flatMap(({ before, after }) => (before ? [] : toRow(after))),
  );
}

/** Sets only the columns that change, since setting others would queue the trips for search again. */
export function changingTrips(companyId: string, revisions: Revision[]): Write {
  const pairs = revisions.flatMap(({ before, after }) =>
    before ? { stored: toRow(before), wanted: toRow(after) } : [],
  );
  const changed = [...TRIP_COLUMNS, 'words' as const].filter((column) =>
    pairs.some(({ stored, wanted }) => stored[column] !== wanted[column]),
  );
  if (changed.length === 0) return undefined;
  const rows = pairs.map(({ wanted }) => wanted);
  return sql`
    update trips set ${sql.join(changed.map((column) => sql`${sql.id(column)} = ${sql.id('wanted', column)}`))}
    from ${recordsOf('trips', rows, ['id', ...changed])} wanted
    where trips.company_id = ${companyId} and trips.id = any(${rows.map(({ id }) => id)}) and trips.id = wanted.id`;
}
