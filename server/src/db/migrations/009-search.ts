import { wall } from '../wall.ts';

// docs/trips.md explains this index. Its tables have no foreign keys, which would cost more than their rows do.
export const search: string = `
  lock table trips in share row exclusive mode;
  drop table trip_words;
  drop function word_mark;

  -- A run of trips in order of time, from this one up to the first of the next block.
  create table search_blocks (
    company_id uuid not null,
    scheduled_at timestamptz not null,
    trip_id uuid not null,
    block bigint generated always as identity,
    states text[] not null,
    first_finish timestamptz,
    last_finish timestamptz,
    primary key (company_id, scheduled_at, trip_id)
  );
  ${wall('search_blocks')}

  create table search_slots (
    company_id uuid not null,
    block bigint not null,
    scheduled_at timestamptz not null,
    trip_id uuid not null,
    slot integer not null,
    primary key (company_id, block, slot)
  );
  -- Partial, or for a company that its statistics lack the planner would read through this to find one slot.
  create index slots_by_time on search_slots (company_id, scheduled_at, trip_id) where isfinite(scheduled_at);
  ${wall('search_slots')}

  -- One bit for each slot of the block.
  create table search_slices (
    company_id uuid not null,
    block bigint not null,
    slice integer not null,
    bits bit varying not null,
    primary key (company_id, block, slice)
  );
  alter table search_slices alter bits set storage plain;
  ${wall('search_slices')}

  -- Trips that their block may not know as they now are. With no unique key, no write here waits for another.
  create table search_queue (
    company_id uuid not null,
    scheduled_at timestamptz not null,
    trip_id uuid not null,
    state text not null,
    words text not null
  );
  insert into search_queue select company_id, scheduled_at, id, state, words from trips;
  create index queue_by_time on search_queue (company_id, scheduled_at, trip_id);
  ${wall('search_queue')}

  create function queue_for_search() returns trigger language plpgsql as $$ begin
    insert into search_queue values (new.company_id, new.scheduled_at, new.id, new.state, new.words);
    return null;
  end $$;
  create trigger queue_for_search after insert or update of scheduled_at, ended_at, cancelled_at, state, words on trips
    for each row execute function queue_for_search();
`;
