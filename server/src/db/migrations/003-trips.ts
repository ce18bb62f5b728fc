import { wall } from '../wall.ts';

export const trips: string = `
  create table trips (
    company_id uuid not null references companies on delete cascade,
    id uuid not null,
    reference text not null,
    customer_id uuid not null,
    customer_name text not null,
    customer_phone text not null,
    pickup_text text not null,
    pickup_lat double precision,
    pickup_lng double precision,
    drop_text text not null,
    drop_lat double precision,
    drop_lng double precision,
    scheduled_at timestamptz not null,
    driver_id uuid,
    driver_name text,
    car_id uuid,
    car_plate text,
    state text not null check (state in ('unassigned', 'assigned', 'started', 'completed', 'cancelled')),
    assigned_at timestamptz,
    delivered_at timestamptz,
    accepted_at timestamptz,
    declined_at timestamptz,
    arrived_at timestamptz,
    no_show_at timestamptz,
    started_at timestamptz,
    ended_at timestamptz,
    cancelled_at timestamptz,
    cancel_reason text,
    finished_at timestamptz generated always as (coalesce(ended_at, cancelled_at)) stored,
    distance_km double precision not null default 0,
    notes text not null default '',
    passengers integer,
    flight_number text,
    fare numeric(13, 3),
    payment text check (payment in ('cash', 'card', 'account')),
    bill_to_id uuid,
    bill_to_name text,
    series_id uuid,
    words text not null default '',
    version integer not null default 1,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    primary key (company_id, id),
    foreign key (company_id, customer_id) references customers,
    foreign key (company_id, bill_to_id) references customers,
    foreign key (company_id, driver_id) references drivers,
    foreign key (company_id, car_id) references cars
  );
  -- The planner takes a company that its statistics lack for one row, and then reads all its trips to find one.
  alter table trips set (autovacuum_analyze_scale_factor = 0.002);
  create unique index one_started_trip on trips (company_id, driver_id) where state = 'started';
  create unique index trips_by_reference on trips (company_id, reference);
  create index trips_by_time on trips (company_id, scheduled_at, id);
  create index trips_by_state on trips (company_id, state, scheduled_at, id) include (series_id);
  create index trips_by_finish on trips (company_id, finished_at, id) where finished_at is not null;
  create index trips_by_driver on trips (company_id, driver_id, scheduled_at, id);
  create index final_trips_by_driver on trips (company_id, driver_id, finished_at, id)
    where finished_at is not null;
  create index open_trips_by_driver on trips (company_id, driver_id, scheduled_at, id)
    where state in ('assigned', 'started');
  create index trips_by_customer on trips (company_id, customer_id, scheduled_at, id);
  create index trips_by_car on trips (company_id, car_id, state);
  create index trips_by_bill_to on trips (company_id, bill_to_id) where bill_to_id is not null;
  create index trips_by_series on trips (company_id, series_id, scheduled_at) where series_id is not null;
  create index series_by_state on trips (company_id, state, series_id, scheduled_at) include (id)
    where series_id is not null;
  create index flagged_trips on trips (company_id, scheduled_at)
    where state = 'assigned' and coalesce(declined_at, no_show_at) is not null;
  ${wall('trips')}

  -- Three bits of a Bloom filter, by a word's first three letters. A phone number's many tails would fill it.
  create function word_mark(word text) returns bit(128) immutable parallel safe return case
    when word ~ '^[0-9]{4}' then B'0'::bit(128)
    else (B'1'::bit(128) >> (hashtext(left(word, 3)) & 127))
      | (B'1'::bit(128) >> ((hashtext(left(word, 3)) >> 7) & 127))
      | (B'1'::bit(128) >> ((hashtext(left(word, 3)) >> 14) & 127))
  end;

  -- Under row-level security only plain comparisons use an index, so search goes by ranges of words.
  create table trip_words (
    company_id uuid not null,
    trip_id uuid not null,
    scheduled_at timestamptz not null,
    word text collate "C" not null,
    -- The marks of all the trip's words, so that a search for several passes over most trips without fetching them.
    marks bit(128) not null,
    primary key (company_id, word, scheduled_at, trip_id) include (marks)
  );
  ${wall('trip_words')}

  create table events (
    company_id uuid not null,
    trip_id uuid not null,
    ordinal bigint generated always as identity,
    id uuid not null default gen_random_uuid(),
    at timestamptz not null,
    type text not null check (type in (
      'trip_booked', 'trip_assigned', 'trip_unassigned', 'trip_updated', 'trip_cancelled', 'trip_started',
      'trip_ended', 'trip_accepted', 'trip_declined', 'driver_arrived', 'no_show', 'start_undone',
      'offline_conflict', 'conflict_settled'
    )),
    driver_id uuid,
    driver_name text,
    actor_name text not null,
    by_office boolean not null,
    note text,
    changes jsonb not null default '[]',
    primary key (company_id, trip_id, ordinal),
    foreign key (company_id, trip_id) references trips on delete cascade
  );
  create index starts_and_ends on events (company_id, at, ordinal) where type in ('trip_started', 'trip_ended');
  create index past_drivers on events (company_id, driver_id, trip_id) where type = 'trip_unassigned';
  ${wall('events')}

  -- Offline taps that contradict the office, until it settles them. Not a column of trips, which only
  -- the holder of their present driver's lock may write.
  create table conflicts (
    company_id uuid not null,
    trip_id uuid not null,
    driver_id uuid not null,
    primary key (company_id, trip_id, driver_id),
    foreign key (company_id, trip_id) references trips on delete cascade
  );
  ${wall('conflicts')}

  -- The verdict on each tap of a driver, so that a repeat gets the same one.
  create table command_verdicts (
    company_id uuid not null,
    driver_id uuid not null,
    client_id uuid not null,
    problem jsonb,
    primary key (company_id, driver_id, client_id),
    foreign key (company_id, driver_id) references drivers on delete cascade
  );
  ${wall('command_verdicts')}
`;
