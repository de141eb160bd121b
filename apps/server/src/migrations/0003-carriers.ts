export const CARRIERS = /* sql */ `
  create table carriers (
    id uuid primary key default gen_random_uuid(),
    name text not null
  );

  create table carrier_keys (
    id uuid primary key default gen_random_uuid(),
    carrier_id uuid not null references carriers,
    key_hash text not null unique
  );

  create table vehicles (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    carrier_id uuid not null references carriers,
    plate text not null unique,
    length_m double precision not null,
    coldest_band text not null,
    payload_kg double precision not null,
    volume_m3 double precision not null,
    driver_name text not null,
    driver_phone text not null,
    available boolean not null,
    lat double precision not null,
    lng double precision not null
  );
  create index on vehicles (carrier_id, seq);
  create index on vehicles (length_m, coldest_band, lat, lng) where available;
`;
