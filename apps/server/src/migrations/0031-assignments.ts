const ASSIGNMENTS = /* sql */ `
  create table assignments (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null,
    order_id uuid not null,
    carrier_id uuid not null references carriers,
    vehicle_id uuid not null references vehicles,
    plate text not null,
    started_at timestamptz not null,
    ended_at timestamptz,
    end_reason text,
    check ((ended_at is null) = (end_reason is null)),
    foreign key (account_id, order_id) references orders (account_id, id)
  );
  create index on assignments (order_id, started_at);
  create unique index on assignments (order_id) where ended_at is null;
  create index on assignments (vehicle_id, ended_at);
  call grant_shipper_access('assignments', 'select', 'account_id');

  create function pg_temp.find_status_time(timeline jsonb, wanted_status text)
    returns timestamptz language sql as $$
      select max(at) from jsonb_to_recordset(timeline) as entry (status text, at timestamptz)
      where status = wanted_status
    $$;

  insert into assignments
    (account_id, order_id, carrier_id, vehicle_id, plate, started_at, ended_at, end_reason)
  select account_id, orders.id, orders.carrier_id, vehicle_id, coalesce(orders.plate, vehicles.plate),
    coalesce(pg_temp.find_status_time(timeline, 'matched'), created_at),
    coalesce(unloaded_at, cancelled_at),
    case when unloaded_at is not null then 'unloaded' when cancelled_at is not null then 'cancelled' end
  from orders
  join vehicles on vehicles.id = vehicle_id
  cross join pg_temp.find_status_time(timeline, 'cancelled') as cancelled_at;
`;

const HANDLING_EVENTS = /* sql */ `
  create table handling_events (
    id bigint generated always as identity primary key,
    account_id uuid not null,
    order_id uuid not null,
    assignment_id uuid not null references assignments,
    kind text not null,
    stop_seq integer,
    occurred_at timestamptz not null,
    recorded_at timestamptz not null,
    check (occurred_at <= recorded_at),
    unique nulls not distinct (order_id, kind, stop_seq),
    foreign key (account_id, order_id) references orders (account_id, id)
  );
  call grant_shipper_access('handling_events', 'select', 'account_id');

  insert into handling_events
    (account_id, order_id, assignment_id, kind, stop_seq, occurred_at, recorded_at)
  select orders.account_id, orders.id, assignments.id, kind, stop_seq, at, at
  from orders
  join assignments on order_id = orders.id
  cross join lateral (
    select 'pickup', null::integer, picked_up_at, 1
    union all
    select 'departure', null, pg_temp.find_status_time(timeline, 'in_transit'), 2
    union all
    select kind, stop.seq, at, rank
    from jsonb_to_recordset(stops) as stop (seq integer, "arrivedAt" timestamptz, "unloadedAt" timestamptz),
      lateral (values ('arrival', "arrivedAt", 1), ('unloading', "unloadedAt", 2)) as visit (kind, at, rank)
  ) as step (kind, stop_seq, at, rank)
  where at is not null
  order by orders.seq, stop_seq nulls first, rank;
  drop function pg_temp.find_status_time;

  -- A copy of the order's handling events that were reported late.
  alter table orders add column late_steps jsonb not null default '[]';
`;

/** The defaults describe a vehicle with no other booked period. The jobs compute the rest. */
const TIMED_VACANCIES = /* sql */ `
  alter table vacancies
    drop constraint vacancies_pkey,
    add column free_from timestamptz not null default '1970-01-01T00:00Z',
    add column free_until timestamptz not null default '9999-01-01T00:00Z',
    add column expires_at timestamptz not null default '9999-01-01T00:00Z',
    add column next_lat double precision,
    add column next_lng double precision;
  update vacancies set next_lat = lat, next_lng = lng;
  alter table vacancies alter next_lat set not null, alter next_lng set not null;

  create index on vacancies (vehicle_id);
  drop index vacancies_search_idx;
  -- The columns after lng let a search skip a full or busy vehicle without reading its row.
  create index vacancies_search_idx on vacancies (
    sharing_key, length_m, coldest_band, lat, lng, free_from, free_until, expires_at,
    payload_kg, volume_m3, window_start, window_end
  );

  insert into jobs (kind, subject_id, tenant_id, run_at)
  select 'fill-vacancy', vehicle_id, account_id, started_at from assignments where ended_at is null;

  -- The repeat-search job of each waiting order stores its search again.
  delete from vehicle_searches;
  alter table vehicle_searches
    add column end_at timestamptz not null,
    add column end_lat double precision not null,
    add column end_lng double precision not null;
`;

export const ASSIGNMENTS_AND_EVENTS = ASSIGNMENTS + HANDLING_EVENTS + TIMED_VACANCIES;
