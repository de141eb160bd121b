export const ALERTS = /* sql */ `
  create table alerts (
    id uuid primary key,
    seq bigint generated always as identity,
    user_id uuid not null,
    order_id uuid not null,
    kind text not null,
    sensor_id text,
    celsius double precision,
    since timestamptz not null,
    late boolean not null,
    raised_at timestamptz not null,
    acknowledged_at timestamptz,
    acknowledgement_note text,
    foreign key (user_id, order_id) references orders (user_id, id)
  );
  create index on alerts (order_id);
  create index on alerts (user_id, raised_at) where acknowledged_at is null;
  call grant_shipper_access('alerts', 'select, update (acknowledged_at, acknowledgement_note)');
  create policy acknowledgement_is_permanent on alerts as restrictive for update
    to coldchain_shipper using (acknowledged_at is null) with check (true);

  create table alerted_excursions (
    id uuid primary key,
    user_id uuid not null,
    order_id uuid not null,
    alert_id uuid not null references alerts,
    sensor_id text not null,
    started_at timestamptz not null,
    last_at timestamptz not null,
    ongoing boolean not null,
    alerted_celsius double precision not null,
    late boolean not null,
    revised_at timestamptz
  );
  create index on alerted_excursions (order_id);
  call grant_shipper_access('alerted_excursions', 'select');

  create table message_counters (
    user_id uuid primary key references users,
    last_seq integer not null
  );

  create table messages (
    user_id uuid not null,
    seq bigint not null,
    id uuid not null,
    type text not null,
    order_id uuid not null,
    order_number text not null,
    details jsonb not null,
    muted boolean not null default false,
    created_at timestamptz not null,
    read_at timestamptz,
    primary key (user_id, seq),
    foreign key (user_id, order_id) references orders (user_id, id)
  );
  create index on messages (user_id, seq) where read_at is null;
  create index on messages (order_id) where read_at is null;
  call grant_shipper_access('messages', 'select, update (read_at)');
`;
