export const CLAIMS = /* sql */ `
  alter table orders
    add claim_freight_multiple double precision not null default 3,
    add claim_state text,
    -- When operations last approved or rejected one of the order's claims.
    add claim_decided_at timestamptz;
  create index on orders (account_id, seq)
    where claim_state in ('submitted', 'information_requested', 'approved');

  create table claims (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity (start with 100001),
    number text not null generated always as ('LP' || seq::text) stored,
    account_id uuid not null,
    order_id uuid not null,
    order_number text not null,
    request_id uuid not null,
    state text not null,
    kind text not null,
    amount_fen bigint not null,
    limit_fen bigint not null,
    freight_reduction_fen bigint not null default 0,
    compensation_fen bigint not null default 0,
    payee jsonb,
    transfer_reference text,
    transferred_at timestamptz,
    created_at timestamptz not null,
    unique (account_id, id),
    unique (order_id, request_id),
    check (amount_fen between 1 and limit_fen),
    check (compensation_fen between 0 and amount_fen),
    check ((state in ('approved', 'completed')) = (freight_reduction_fen + compensation_fen > 0)),
    check ((transferred_at is not null) = (state = 'completed' and compensation_fen > 0)),
    foreign key (account_id, order_id) references orders (account_id, id)
  );
  create unique index on claims (order_id) where state in ('submitted', 'information_requested');
  create index on claims (account_id, seq);
  create index on claims (state, seq);
  create index on claims (seq);
  create index on claims (account_id, transferred_at) where transferred_at is not null;
  call grant_shipper_access('claims', 'select, update (state, payee), insert (
    account_id, order_id, order_number, request_id, state, kind, amount_fen, limit_fen, created_at
  )');
  call audit_changes('claims');
  create trigger change_event after insert or update on claims
    for each row execute function publish_change('claims');
  create trigger transfer_event after update of transferred_at on claims
    for each row execute function publish_change('statements');
  create trigger immutable_award before update of freight_reduction_fen, compensation_fen on claims
    for each row when (old.state in ('approved', 'completed')) execute function reject_ledger_change();
  create trigger immutable_transfer before update of transfer_reference, transferred_at on claims
    for each row when (old.state = 'completed') execute function reject_ledger_change();

  create table claim_evidence (
    claim_id uuid primary key,
    account_id uuid not null,
    summary jsonb not null,
    -- Null once the account is deleted, because the PDF shows the order's addresses.
    report bytea,
    foreign key (account_id, claim_id) references claims (account_id, id)
  );
  alter table claim_evidence alter report set storage external;
  create index on claim_evidence (account_id);
  call grant_shipper_access('claim_evidence', 'select, insert');
  call audit_changes('claim_evidence');

  create table claim_events (
    seq bigint generated always as identity primary key,
    account_id uuid not null,
    claim_id uuid not null,
    request_id uuid,
    type text not null,
    text text,
    photo_ids uuid[] not null default '{}',
    at timestamptz not null,
    unique (claim_id, request_id),
    foreign key (account_id, claim_id) references claims (account_id, id)
  );
  create index on claim_events (account_id);
  call grant_shipper_access('claim_events', 'select, insert');
  call audit_changes('claim_events');

  create table claim_photos (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null,
    order_id uuid not null,
    -- Null once a claim event lists the photo.
    expires_at timestamptz,
    image bytea not null,
    thumbnail bytea not null,
    foreign key (account_id, order_id) references orders (account_id, id)
  );
  alter table claim_photos alter image set storage external, alter thumbnail set storage external;
  create index on claim_photos (account_id, order_id);
  create index on claim_photos (expires_at) where expires_at is not null;
  call grant_shipper_access('claim_photos', 'select, insert, update (expires_at)');
  call audit_changes('claim_photos');
`;
