export const TELEMETRY = /* sql */ `
  -- key stands for (order_id, sensor_id) in readings, which keeps their index small.
  create table sensors (
    key bigint generated always as identity primary key,
    user_id uuid not null,
    order_id uuid not null,
    sensor_id text not null,
    unique (order_id, sensor_id),
    foreign key (user_id, order_id) references orders (user_id, id)
  );
  call grant_shipper_access('sensors', 'select');

  create table readings (
    sensor_key bigint not null,
    at timestamptz not null,
    celsius double precision not null,
    received_at timestamptz not null,
    user_id uuid not null,
    primary key (sensor_key, at)
  ) partition by range (at);
  call grant_shipper_access('readings', 'select');

  create table positions (
    order_seq bigint not null,
    at timestamptz not null,
    lat double precision not null,
    lng double precision not null,
    user_id uuid not null,
    primary key (order_seq, at)
  ) partition by range (at);
  call grant_shipper_access('positions', 'select');

  -- ATTACH PARTITION blocks neither readers nor writers, unlike CREATE TABLE ... PARTITION OF.
  create procedure create_telemetry_partitions(instant timestamptz)
  language plpgsql set timezone = 'UTC' as $$
  declare
    month_start timestamptz := date_trunc('month', instant);
    parent_name text;
    partition_name text;
  begin
    perform pg_advisory_xact_lock(hashtext('telemetry partitions'));

    foreach parent_name in array array['readings', 'positions'] loop
      partition_name := parent_name || to_char(month_start, '_YYYY_MM');
      continue when exists (
        select from pg_tables where schemaname = current_schema() and tablename = partition_name
      );

      execute format('create table %I (like %I including all)', partition_name, parent_name);
      execute format(
        'alter table %I attach partition %I for values from (%L) to (%L)',
        parent_name, partition_name, month_start, month_start + interval '1 month'
      );
    end loop;
  end $$;

  -- One row per group of readings whose effect on runs is not computed yet. The arrays are parallel.
  create table detection_queue (
    id bigint generated always as identity primary key,
    sensor_keys bigint[] not null,
    times_ms bigint[] not null,
    may_start_run boolean[] not null,
    reading_count integer generated always as (cardinality(sensor_keys)) stored
  ) with (
    autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000, vacuum_truncate = false
  );
  -- Entries live for under a second, so compressing them is wasted work.
  alter table detection_queue
    alter sensor_keys set storage external,
    alter times_ms set storage external,
    alter may_start_run set storage external;

  -- Unlogged, because a database restart closes every socket anyway.
  create unlogged table telemetry_subscriptions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null,
    order_seq bigint not null,
    process_id uuid not null,
    expires_at timestamptz not null
  );
  create index on telemetry_subscriptions (order_seq);
  call grant_shipper_access('telemetry_subscriptions', 'select, insert, delete');

  create table runs (
    sensor_key bigint not null,
    user_id uuid not null,
    order_id uuid not null,
    sensor_id text not null,
    started_at timestamptz not null,
    last_at timestamptz not null,
    confirmed_at timestamptz,
    recovered_at timestamptz,
    peak_celsius double precision not null,
    primary key (sensor_key, started_at)
  );
  create index on runs (order_id) where confirmed_at is not null;
  call grant_shipper_access('runs', 'select');
`;
