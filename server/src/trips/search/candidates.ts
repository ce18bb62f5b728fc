import type { TripFilters } from '@cab/core/trips/endpoints';
import { tripState } from '@cab/core/trips/schema';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { slicesFor, termsOf } from './signature.ts';

export interface Search extends TripFilters {
  /** Given these instants, blocks in which no trip finished between them are passed over. */
  finish?: { from: string; to: string };
}

type Condition = Expression<SqlBool>;
type Query = RawBuilder<unknown>;

/** Where this many slices leave only a few trips, checking those is quicker than reading the other slices. */
const [FIRST_SLICES, FEW_HITS] = [sql.lit(6), sql.lit(2)];
/** Bits are looked at one by one only in the runs of this many that have any set. */
const RUN = sql.lit(128);

/** Whether a row's `words` match a search. */
export function hasTerms(query?: string): Condition {
  const each = termsOf(query).map((term) => sql`strpos(words || ' ', ${term}) > 0`);
  return sql`${sql.join([sql`true`, ...each], sql` and `)}`;
}

function inOrder(order: TripFilters['order']): Query {
  return sql.raw(`scheduled_at ${order}, trip_id ${order}`);
}

function queued({ q, state, order }: Search, inRange: Condition): Query {
  return sql`
    select trip_id, scheduled_at from search_queue
    where ${inRange} and state = any(${state ?? tripState.options}) and ${hasTerms(q)}
    group by scheduled_at, trip_id order by ${inOrder(order)}`;
}

/** The blocks to read, in order, each with its `low` and `high` slot in range, and the `slices`, sparsest first. */
function blocksFor(companyId: string, search: Search, inRange: Condition): Query {
  const { q, state = tripState.options, order, finish } = search;
  const edge = (side: Search['order']): Query =>
    sql`select * from search_slots where ${inRange} and isfinite(scheduled_at) order by ${inOrder(side)} limit 1`;
  return sql`
    with first as materialized (${edge('asc')}), last as materialized (${edge('desc')})
    select block,
      case block when (select block from first) then (select slot from first) else 0 end as low,
      case block when (select block from last) then (select slot from last) end as high,
      array(
        select slice from search_slices
        where company_id = ${companyId} and block = (select block from first) and slice = any(${slicesFor(termsOf(q), state)})
        order by bit_count(bits)
      ) as slices
    from search_blocks
    where company_id = ${companyId} and states && ${state}
      and (block = (select block from first) or (scheduled_at, trip_id) > (select scheduled_at, trip_id from first))
      and (scheduled_at, trip_id) <= (select scheduled_at, trip_id from last)
      and ${finish ? sql`last_finish >= ${finish.from} and first_finish < ${finish.to}` : sql`true`}
    order by ${inOrder(order)}`;
}

/**
 * Each step depends on the one before, and "offset 0" keeps it so. That makes them nested loops, which give their rows
 * in order and one at a time. An `order by` would read a whole block before it gave the first.
 */
function inBlocks(companyId: string, search: Search, inRange: Condition): Query {
  const count = (low: Query, high: Query): Query =>
    sql`(select generate_series(${search.order === 'asc' ? sql`${low}, ${high}` : sql`${high}, ${low}, -1`}))`;
  const itsOwn = sql`company_id = ${companyId} and block = blocks.block`;
  return sql`
    select trip_id, scheduled_at from (${blocksFor(companyId, search, inRange)} offset 0) blocks,
    lateral (
      select bit_and(bits) as likely from search_slices where ${itsOwn} and slice = any(slices[:${FIRST_SLICES}])
    ) roughly,
    lateral (
      select coalesce(bit_and(bits) & likely, likely) as hits from search_slices
      where bit_count(likely) > ${FEW_HITS} and ${itsOwn} and slice = any(slices[${FIRST_SLICES} + 1:])
    ) closely,
    lateral (
      select run * ${RUN} as start
      from ${count(sql`low / ${RUN}`, sql`coalesce(high, length(hits)) / ${RUN}`)} runs (run)
      where bit_count(hits) > 0 and bit_count(substring(hits from run * ${RUN} + 1 for ${RUN})) > 0 offset 0
    ) runs,
    lateral (
      select hit
      from ${count(sql`greatest(start, low)`, sql`least(start + ${RUN} - 1, high, length(hits) - 1)`)} bits (hit)
      where get_bit(hits, hit) = 1 offset 0
    ) bits,
    lateral (select trip_id, scheduled_at from search_slots where ${itsOwn} and slot = hit limit 1) slots`;
}

/**
 * Queries of `trip_id` and `scheduled_at`, each in order, that together give every trip that matches a search in a
 * range of time. They give a few others too, and some at a time from which they have since been moved.
 */
export function candidates(companyId: string, filters: Search, inRange: Condition): Query[] {
  return [queued(filters, inRange), inBlocks(companyId, filters, inRange)];
}
