import { phoneWords } from '@cab/core/text/phone';
import { withoutLeadingZeros, wordsOf } from '@cab/core/text/words';
import type { Trip } from '@cab/core/trips/schema';
import { type RawBuilder, sql } from 'kysely';
import type { Scope } from '../db/database.ts';
import { wordsColumn } from '../db/directories.ts';

type Searched = Pick<Trip, 'reference' | 'customerName' | 'customerPhone' | 'pickupText' | 'dropText'> &
  Partial<Pick<Trip, 'flightNumber' | 'billToName'>>;

/** The value of a trip's `words` column. */
export function wordsOfTrip(trip: Searched): string {
  const { reference, customerName, billToName, pickupText, dropText, flightNumber } = trip;
  // People say and type "KMT4827" and "BA 123" whole and in parts.
  const codes = [reference, flightNumber ?? ''].flatMap((code) => [
    code.replaceAll(' ', ''),
    code.replace(/\d+$/, ' $&'),
  ]);
  const words = wordsOf([...codes, customerName, billToName, pickupText, dropText].join(' '));
  const tails = phoneWords(trip.customerPhone);
  return wordsColumn([...new Set([...words, ...tails].map(withoutLeadingZeros))]);
}

function storedWords(companyId: string, ids: string[]): RawBuilder<unknown> {
  return sql`trips, string_to_table(ltrim(words), ' ') word where company_id = ${companyId} and id = any(${ids})`;
}

/** Makes stored trips searchable. */
export async function indexTrips({ tx, companyId }: Scope, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    insert into trip_words (company_id, word, scheduled_at, trip_id, marks)
    select company_id, word, scheduled_at, id, bit_or(word_mark(word)) over (partition by id)
    from ${storedWords(companyId, ids)}`.execute(tx);
}

/** The reverse, before their words or time change. */
export async function unindexTrips({ tx, companyId }: Scope, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    delete from trip_words where (company_id, word, scheduled_at, trip_id) in (
      select company_id, word collate "C", scheduled_at, id from ${storedWords(companyId, ids)}
    )`.execute(tx);
}
