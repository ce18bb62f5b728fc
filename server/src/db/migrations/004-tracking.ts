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
    permission text check (permission in ('always', 'while_open', 'approximate', 'denied')),
    hindrances text[] not null default '{}'
      check (hindrances <@ array['location_services_off', 'battery_optimised', 'notifications_off']),
    battery_pct smallint,
    primary key (company_id, driver_id),
    foreign key (company_id, driver_id) references drivers on delete cascade
  ) with (fillfactor = 50);
  ${wall('driver_positions')}
`;
