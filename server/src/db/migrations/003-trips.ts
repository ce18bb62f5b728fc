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
    distance_km double precision not null default 0,
    notes text not null default '',
    passengers integer,
    flight_number text,
    fare numeric(13, 3),
    payment text check (payment in ('cash', 'card', 'account')),
    bill_to_id uuid,
    bill_to_name text,
    series_id uuid,
    version integer not null default 1,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    primary key (company_id, id),
    foreign key (company_id, customer_id) references customers,
    foreign key (company_id, bill_to_id) references customers,
    foreign key (company_id, driver_id) references drivers,
    foreign key (company_id, car_id) references cars
  );
  create unique index one_started_trip on trips (company_id, driver_id) where state = 'started';
  create index on trips (company_id, scheduled_at, id);
  create index on trips (company_id, driver_id, scheduled_at, id);
  create index on trips (company_id, customer_id, scheduled_at, id);
  create index on trips (company_id, car_id);
  create index on trips (company_id, bill_to_id) where bill_to_id is not null;
  ${wall('trips')}
`;
