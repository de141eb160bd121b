export const CARRIER_EVENTS = /* sql */ `
  -- seq is null until the carrier reads its feed. No foreign keys, so that an insert locks no row.
  create table carrier_events (
    id bigint generated always as identity primary key,
    seq bigint,
    carrier_id uuid not null,
    account_id uuid not null,
    order_id uuid not null,
    type text not null,
    details jsonb not null,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create sequence carrier_events_seq owned by carrier_events.seq;
  create index on carrier_events (carrier_id, id) where seq is null;
  create index on carrier_events (carrier_id, seq) where seq is not null;
  create index on carrier_events (expires_at);
  call grant_shipper_access('carrier_events', 'insert');

  create index on orders (carrier_id, seq)
    where carrier_id is not null and status in ('unloaded', 'settled', 'cancelled');
`;
