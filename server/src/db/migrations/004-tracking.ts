import { wall } from '../wall.ts';

export const tracking: string = `
  create table driver_positions (
    company_id uuid not null,
    driver_id uuid not null,
    last_lat double precision,
    last_lng double precision,
    last_speed_kmh real,
    last_heading_deg real,
    last_place text,
    last_fix_at timestamptz,
    last_contact_at timestamptz,
    -- The times of the fix that gave last_place, and of the newest fix that was looked up.
    place_found_at timestamptz,
    place_sought_at timestamptz,
    permission text check (permission in ('always', 'while_open', 'approximate', 'denied')),
    hindrances text[] not null default '{}'
      check (hindrances <@ array['location_services_off', 'battery_optimised', 'notifications_off']),
    battery_pct smallint,
    primary key (company_id, driver_id),
    foreign key (company_id, driver_id) references drivers on delete cascade
  ) with (fillfactor = 50);
  ${wall('driver_positions')}

  -- No foreign keys: checking them would add much to the cost of each fix. Housekeeping removes what they would.
  create table location_points (
    company_id uuid not null,
    driver_id uuid not null,
    client_id uuid not null,
    trip_id uuid,
    recorded_at timestamptz not null,
    -- Set only on a fix that arrived before its own time, from a phone whose clock is a little fast.
    received_at timestamptz,
    lat double precision not null,
    lng double precision not null,
    speed_kmh real not null,
    heading_deg real not null,
    accuracy_m real not null,
    place text,
    primary key (company_id, driver_id, client_id)
  );
  -- In two halves, so that purging the one never reads the other, which grows for ever.
  create index points_off_trip on location_points (company_id, driver_id, recorded_at) where trip_id is null;
  create index points_on_trip on location_points (company_id, driver_id, recorded_at) where trip_id is not null;
  create index points_of_trip on location_points (company_id, trip_id) where trip_id is not null;
  ${wall('location_points')}

  -- A refused Start changes no status, yet its driver was at work until its End or their next status.
  create table refused_starts (
    company_id uuid not null,
    driver_id uuid not null,
    at timestamptz not null,
    trip_id uuid not null,
    client_id uuid not null,
    ended_at timestamptz,
    primary key (company_id, driver_id, client_id),
    foreign key (company_id, driver_id) references drivers on delete cascade
  );
  ${wall('refused_starts')}
`;
