export const INVOICES = /* sql */ `
  create table invoice_titles (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users,
    title text not null,
    tax_id text not null
  );
  create index on invoice_titles (user_id, seq);
  call grant_shipper_access('invoice_titles', 'select, insert, update, delete');

  create table invoices (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    user_id uuid not null references users,
    state text not null,
    title text not null,
    tax_id text not null,
    email text not null,
    amount_fen bigint not null check (amount_fen > 0),
    order_ids uuid[] not null,
    order_count integer not null generated always as (cardinality(order_ids)) stored,
    rejection_reason text,
    pdf bytea,
    created_at timestamptz not null,
    resolved_at timestamptz,
    unique (user_id, id),
    check ((state = 'issued') = (pdf is not null)),
    check ((state = 'rejected') = (rejection_reason is not null))
  );
  create index on invoices (user_id, seq);
  create index on invoices (state, seq);
  call grant_shipper_access('invoices', 'select, insert');

  alter table orders add foreign key (user_id, invoice_id) references invoices (user_id, id);
  alter table orders add check (invoice_id is null or (status = 'settled' and final_fen > 0));
  create index on orders (user_id, id)
    where status = 'settled' and final_fen > 0 and invoice_id is null;

  -- For monthly statements.
  create index on payments (user_id, paid_at) where paid_at is not null;
  create index on payments (user_id, refunded_at) where refunded_at is not null;
  create index on orders (user_id, unloaded_at) where final_fen = 0;
`;
