import { wall } from '../wall.ts';

export const accounts: string = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    created_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    user_id uuid not null references users on delete cascade,
    on_phone boolean not null,
    ordinal bigint generated always as identity,
    -- Null on the one session that tracks. Another may still upload what it recorded before this.
    tracked_until timestamptz,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    address_hash text not null,
    client_hash text not null,
    code_hash text not null,
    attempts integer not null,
    expires_at timestamptz not null,
    primary key (address_hash, client_hash, code_hash)
  );

  -- The layout that rate-limiter-flexible expects.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  create table companies (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    phone text not null,
    country text not null,
    timezone text not null,
    owner_user_id uuid not null references users,
    created_at timestamptz not null,
    distance_unit text not null check (distance_unit in ('km', 'mi')),
    currency text not null,
    due_soon_minutes integer not null default 20,
    accept_within_minutes integer not null default 3,
    late_after_minutes integer not null default 5,
    silent_after_minutes integer not null default 5,
    long_trip_minutes integer not null default 180
  );
  create index on companies (owner_user_id);
  ${wall('companies', 'id')}

  create table write_outcomes (
    user_id uuid not null references users on delete cascade,
    key text not null,
    company_id uuid references companies on delete cascade,
    request_hash text not null,
    refused boolean not null,
    reply json,
    created_at timestamptz not null,
    primary key (user_id, key)
  );
  create index on write_outcomes (company_id);
  create index on write_outcomes (created_at);
  ${wall('write_outcomes')}

  create table housekeeping_runs (at timestamptz primary key);
`;
