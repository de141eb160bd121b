/** The bundled rates when this migration was written. */
const BUNDLED_RATES = {
  vehicles: [
    { lengthM: 4.2, fenPerKm: 350, payloadKg: 1200, volumeM3: 16 },
    { lengthM: 6.8, fenPerKm: 520, payloadKg: 8000, volumeM3: 35 },
    { lengthM: 7.6, fenPerKm: 580, payloadKg: 9000, volumeM3: 42 },
    { lengthM: 9.6, fenPerKm: 700, payloadKg: 16000, volumeM3: 55 },
    { lengthM: 13, fenPerKm: 880, payloadKg: 28000, volumeM3: 78 },
    { lengthM: 15, fenPerKm: 980, payloadKg: 30000, volumeM3: 90 },
  ],
  consolidated: { fenPerTonneKm: 100, minRatedKg: 300 },
  market: { fenPerTonneKm: 55, minRatedKg: 1000 },
  bandFactor: { frozen: 1.15, chilled: 1.05, fresh: 1 },
  insuranceRate: 0.003,
  receiptReturnFen: 2000,
  warehouseDeliveryFen: 5000,
};

export const ORDER_CHANGES = /* sql */ `
  -- The rates in force at booking. Only a change reads them, so they stay out of the orders table.
  create table order_rates (
    order_id uuid primary key,
    account_id uuid not null,
    rates jsonb not null,
    foreign key (account_id, order_id) references orders (account_id, id)
  );
  insert into order_rates
  select id, account_id, coalesce(
    (select sections -> 'rates' from config_versions order by seq desc limit 1),
    '${JSON.stringify(BUNDLED_RATES)}'
  )
  from orders where status in ('pending_match', 'matched', 'picked_up', 'in_transit');
  call grant_shipper_access('order_rates', 'select, insert');
  call audit_changes('order_rates');

  -- carrier_id and vehicle_id are the order's at the time of the proposal.
  create table order_changes (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    account_id uuid not null,
    order_id uuid not null,
    request_id uuid not null,
    carrier_id uuid references carriers,
    vehicle_id uuid references vehicles,
    kind text not null,
    stop_seq integer,
    previous jsonb not null,
    proposed jsonb not null,
    state text not null,
    decline_reason text,
    created_at timestamptz not null,
    closed_at timestamptz,
    check ((state = 'proposed') = (closed_at is null)),
    unique nulls not distinct (account_id, order_id, carrier_id, kind, request_id),
    foreign key (account_id, order_id) references orders (account_id, id)
  );
  create unique index on order_changes (order_id) where state = 'proposed';
  call grant_shipper_access('order_changes', 'select, insert, update (state, decline_reason, closed_at)');
  call audit_changes('order_changes');

  alter table orders
    add column change_count integer not null default 0,
    add column pending_change_kind text;
  create index on orders (account_id, seq) where pending_change_kind = 'weight';

  -- A frequent route is booked again from its latest order.
  create trigger shipment_event after update of pickup, stops, weight_kg on orders
    for each row when (
      (old.pickup, jsonb_path_query_array(old.stops, '$[*].address'), old.weight_kg)
        <> (new.pickup, jsonb_path_query_array(new.stops, '$[*].address'), new.weight_kg)
    ) execute function publish_change('frequentRoutes');
`;
