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

/**
 * Each step depends on the one before, and "offset 0" keeps it so. That makes them nested loops, which give their rows
 * in order and one at a time. An `order by` would read a whole block before it gave the first.
 */
function inBlocks(companyId: string, { q, state, order, finish }: Search, inRange: Condition): Query {
  const edge = (side: typeof order): Query =>
    sql`(select * from search_slots where ${inRange} order by ${inOrder(side)} limit 1)`;
  const count = (low: Query, high: Query): Query =>
    order === 'asc'
      ? sql`(select generate_series(${low}, ${high}))`
      : sql`(select generate_series(${high}, ${low}, -1))`;
  const itsOwn = sql`company_id = ${companyId} and block = blocks.block`;
  return sql`
    select trip_id, scheduled_at from (
      select b.block,
        case b.block when first.block then first.slot else 0 end as low,
        case b.block when last.block then last.slot end as high
      from ${edge('asc')} first, ${edge('desc')} last, lateral (
        select * from search_blocks where company_id = ${companyId}
          and (scheduled_at, trip_id) <= (last.scheduled_at, last.trip_id)
          and (block = first.block or (scheduled_at, trip_id) > (first.scheduled_at, first.trip_id))
          and states && ${state ?? tripState.options}
          and ${finish ? sql`last_finish >= ${finish.from} and first_finish < ${finish.to}` : sql`true`}
        offset 0
      ) b
      order by b.scheduled_at ${sql.raw(order)}, b.trip_id ${sql.raw(order)} offset 0
    ) blocks,
    lateral (
      select bit_and(bits) as hits from search_slices where ${itsOwn} and slice = any(${slicesFor(termsOf(q), state)}::int[])
      having bit_count(bit_and(bits)) > 0
    ) shared,
    lateral (
      select run * ${RUN} as start from ${count(sql`low / ${RUN}`, sql`coalesce(high, length(hits)) / ${RUN}`)} runs (run)
      where bit_count(substring(hits from run * ${RUN} + 1 for ${RUN})) > 0 offset 0
    ) runs,
    lateral (
      select hit from ${count(sql`greatest(start, low)`, sql`least(start + ${RUN} - 1, high, length(hits) - 1)`)} bits (hit)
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
