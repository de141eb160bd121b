const PLATE_KEYS = /* sql */ String.raw`
  -- Folds case and width, and drops the Unicode blocks of spaces, punctuation and symbols. A
  -- character class such as [:alnum:] would depend on the database's locale.
  create function to_plate_key(plate text) returns text language sql immutable
    return regexp_replace(
      upper(normalize(plate, nfkc) collate "C"),
      '[\u0001-\u002f\u003a-\u0040\u005b-\u00bf\u02b0-\u036f\u2000-\u2e7f\u3000-\u303f\u30fb\u30fc\ufe00-\ufeff]',
      '', 'g'
    );

  -- Of the rows with one plate key, the one with a load remains, or else an available one, or else
  -- the first. The others keep their ids for the offers and finished orders that refer to them.
  alter table vehicles add column merged_into_id uuid references vehicles;

  update vehicles set merged_into_id = remaining_id, available = false
  from (
    select id, first_value(id) over (
      partition by to_plate_key(plate)
      order by exists (
        select from orders
        where vehicle_id = vehicles.id and status in ('matched', 'picked_up', 'in_transit')
      ) desc, available desc, seq
    ) as remaining_id
    from vehicles
  ) as merges
  where vehicles.id = merges.id and remaining_id <> vehicles.id;

  update orders set vehicle_id = merged_into_id
  from vehicles
  where vehicles.id = vehicle_id and merged_into_id is not null
    and status in ('matched', 'picked_up', 'in_transit');

  alter table vehicles drop constraint vehicles_plate_key;
  drop index vehicles_carrier_id_seq_idx;
  create unique index on vehicles (to_plate_key(plate)) where merged_into_id is null;
  create index on vehicles (carrier_id, seq) where merged_into_id is null;
`;

const TENANT_JOBS = /* sql */ `
  alter table jobs add column tenant_id text collate "C";
  create index on jobs (kind, tenant_id, run_at) where tenant_id is not null;

  insert into jobs (kind, subject_id, tenant_id, run_at)
  select 'start-matching', id, user_id, match_started_at from orders where status = 'pending_match';
`;

const VACANCIES = /* sql */ `
  create table vacancies (
    vehicle_id uuid primary key deferrable references vehicles,
    length_m double precision not null,
    coldest_band text not null,
    sharing_key text not null,
    lat double precision not null,
    lng double precision not null,
    payload_kg double precision not null,
    volume_m3 double precision not null,
    window_start timestamptz not null,
    window_end timestamptz not null,
    excluded_user_ids uuid[] not null
  );
  -- sharing_key is first because the planner can leave "= any" on a later column out of the scan.
  -- The last four columns let a search skip a full shared vehicle without reading its row.
  create index vacancies_search_idx on vacancies (
    sharing_key, length_m, coldest_band, lat, lng, payload_kg, volume_m3, window_start, window_end
  );
  drop index vehicles_length_m_coldest_band_lat_lng_idx;

  insert into vacancies
  select id, length_m, coldest_band, 'empty', lat, lng, payload_kg, volume_m3,
    '1970-01-01T00:00Z', '9999-01-01T00:00Z', '{}'
  from vehicles
  where available and not exists (
    select from orders
    where vehicle_id = vehicles.id and status in ('matched', 'picked_up', 'in_transit')
  );

  -- The job computes the vacancy of a partly loaded vehicle.
  insert into jobs (kind, subject_id, tenant_id, run_at)
  select 'fill-vacancy', vehicle_id, user_id, updated_at
  from orders where status in ('matched', 'picked_up') and service_type <> 'dedicated';

  create table vehicle_searches (
    order_id uuid primary key deferrable references orders,
    order_seq bigint not null,
    user_id uuid not null,
    min_length_m double precision not null,
    coldest_bands text[] not null,
    sharing_keys text[] not null,
    lat double precision not null,
    lng double precision not null,
    weight_kg double precision not null,
    volume_m3 double precision not null,
    window_start timestamptz not null,
    window_end timestamptz not null,
    max_radius_km double precision not null,
    excluded_vehicle_ids uuid[] not null,
    vehicle_count integer not null
  );
`;

export const MATCHING = PLATE_KEYS + TENANT_JOBS + VACANCIES;
