const ORDER_CHARGES = /* sql */ `
  -- Copies from charges: their total, and the time of the original one.
  alter table orders add charged_fen bigint, add charged_at timestamptz;
  alter table orders disable trigger audit;
  update orders set charged_fen = totals.amount_fen, charged_at = totals.created_at
  from (
    select order_id, sum(amount_fen) as amount_fen, min(created_at) as created_at
    from charges group by order_id
  ) as totals
  where orders.id = totals.order_id;
  alter table orders enable trigger audit;

  alter table orders drop is_invoiceable, drop is_charge_waived;
  alter table orders add is_invoiceable boolean not null generated always as (
    status = 'settled' and coalesce(charged_fen, 0) > 0 and invoice_id is null
  ) stored;
  create index on orders (account_id, id) where is_invoiceable;
  create index on orders (charged_at) where charged_at is not null;
  create index on orders (carrier_id, charged_at) where charged_at is not null;
  drop index orders_user_id_unloaded_at_idx;
  create index on orders (account_id, charged_at) where final_fen = 0;

  alter table refunds add seq bigint generated always as identity;
  create index on refunds (order_id) where state = 'failed';
`;

const ACCOUNT_STANDING = /* sql */ `
  create table term_exceptions (
    account_id uuid primary key references accounts,
    seq bigint generated always as identity unique,
    exceptions jsonb not null
  );
  call grant_shipper_access('term_exceptions', 'select');
  call audit_changes('term_exceptions');

  -- Each account's latest reminder.
  create table payment_reminders (
    account_id uuid primary key references accounts,
    sent_at timestamptz not null,
    is_pause_announced boolean not null
  );
  call audit_changes('payment_reminders');

  create trigger standing_event after insert or update or delete on term_exceptions
    for each row execute function publish_change('accountStanding');
  create trigger standing_event after insert or update on payment_reminders
    for each row execute function publish_change('accountStanding');
  create trigger standing_event after insert or update of state on claims
    for each row execute function publish_change('accountStanding');
  create trigger standing_event after update of status, charged_fen on orders
    for each row when (old.status = 'unloaded') execute function publish_change('accountStanding');

  insert into jobs (kind, subject_id, run_at)
  select 'send-payment-reminder', account_id, min(charged_at) + interval '24 hours'
  from orders where status = 'unloaded' group by account_id;
`;

export const BALANCES = ORDER_CHARGES + ACCOUNT_STANDING;
