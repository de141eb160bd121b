const VEHICLE_TIMES = /* sql */ `
  alter table vehicles disable trigger audit;
  alter table vehicles
    add created_at timestamptz not null default now(),
    -- When the carrier or an unloading last set the location, and the time of the last report that did.
    add location_set_at timestamptz,
    add location_reported_at timestamptz;
  update vehicles
  set created_at = least(created_at, (select min(started_at) from assignments where vehicle_id = vehicles.id));

  -- Telemetry has no audit entries.
  drop trigger audit on vehicles;
  create trigger audit after insert or delete on vehicles
    for each row execute function record_audit_entry('{id}', 'false');
  create trigger audit_update after update on vehicles
    for each row when (old.location_reported_at is not distinct from new.location_reported_at)
    execute function record_audit_entry('{id}', 'false');
`;

const ONBOARD_PERIODS = /* sql */ `
  -- The time for which an order was on board a vehicle. Both ends are included.
  create table onboard_periods (
    account_id uuid not null,
    order_id uuid not null,
    vehicle_seq bigint not null,
    from_at timestamptz not null,
    to_at timestamptz,
    shows_positions boolean not null default true,
    primary key (order_id, from_at),
    foreign key (account_id, order_id) references orders (account_id, id)
  );

  insert into onboard_periods
  select * from (
    select orders.account_id, orders.id, vehicles.seq,
      greatest(started_at, picked_up_at) as from_at,
      case when end_reason in ('unloaded', 'closed') then unloaded_at
        else ended_at - interval '1 millisecond' end as to_at,
      accounts.deleted_at is null
    from orders
    join accounts on accounts.id = orders.account_id
    join assignments on assignments.order_id = orders.id
    join vehicles as assigned on assigned.id = assignments.vehicle_id
    join vehicles on vehicles.id = coalesce(assigned.merged_into_id, assigned.id)
    where picked_up_at is not null and vehicles.carrier_id = assignments.carrier_id
  ) as period
  where from_at <= coalesce(to_at, from_at);

  create index on onboard_periods (vehicle_seq, coalesce(to_at, 'infinity'));
  create index on onboard_periods (account_id, vehicle_seq, from_at desc);
  call grant_shipper_access('onboard_periods', 'select');
`;

const REPORTS = /* sql */ `
  -- datum_index is 0 for WGS-84, 1 for GCJ-02 and 2 for BD-09. temperatures maps probe ids to values.
  create table reports (
    vehicle_seq bigint not null,
    at timestamptz not null,
    received_at timestamptz not null,
    lat double precision,
    lng double precision,
    datum_index smallint,
    temperatures jsonb not null,
    primary key (vehicle_seq, at)
  ) partition by range (at);

  alter table reports enable row level security;
  create policy shipper_reads on reports for select to coldchain_shipper using (exists (
    select from onboard_periods as period
    where account_id = (select get_account_id()) and period.vehicle_seq = reports.vehicle_seq
      and from_at <= at and (at <= to_at or to_at is null)
  ));
  grant select on reports to coldchain_shipper;

  -- ATTACH PARTITION blocks neither readers nor writers, unlike CREATE TABLE ... PARTITION OF.
  create or replace procedure create_telemetry_partitions(instant timestamptz)
  language plpgsql set timezone = 'UTC' as $$
  declare
    month_start timestamptz := date_trunc('month', instant);
    parent_name text;
    partition_name text;
  begin
    perform pg_advisory_xact_lock(hashtext('telemetry partitions'));

    foreach parent_name in array array['readings', 'positions', 'reports'] loop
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

  alter table sensors
    -- The readings of a probe are in the reports of the order's vehicles.
    add is_probe boolean not null default false,
    -- The id that the carrier sends, if another sensor of the order had taken it.
    add reported_id text,
    -- The times of the transfers whose new vehicle has reported the probe without a usable value.
    add null_transfer_times_ms double precision[] not null default '{}';

  -- Whether readings may have left the range, so that its stored runs cannot be trusted.
  alter table detection_backlog add is_replacement boolean not null default false;

  alter table alerted_excursions add replaced_from timestamptz;
`;

const BLOCKS = /* sql */ `
  -- Consecutive rows of one key of the table table_name. The blocks of a key do not overlap.
  create table telemetry_blocks (
    series_key bigint not null,
    first_at timestamptz not null,
    last_at timestamptz not null,
    row_count integer not null,
    account_id uuid,
    table_name text collate "C" not null,
    data bytea not null,
    primary key (series_key, table_name, first_at, last_at)
  );
  -- data is compressed already.
  alter table telemetry_blocks alter data set storage external;

  call grant_shipper_access('telemetry_blocks', 'select');
  create policy shipper_reads on telemetry_blocks for select to coldchain_shipper using (
    table_name = 'reports' and exists (
      select from onboard_periods
      where onboard_periods.account_id = (select get_account_id()) and vehicle_seq = series_key
        and from_at <= last_at and (first_at <= to_at or to_at is null)
    )
  );
`;

export const VEHICLE_REPORTS = VEHICLE_TIMES + ONBOARD_PERIODS + REPORTS + BLOCKS;
