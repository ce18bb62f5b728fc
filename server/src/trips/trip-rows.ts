import type { Trip } from '@cab/core/trips/schema';
import type { Updateable } from 'kysely';
import { anyOf } from '../db/any-of.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Scope } from '../db/database.ts';
import type { Trips } from '../db/schema.ts';
import { TRIP_COLUMNS } from './trip-queries.ts';
import { indexTrips, unindexTrips, wordsOfTrip } from './trip-words.ts';

export interface Revision {
  /** Null for a new trip. */
  before: Trip | null;
  after: Trip;
}

interface Update {
  id: string;
  columns: Updateable<Trips>;
}

// A statement takes 65,535 parameters.
export const ROWS_PER_INSERT = 250;

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

function toRow(trip: Trip): Trip & { words: string } {
  return { ...trip, words: wordsOfTrip(trip) };
}

function updateBetween(before: Trip, after: Trip): Update {
  const [stored, wanted] = [toRow(before), toRow(after)];
  const changed = [...TRIP_COLUMNS, 'words' as const].filter((column) => stored[column] !== wanted[column]);
  return { id: after.id, columns: Object.fromEntries(changed.map((column) => [column, wanted[column]])) };
}

/** Writes trips and keeps their words searchable. Trips that change alike, as a series' do, share a statement. */
export async function writeRows(scope: Scope, revisions: Revision[]): Promise<void> {
  const { tx, companyId } = scope;
  const added = revisions.flatMap(({ before, after }) => (before ? [] : toRow(after)));
  const updates = revisions.flatMap(({ before, after }) => (before ? updateBetween(before, after) : []));
  const reworded = updates.filter(({ columns }) => columns.words ?? columns.scheduledAt);

  await unindexTrips(scope, idsOf(reworded));
  for (const batch of chunksOf(added, ROWS_PER_INSERT)) await tx.insertInto('trips').values(batch).execute();
  for (const alike of Map.groupBy(updates, ({ columns }) => JSON.stringify(columns)).values()) {
    await tx
      .updateTable('trips')
      .set({ ...alike[0]?.columns })
      .where('companyId', '=', companyId)
      .where('id', '=', anyOf(idsOf(alike)))
      .execute();
  }
  await indexTrips(scope, idsOf([...added, ...reworded]));
}
