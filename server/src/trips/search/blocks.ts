import type { TripState } from '@cab/core/trips/schema';
import { type RawBuilder, sql } from 'kysely';
import { lockByName } from '../../db/company-lock.ts';
import type { Database, Scope } from '../../db/database.ts';
import { arrayOf } from '../../db/parameter-table.ts';
import { SLICES, sliceSignatures } from './signature.ts';

/** A place in the order of a company's trips. Its time is PostgreSQL's own text, which loses nothing. */
interface Place {
  at: string;
  id: string;
}

/** From one place up to, and without, another. */
type Span = [Place, Place];

/** Two slices of this many fill a page of PostgreSQL's. */
const TRIPS_PER_BLOCK = 32_000;
/** Every search reads its company's queue through, which at this length takes about a millisecond. */
export const LONGEST_QUEUE = 2000;

const NIL = '00000000-0000-0000-0000-000000000000';
const [BEGINNING, END]: Span = [
  { at: '-infinity', id: NIL },
  { at: 'infinity', id: NIL },
];

function within({ companyId }: Scope, [from, to]: Span, id = sql`trip_id`): RawBuilder<boolean> {
  return sql`company_id = ${companyId} and scheduled_at between ${from.at} and ${to.at}
    and (scheduled_at, ${id}) >= (${from.at}, ${from.id}) and (scheduled_at, ${id}) < (${to.at}, ${to.id})`;
}

/** The span of the block that the next queued trip falls in. The first block also takes all that is before it. */
async function nextQueuedSpan(scope: Scope, from: Place): Promise<Span | undefined> {
  const {
    rows: [queued],
  } = await sql<Place>`
    select scheduled_at::text as at, trip_id as id from search_queue where ${within(scope, [from, END])}
    order by scheduled_at, trip_id limit 1`.execute(scope.tx);
  if (!queued) return undefined;
  const { rows: starts } = await sql<Place & { later: boolean }>`
    select scheduled_at::text as at, trip_id as id, (scheduled_at, trip_id) > (${queued.at}, ${queued.id}) as later
    from search_blocks where company_id = ${scope.companyId}
    order by scheduled_at, trip_id offset 1`.execute(scope.tx);
  const to = starts.find(({ later }) => later) ?? END;
  // A block that ends before this place has just been written, and stays.
  const { rows: slots } = await sql`
    select from search_slots where ${within(scope, [from, to])} and isfinite(scheduled_at)
    order by scheduled_at, trip_id limit 1`.execute(scope.tx);
  return [slots.length === 0 ? from : (starts.findLast(({ later }) => !later) ?? BEGINNING), to];
}

/** Where the first block of a span ends. Trips for less than two blocks are halved, so that neither is small. */
async function endOfBlock(scope: Scope, span: Span, tripsPerBlock: number): Promise<Place> {
  const { rows } = await sql<Place>`
    with ahead as (
      select scheduled_at, id from trips where ${within(scope, span, sql`id`)}
      order by scheduled_at, id limit ${2 * tripsPerBlock}
    )
    select scheduled_at::text as at, id from ahead where (select count(*) from ahead) > ${tripsPerBlock}
    order by scheduled_at, id offset (select count(*) / 2 from ahead) limit 1`.execute(scope.tx);
  return rows[0] ?? span[1];
}

/** Removes a span's block, and queues those of its trips that are at `end` or later. */
async function removeBlock(scope: Scope, span: Span, end: Place): Promise<void> {
  // Where there is no block, `exists` spares a plan made on stale statistics from reading both tables through.
  const itsOwn = sql`exists (select from old) and company_id = ${scope.companyId} and block = (select block from old)`;
  await sql`
    with old as (delete from search_blocks where ${within(scope, span)} returning block),
      slices as (delete from search_slices where ${itsOwn}),
      slots as (delete from search_slots where ${itsOwn} returning *)
    insert into search_queue
    select company_id, scheduled_at, trip_id, state, words from slots,
      lateral (select state, words from trips where company_id = slots.company_id and id = trip_id limit 1) trip
    where ${within(scope, [end, span[1]])}`.execute(scope.tx);
}

/** The queue is emptied before the trips are read, so a change that commits meanwhile stays in it. */
async function writeBlock(scope: Scope, span: Span): Promise<void> {
  const { tx, companyId } = scope;
  await sql`delete from search_queue where ${within(scope, span)}`.execute(tx);
  const { rows: trips } = await sql<Place & { state: TripState; words: string; finish: number | null }>`
    select scheduled_at::text as at, id, state, words, date_part('epoch', finished_at) as finish
    from trips where ${within(scope, span, sql`id`)}
    order by scheduled_at, id`.execute(tx.withoutPlugins());
  if (!trips[0]) return;
  const states = [...new Set(trips.map(({ state }) => state))];
  const finishes = Float64Array.from(trips.flatMap(({ finish }) => finish ?? [])).sort();
  const [times, ids] = [trips.map(({ at }) => at), trips.map(({ id }) => id)];
  const slices = await sliceSignatures(trips);
  const width = sql.lit(slices.length / SLICES);
  await sql`
    with added as (
      insert into search_blocks (company_id, scheduled_at, trip_id, states, first_finish, last_finish) values (
        ${companyId}, ${trips[0].at}, ${trips[0].id}, ${states},
        to_timestamp(${finishes.at(0) ?? null}), to_timestamp(${finishes.at(-1) ?? null})
      ) returning company_id, block
    ), slots as (
      insert into search_slots select company_id, block, at, id, n - 1 from added, unnest(
        ${arrayOf('text', times)}::text[]::timestamptz[], ${arrayOf('uuid', ids)}::uuid[]
      ) with ordinality trip (at, id, n)
    )
    insert into search_slices
    select company_id, block, slice, ('x' || encode(substr(${slices}::bytea, slice * ${width} + 1, ${width}), 'hex'))::varbit
    from added, generate_series(0, ${SLICES - 1}) slice`.execute(tx);
}

/** Writes afresh the block of the first queued trip from this place on, and gives the place at which it ends. */
async function renewBlock(scope: Scope, from: Place, tripsPerBlock: number): Promise<Place> {
  await lockByName(scope, 'search');
  // A company that is being erased is left with nothing queued, and none is erased before this commits.
  await sql`select from companies where id = ${scope.companyId} for key share`.execute(scope.tx);
  const span = await nextQueuedSpan(scope, from);
  if (!span) return END;
  const end = await endOfBlock(scope, span, tripsPerBlock);
  await removeBlock(scope, span, end);
  await writeBlock(scope, [span[0], end]);
  return end;
}

/** Takes a company's queued trips into its blocks, with a commit for each. Searches and writes go on meanwhile. */
export async function indexQueuedTrips(
  database: Database,
  companyId: string,
  { tripsPerBlock = TRIPS_PER_BLOCK, stop }: { tripsPerBlock?: number; stop?: AbortSignal } = {},
): Promise<void> {
  for (let place = BEGINNING; place !== END && !stop?.aborted;) {
    place = await database.inCompany(companyId, (tx) => renewBlock({ tx, companyId }, place, tripsPerBlock));
  }
}

export async function indexLongQueues(database: Database, stop?: AbortSignal): Promise<void> {
  const due = await database.acrossCompanies
    .selectFrom('searchQueue')
    .select('companyId')
    .groupBy('companyId')
    .having(sql`count(*)`, '>', LONGEST_QUEUE)
    .execute();
  for (const { companyId } of due) await indexQueuedTrips(database, companyId, { stop });
}
