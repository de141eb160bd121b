export const MAP_CALLS = /* sql */ `
  create table quoted_distances (
    route_hash text not null,
    distance_km double precision not null,
    duration_sec integer not null,
    estimated boolean not null,
    expires_at timestamptz not null,
    primary key (route_hash, distance_km)
  );

  create table daily_counts (
    key text not null,
    -- The end of the day that is counted.
    expires_at timestamptz not null,
    hit_count integer not null,
    primary key (key, expires_at)
  );
`;
