export const ADDRESSES = /* sql */ `
  create table addresses (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users,
    label text not null,
    contact_name text not null,
    contact_phone text not null,
    text text not null,
    city_code text not null,
    district_code text,
    market_id text,
    lat double precision not null,
    lng double precision not null,
    approximate boolean not null
  );
  create index on addresses (user_id, seq);
  call grant_shipper_access('addresses', 'select, insert, update, delete');
`;
