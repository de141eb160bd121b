const TRUCK_PACE = /* sql */ `
  alter table orders add column leg_durations_sec integer[] not null default '{}';

  -- Unfinished orders get at most 75 km/h, and 20 minutes of rest per four hours.
  update orders
  set duration_sec = (
    select driving_sec + greatest(0, ceil(driving_sec / 14400) - 1) * 1200
    from round(greatest(duration_sec, distance_km * 3600 / 75)) as driving_sec
  )
  where status in ('pending_match', 'matched', 'picked_up', 'in_transit');

  -- Their legs were not stored, so duration_sec is divided by straight-line distance.
  with points as (
    select id, duration_sec, point_seq,
      (address -> 'lat')::float8 as lat, (address -> 'lng')::float8 as lng
    from orders, jsonb_array_elements(pickup || jsonb_path_query_array(stops, '$[*].address'))
      with ordinality as point (address, point_seq)
    where status in ('pending_match', 'matched', 'picked_up', 'in_transit')
  ), legs as (
    select id, duration_sec, point_seq,
      -- The constant keeps the sum above zero if all points are equal.
      1e-6 + sqrt(
        (lat - lag(lat) over route) ^ 2 + ((lng - lag(lng) over route) * cosd(lat)) ^ 2
      ) as leg_length
    from points window route as (partition by id order by point_seq)
  ), durations as (
    select id, point_seq,
      round(duration_sec * leg_length / sum(leg_length) over (partition by id)) as leg_sec
    from legs where point_seq > 1
  )
  update orders set leg_durations_sec = routes.legs_sec
  from (
    select id, array_agg(leg_sec::integer order by point_seq) as legs_sec from durations group by id
  ) as routes
  where orders.id = routes.id;

  truncate quoted_distances;
  alter table quoted_distances add column leg_durations_sec integer[] not null;
`;

const LATEST_ARRIVAL = /* sql */ `
  alter table orders
    add column latest_arrival_at timestamptz,
    add column arrival_warned_at timestamptz,
    add column arrival_risk text;
`;

export const ARRIVALS = TRUCK_PACE + LATEST_ARRIVAL;
