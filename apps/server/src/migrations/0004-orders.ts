export const ORDERS = /* sql */ `
  -- Foreign keys bypass row-level security, so each includes user_id.
  create table orders (
    id uuid primary key,
    user_id uuid not null references users,
    seq bigint generated always as identity (start with 100001),
    number text not null generated always as ('CC' || seq::text) stored,
    request_id uuid not null,
    reference text,
    status text not null,
    has_exception boolean not null default false,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    picked_up_at timestamptz,
    unloaded_at timestamptz,

    service_type text not null,
    goods_category text not null,
    temp_band text not null,
    weight_kg double precision not null,
    volume_m3 double precision not null,
    pieces integer not null,
    vehicle_length_m double precision,
    window_start timestamptz not null,
    window_end timestamptz not null,
    receipt_return boolean not null,
    declared_value_fen bigint,
    warehouse_delivery jsonb,

    city_codes text[] not null,
    distance_km double precision not null,
    duration_sec integer not null,
    distance_estimated boolean not null,

    coupon_id uuid,
    quote_fen bigint not null check (quote_fen >= 0),
    final_fen bigint,
    receipt_count integer not null default 0,
    invoice_id uuid,

    match_round integer not null default 1,
    match_started_at timestamptz not null,
    match_notice text,
    carrier_id uuid references carriers,
    vehicle_id uuid references vehicles,
    driver_name text,
    driver_phone text,
    plate text,

    pickup jsonb not null,
    stops jsonb not null,
    price_lines jsonb not null,
    timeline jsonb not null,

    unique (user_id, id),
    unique (user_id, request_id),
    foreign key (user_id, coupon_id) references coupons (user_id, id)
  );
  create index on orders (user_id, seq);
  create unique index on orders (coupon_id) where coupon_id is not null and status <> 'cancelled';
  create index on orders (vehicle_id) where status in ('matched', 'picked_up', 'in_transit');
  create index on orders (carrier_id, seq) where status in ('matched', 'picked_up', 'in_transit');
  call grant_shipper_access('orders', 'select, insert, update');

  alter table coupons add foreign key (user_id, order_id) references orders (user_id, id);

  create table offers (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    order_id uuid not null references orders,
    match_round integer not null,
    carrier_id uuid not null references carriers,
    vehicle_id uuid not null references vehicles,
    pickup_distance_km double precision not null,
    state text not null,
    expires_at timestamptz not null
  );
  create index on offers (order_id);
  create index on offers (carrier_id, seq) where state = 'open';
  create index on offers (vehicle_id) where state = 'open';
  create unique index on offers (order_id) where state = 'accepted';
`;
