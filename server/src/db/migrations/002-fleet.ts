import { wall } from '../wall.ts';

export const fleet: string = `
  create table drivers (
    company_id uuid not null references companies on delete cascade,
    id uuid not null,
    name text not null,
    sort_key text collate "C" not null,
    words text not null,
    phone text not null,
    licence_no text not null,
    invite_code text unique,
    invite_expires_at timestamptz,
    status text not null default 'not_available' check (status in ('available', 'on_trip', 'not_available')),
    status_at timestamptz,
    on_duty_since timestamptz,
    reminded_at timestamptz,
    -- Rises with each change to the driver's trips, so that a sync can leave them out.
    revision integer not null default 0,
    car_id uuid,
    archived boolean not null default false,
    primary key (company_id, id)
  ) with (fillfactor = 80);
  create index on drivers (company_id, archived, sort_key, id);
  ${wall('drivers')}

  create table driver_statuses (
    company_id uuid not null,
    driver_id uuid not null,
    at timestamptz not null,
    ordinal bigint generated always as identity,
    status text not null check (status in ('available', 'on_trip', 'not_available')),
    -- Nobody chose it: it followed from joining, or from the office stopping a trip.
    assumed boolean not null default false,
    primary key (company_id, driver_id, at, ordinal) include (status),
    foreign key (company_id, driver_id) references drivers on delete cascade
  );
  ${wall('driver_statuses')}

  create table cars (
    company_id uuid not null references companies on delete cascade,
    id uuid not null,
    plate text not null,
    sort_key text collate "C" not null,
    words text not null,
    model text not null,
    seats integer not null check (seats between 1 and 20),
    default_driver_id uuid,
    archived boolean not null default false,
    primary key (company_id, id),
    constraint one_car_per_plate unique (company_id, sort_key),
    foreign key (company_id, default_driver_id) references drivers on delete set null (default_driver_id)
  );
  create index on cars (company_id, default_driver_id);
  alter table drivers add foreign key (company_id, car_id) references cars on delete set null (car_id);
  create index on drivers (company_id, car_id);
  ${wall('cars')}

  create table members (
    company_id uuid not null references companies on delete cascade,
    id uuid not null default gen_random_uuid(),
    user_id uuid unique references users,
    role text not null check (role in ('owner', 'dispatcher', 'driver')),
    driver_id uuid check ((driver_id is not null) = (role = 'driver')),
    name text check ((name is null) = (role = 'driver')),
    mute_routine_alerts boolean not null default false,
    invite_code text unique,
    invite_expires_at timestamptz,
    primary key (company_id, id),
    unique (company_id, driver_id),
    foreign key (company_id, driver_id) references drivers on delete cascade
  );
  ${wall('members')}

  create table customers (
    company_id uuid not null references companies on delete cascade,
    id uuid not null,
    name text not null,
    sort_key text collate "C" not null,
    words text not null,
    phone text not null,
    archived boolean not null default false,
    primary key (company_id, id)
  );
  -- Until a newly imported company is in the statistics, finding one of its customers reads them all.
  alter table customers set (autovacuum_analyze_scale_factor = 0.002);
  create index on customers (company_id, archived, sort_key, id);
  create index on customers (company_id, phone);
  ${wall('customers')}

  -- Under row-level security only plain comparisons use an index, so search goes by ranges of words.
  create table customer_words (
    company_id uuid not null references companies on delete cascade,
    word text collate "C" not null,
    customer_id uuid not null,
    primary key (company_id, word, customer_id)
  );
  ${wall('customer_words')}

  create table alerts (
    company_id uuid not null references companies on delete cascade,
    id uuid not null default gen_random_uuid(),
    ordinal bigint generated always as identity,
    -- A driver's id, or for the office a member's.
    recipient_id uuid not null,
    for_driver boolean not null,
    type text not null,
    trip_id uuid,
    title text not null,
    body text not null,
    created_at timestamptz not null,
    delivered boolean not null default false,
    primary key (company_id, id)
  );
  create index on alerts (company_id, recipient_id, ordinal);
  create index alerts_pending on alerts (company_id, recipient_id) where for_driver and not delivered;
  ${wall('alerts')}
`;
