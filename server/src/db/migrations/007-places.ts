import { wall } from '../wall.ts';

export const places: string = `
  create table saved_places (
    company_id uuid not null references companies on delete cascade,
    id uuid not null,
    name text not null,
    sort_key text collate "C" not null,
    words text not null,
    address text not null,
    lat double precision not null,
    lng double precision not null,
    primary key (company_id, id)
  );
  create index on saved_places (company_id, sort_key, id);
  ${wall('saved_places')}
`;
