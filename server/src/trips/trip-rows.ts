import type { Trip } from '@cab/core/trips/schema';
import type { Updateable } from 'kysely';
import { anyOf } from '../db/any-of.ts';
import { chunksOf } from '../db/chunks.ts';
import type { Scope } from '../db/database.ts';
import type { Trips } from '../db/schema.ts';
import { TRIP_COLUMNS } from './trip-queries.ts';
import { wordsOfTrip } from './trip-words.ts';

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

function toRow(trip: Trip): Trip & { words: string } {
  return { ...trip, words: wordsOfTrip(trip) };
}

function updateBetween(before: Trip, after: Trip): Update {
  const [stored, wanted] = [toRow(before), toRow(after)];
  const changed = [...TRIP_COLUMNS, 'words' as const].filter((column) => stored[column] !== wanted[column]);
  return { id: after.id, columns: Object.fromEntries(changed.map((column) => [column, wanted[column]])) };
}

/** Trips that change alike, as a series' do, share a statement. */
export async function writeRows({ tx, companyId }: Scope, revisions: Revision[]): Promise<void> {
  const added = revisions.flatMap(({ before, after }) => (before ? [] : toRow(after)));
  const updates = revisions.flatMap(({ before, after }) => (before ? updateBetween(before, after) : []));
  for (const batch of chunksOf(added, ROWS_PER_INSERT)) await tx.insertInto('trips').values(batch).execute();
  for (const alike of Map.groupBy(updates, ({ columns }) => JSON.stringify(columns)).values()) {
    await tx
      .updateTable('trips')
      .set({ ...alike[0]?.columns })
      .where('companyId', '=', companyId)
      .where('id', '=', anyOf(alike.map(({ id }) => id)))
      .execute();
  }
}
