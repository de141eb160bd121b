export const PAYMENTS = /* sql */ `
  create table payments (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null,
    order_id uuid not null,
    order_number text not null,
    state text not null,
    failure text,
    amount_fen bigint not null check (amount_fen > 0),
    paid_fen bigint,
    provider_ref text not null unique,
    pay_url text not null,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    paid_at timestamptz,
    refunded_at timestamptz,
    check (state <> 'paid' or paid_fen = amount_fen),
    foreign key (user_id, order_id) references orders (user_id, id)
  );
  create index on payments (user_id, seq);
  create index on payments (order_id, seq);
  create unique index on payments (order_id, state) where state in ('created', 'paid');
  call grant_shipper_access('payments', 'select, insert, update');
`;
