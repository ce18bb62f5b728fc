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
  return [starts.findLast(({ later }) => !later) ?? BEGINNING, starts.find(({ later }) => later) ?? END];
}

/** The fewest equal parts of a span that each fit a block. */
async function divide(scope: Scope, span: Span, tripsPerBlock: number): Promise<Span[]> {
  const trips = sql`trips where ${within(scope, span, sql`id`)}`;
  const { rows: cuts } = await sql<Place>`
    select scheduled_at::text as at, id
    from (select scheduled_at, id, row_number() over (order by scheduled_at, id) - 1 as n from ${trips}) numbered
    where n > 0 and n % (select ceil(count(*) / ceil(count(*) / ${tripsPerBlock}::float))::int from ${trips}) = 0
    order by n`.execute(scope.tx);
  return [span[0], ...cuts].map((from, index) => [from, cuts[index] ?? span[1]]);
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
  const itsOwn = sql`company_id = ${scope.companyId} and block = (select block from old)`;
  await sql`
    with old as (delete from search_blocks where ${within(scope, span)} returning block),
      slots as (delete from search_slots where ${itsOwn})
    delete from search_slices where ${itsOwn}`.execute(scope.tx);
  for (const part of await divide(scope, span, tripsPerBlock)) await writeBlock(scope, part);
  return span[1];
}

/** Takes a company's queued trips into its blocks. Searches and writes go on meanwhile. */
export async function indexQueuedTrips(
  database: Database,
  companyId: string,
  tripsPerBlock = TRIPS_PER_BLOCK,
): Promise<void> {
  for (let place = BEGINNING; place !== END;) {
    place = await database.inCompany(companyId, (tx) => renewBlock({ tx, companyId }, place, tripsPerBlock));
  }
}

export async function indexLongQueues(database: Database): Promise<void> {
  const due = await database.acrossCompanies
    .selectFrom('searchQueue')
    .select('companyId')
    .groupBy('companyId')
    .having(sql`count(*)`, '>', LONGEST_QUEUE)
    .execute();
  for (const { companyId } of due) await indexQueuedTrips(database, companyId);
}
