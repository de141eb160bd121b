export const INCREMENTAL_DETECTION = /* sql */ `
  -- When a row first named the sensor while goods were on board.
  alter table sensors add column heard_at timestamptz;
  -- A sensor with a reading in the trip belongs to the record whatever this column says.
  update sensors set heard_at = (
    select min(received_at) from readings
    where sensor_key = key and received_at between picked_up_at and coalesce(unloaded_at, 'infinity')
  )
  from orders
  where orders.id = order_id and (
    select true from readings
    where sensor_key = key and at between picked_up_at and coalesce(unloaded_at, 'infinity')
    limit 1
  ) is null;

  -- Ranges in which a sensor's runs may not match its readings yet.
  create table detection_backlog (
    id bigint generated always as identity primary key,
    sensor_key bigint not null,
    from_at timestamptz not null,
    to_at timestamptz not null
  );
  create index on detection_backlog (sensor_key);

  with replaced as (
    update jobs set kind = 'process-detection-backlog'
    where kind in ('apply-window-start', 'apply-window-end', 'retry-detection')
    returning subject_id
  )
  insert into detection_backlog (sensor_key, from_at, to_at)
  select key, picked_up_at, greatest(picked_up_at, unloaded_at, (select max(at) from readings where sensor_key = key))
  from orders join sensors on order_id = orders.id
  where orders.id in (select subject_id::uuid from replaced) and picked_up_at is not null;

  -- An order can have several rows, so that adding one never waits for a lock. changed_from is the
  -- time of the oldest reading that no check has seen.
  create table sensor_checks (
    order_id uuid not null,
    due_at timestamptz not null,
    changed_from timestamptz not null
  );
  create index on sensor_checks (due_at);
  create index on sensor_checks (order_id);

  -- The reading furthest from the band comes first. A frozen load has no second side.
  create function pg_temp.find_peaks(key bigint, band text, from_at timestamptz, to_at timestamptz)
    returns float8[] language sql as $$
      select array(
        select (array_agg(celsius order by abs(celsius - middle) desc))[1]
        from readings,
          (values ('chilled', 0, 4), ('fresh', 5, 10), ('frozen', -200, -18)) as limits (name, low, high),
          lateral (select (low + high) / 2.0 as middle) as band_middle
        where name = band and sensor_key = key and at between from_at and to_at
          and abs(celsius) <= 70 and celsius not between low and high
        group by celsius > middle
        order by max(abs(celsius - middle)) desc
      )
    $$;

  alter table runs add column opposite_peak_celsius float8, add column last_celsius float8;
  update runs set
    last_celsius = coalesce(
      (select celsius from readings where sensor_key = runs.sensor_key and at = last_at),
      peak_celsius
    ),
    opposite_peak_celsius = case when temp_band <> 'frozen' then
      (array_remove(pg_temp.find_peaks(sensor_key, temp_band, started_at, last_at), peak_celsius))[1]
    end
  from orders where orders.id = order_id;
  alter table runs alter last_celsius set not null;

  alter table alerted_excursions
    add column peak_celsius float8,
    add column opposite_peak_celsius float8,
    add column alerted_temperatures float8[];
  update alerted_excursions as records
  set alerted_temperatures = array[alerted_celsius], (peak_celsius, opposite_peak_celsius) = (
    select coalesce(peaks[1], alerted_celsius), peaks[2]
    from sensors
    join orders on orders.id = sensors.order_id
    cross join pg_temp.find_peaks(key, temp_band, records.started_at, records.last_at) as peaks
    where (sensors.order_id, sensors.sensor_id) = (records.order_id, records.sensor_id)
  );
  alter table alerted_excursions
    drop column alerted_celsius,
    alter peak_celsius set not null,
    alter alerted_temperatures set not null;
  drop function pg_temp.find_peaks;

  drop index alerted_excursions_order_id_idx, alerts_order_id_idx;
  create index on alerted_excursions (order_id, sensor_id, last_at);
  create index on alerts (order_id, since);
`;
