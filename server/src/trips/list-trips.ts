import { id, type Page } from '@cab/core/api/fields';
import { notBefore } from '@cab/core/duty/duty';
import { dayOf, endOfDay, startOfDay } from '@cab/core/time/calendar';
import type { TripFilters } from '@cab/core/trips/endpoints';
import { FINAL_STATES, type Trip, tripState } from '@cab/core/trips/schema';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../db/any-of.ts';
import { readCursor, toPage } from '../db/pages.ts';
import type { Work } from '../live/work.ts';
import { candidates, hasTerms, type Search } from './search/candidates.ts';
import { termsOf } from './search/signature.ts';
import { selectTrips } from './trip-queries.ts';

type Condition = Expression<SqlBool>;
type ListQuery = Search & { cursor?: string; limit: number };
type Source = RawBuilder<unknown>;

const MOST_SORTED = 500;
const timeAndId = z.tuple([z.iso.datetime().regex(/^[12]/), id]);

function all(conditions: (Condition | false | '' | null | undefined)[]): Condition {
  return sql`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;
}

function timeColumn({ by }: TripFilters): RawBuilder<string> {
  return by === 'finished' ? sql`finished_at` : sql`scheduled_at`;
}

/** The dates and the cursor. These hold for `trips` and for the search index, where the trip's id has another name. */
function inRange({ company }: Work, query: TripFilters & { cursor?: string }, tripId = sql`id`): Condition {
  const { from, to, by, order } = query;
  const time = timeColumn(query);
  const after = readCursor(query.cursor, timeAndId);
  return all([
    sql`company_id = ${company.id}`,
    by === 'finished' && sql`finished_at is not null`,
    from && sql`${time} >= ${startOfDay(from, company.timezone)}`,
    to && sql`${time} < ${endOfDay(to, company.timezone)}`,
    after && sql`(${time}, ${tripId}) ${sql.raw(order === 'asc' ? '>' : '<')} (${after[0]}, ${after[1]})`,
  ]);
}

function inOrder(filters: TripFilters): RawBuilder<unknown> {
  const direction = sql.raw(filters.order);
  return sql`${timeColumn(filters)} ${direction}, id ${direction}`;
}

/** Of a series' trips in the list's days after today, keeps the first in each state. It hops from series to series. */
function nextOfSeries({ company, now }: Work, { from, state = tripState.options }: TripFilters): Condition {
  const tomorrow = endOfDay(dayOf(now, company.timezone), company.timezone);
  const since = notBefore(tomorrow, from && startOfDay(from, company.timezone));
  const alike = sql`trips where company_id = ${company.id} and state = wanted and series_id is not null`;
  return sql`(series_id is null or scheduled_at < ${tomorrow} or id in (
    with recursive hops (wanted, series) as (
      select wanted, (select series_id from ${alike} order by 1 limit 1) from unnest(${state}::text[]) wanted
      union all
      select wanted, (select series_id from ${alike} and series_id > series order by 1 limit 1)
      from hops where series is not null
    )
    select (select id from ${alike} and series_id = series and scheduled_at >= ${since} order by scheduled_at limit 1)
    from hops where series is not null
  ))`;
}

function matches(work: Work, filters: TripFilters): Condition {
  const { state, driverId, customerId, payerId, seriesId } = filters;
  const ownId = work.actor.driverId;
  return all([
    ownId && sql`driver_id = ${ownId}`,
    state && sql`state in (${sql.join(state)})`,
    driverId && (driverId === 'none' ? sql`driver_id is null` : sql`driver_id = ${driverId}`),
    customerId && sql`customer_id = ${customerId}`,
    payerId && sql`(bill_to_id = ${payerId} or customer_id = ${payerId} and bill_to_id is null)`,
    seriesId && sql`series_id = ${seriesId}`,
    filters.fare && sql`fare is null`,
    filters.foldSeries && nextOfSeries(work, filters),
    filters.q && hasTerms(filters.q),
  ]);
}

function scanTrips(work: Work, query: ListQuery, trips = sql`trips`): Source {
  return sql`(
    select id, ${timeColumn(query)} from ${trips} where ${inRange(work, query)} and ${matches(work, query)}
    order by ${inOrder(query)} limit ${query.limit + 1}
  )`;
}

/** "offset 0" keeps the planner from turning this round and starting from the trips, which would lose the order. */
function searchTrips(work: Work, query: ListQuery): Source[] {
  const itself = sql`company_id = ${work.companyId} and id = trip_id and scheduled_at = found.scheduled_at`;
  return candidates(work.companyId, query, inRange(work, query, sql`trip_id`)).map(
    (found) => sql`(
      select trip_id as id, scheduled_at from (${found} offset 0) found
      where exists (select from trips where ${itself} and ${matches(work, query)} offset 0)
      limit ${query.limit + 1}
    )`,
  );
}

/** The index knows nothing of when trips finished. So few matches are sorted, and many are soon met in a scan. */
async function searchByFinish(work: Work, query: ListQuery): Promise<Source> {
  const { q, order, from, to } = query;
  const state = FINAL_STATES.filter((final) => query.state?.includes(final) ?? true);
  if (state.length === 0) return sql`(select id, finished_at from trips where false)`;
  const { timezone } = work.company;
  const finish = {
    from: from ? startOfDay(from, timezone) : '-infinity',
    to: to ? endOfDay(to, timezone) : 'infinity',
  };
  const sources = searchTrips(work, {
    q,
    order,
    state,
    finish,
    foldSeries: false,
    by: 'scheduled',
    limit: MOST_SORTED,
  });
  const { rows } = await sql<{ id: string }>`${sql.join(sources, sql` union `)}`.execute(work.tx);
  if (rows.length > MOST_SORTED) return scanTrips(work, query);
  const found = sql`company_id = ${work.companyId} and id = ${anyOf(rows.map((row) => row.id))}`;
  return scanTrips(work, query, sql`(select * from trips where ${found} offset 0) trips`);
}

/**
 * Queries among whose trips is the whole page. Each reads one stretch of one index in order and stops at a pageful,
 * which PostgreSQL 15 won't do by itself for several states.
 */
async function pageSources(work: Work, query: ListQuery): Promise<Source[]> {
  const { driverId, customerId, payerId, seriesId, by } = query;
  const narrow = work.actor.driverId ?? customerId ?? payerId ?? seriesId ?? driverId;
  if (termsOf(query.q).length > 0 && (!narrow || narrow === 'none')) {
    return by === 'finished' ? [await searchByFinish(work, query)] : searchTrips(work, query);
  }
  if (narrow || by === 'finished' || !query.state) return [scanTrips(work, query)];
  return query.state.map((state) => scanTrips(work, { ...query, state: [state] }));
}

export async function listTripsPage(work: Work, query: ListQuery): Promise<Page<Trip>> {
  const sources = await pageSources(work, query);
  const page = sql`
    select id from (${sql.join(sources, sql` union `)}) sources order by ${inOrder(query)} limit ${query.limit + 1}`;
  const trips = await selectTrips(work)
    .where('id', '=', sql<string>`any(array(${page}))`)
    .orderBy(inOrder(query))
    .execute();
  return toPage(trips, query.limit, (trip) => [
    query.by === 'finished' ? (trip.endedAt ?? trip.cancelledAt) : trip.scheduledAt,
    trip.id,
  ]);
}
