export const LEDGER = /* sql */ `
  create table charges (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    account_id uuid not null,
    order_id uuid not null,
    -- Null for the charge made at unloading. An adjustment refers to that charge.
    original_charge_id uuid,
    amount_fen bigint not null,
    reason text,
    created_at timestamptz not null,
    unique (order_id, id),
    check (case when original_charge_id is null then amount_fen >= 0
      else amount_fen <> 0 and reason is not null end),
    foreign key (account_id, order_id) references orders (account_id, id),
    foreign key (order_id, original_charge_id) references charges (order_id, id)
  );
  create unique index on charges (order_id) where original_charge_id is null;
  create index on charges (order_id) where original_charge_id is not null;
  create index on charges (account_id, created_at) where original_charge_id is not null;
  call grant_shipper_access('charges', 'select', 'account_id');

  alter table payments add provider text not null default 'alipay', add unique (id, account_id, paid_at);
  alter table payments alter provider drop default;
  drop index payments_user_id_paid_at_idx, payments_user_id_refunded_at_idx, payments_order_id_seq_idx;
  -- Without account_id here, a lookup by order and account can scan all payments of the account.
  create index on payments (order_id, account_id, seq);
  revoke insert, update on payments from coldchain_shipper;
  grant update (state, failure, paid_fen, paid_at), insert (
    account_id, order_id, order_number, state, amount_fen, provider, provider_ref, pay_url,
    created_at, expires_at
  ) on payments to coldchain_shipper;

  create table allocations (
    payment_id uuid not null,
    order_id uuid not null,
    account_id uuid not null,
    kind text not null check (kind in ('settlement', 'wrong_amount', 'duplicate')),
    amount_fen bigint not null check (amount_fen > 0),
    paid_at timestamptz not null,
    primary key (payment_id, order_id),
    foreign key (account_id, order_id) references orders (account_id, id),
    foreign key (payment_id, account_id, paid_at) references payments (id, account_id, paid_at)
  );
  create unique index on allocations (order_id) where kind = 'settlement';
  create index on allocations (order_id, account_id);
  create index on allocations (account_id, paid_at, payment_id);
  -- The shipper's own request records what the gateway reports.
  call grant_shipper_access('allocations', 'select, insert', 'account_id');

  create table refunds (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null,
    payment_id uuid not null,
    order_id uuid not null,
    amount_fen bigint not null check (amount_fen > 0),
    reason text not null,
    state text not null check (state in ('pending', 'succeeded', 'failed')),
    gateway_key text not null unique default replace(gen_random_uuid()::text, '-', ''),
    created_at timestamptz not null,
    refunded_at timestamptz,
    check ((state = 'succeeded') = (refunded_at is not null)),
    foreign key (account_id, order_id) references orders (account_id, id),
    foreign key (payment_id, order_id) references allocations
  );
  create index on refunds (payment_id, order_id);
  create index on refunds (account_id, refunded_at) where refunded_at is not null;
  call grant_shipper_access('refunds', 'select', 'account_id');

  insert into charges (account_id, order_id, amount_fen, created_at)
  select account_id, id, final_fen, unloaded_at from orders where final_fen is not null order by seq;

  insert into allocations (payment_id, order_id, account_id, kind, amount_fen, paid_at)
  select id, order_id, account_id,
    case when state = 'paid' then 'settlement' when paid_fen = amount_fen then 'duplicate'
      else 'wrong_amount' end,
    paid_fen, paid_at
  from payments where paid_fen > 0;

  -- The gateway may have paid out an unrecorded refund under this key, so the retry must use it too.
  insert into refunds (
    account_id, payment_id, order_id, amount_fen, reason, state, gateway_key, created_at, refunded_at
  )
  select payments.account_id, id, payments.order_id, paid_fen, kind,
    case when refunded_at is null then 'pending' else 'succeeded' end,
    provider_ref || '_refund', payments.paid_at, refunded_at
  from payments join allocations on payment_id = id where kind <> 'settlement';

  insert into jobs (kind, subject_id, run_at)
  select 'send-refund', id, created_at from refunds where state = 'pending';

  -- An invoice covers the charges of its orders up to this seq.
  alter table invoices add last_charge_seq bigint;
  update invoices set last_charge_seq = (select max(seq) from charges);
  alter table invoices alter last_charge_seq set not null;

  -- is_charge_waived: adjustments have reduced the order's charges to 0.
  alter table orders add is_charge_waived boolean not null default false;
  alter table orders add is_invoiceable boolean not null generated always as (
    status = 'settled' and coalesce(final_fen, 0) > 0 and not is_charge_waived and invoice_id is null
  ) stored;
  drop index orders_user_id_id_idx;
  create index on orders (account_id, id) where is_invoiceable;

  create function reject_ledger_change() returns trigger language plpgsql as $$ begin
    raise integrity_constraint_violation using
      message = format('This %s of %s would change recorded money', tg_op, tg_table_name);
  end $$;
  create trigger immutable_rows before update on charges
    for each row execute function reject_ledger_change();
  create trigger immutable_rows before update on allocations
    for each row execute function reject_ledger_change();
  create trigger immutable_columns
    before update of account_id, payment_id, order_id, amount_fen, gateway_key on refunds
    for each row execute function reject_ledger_change();
  create trigger immutable_result before update of state, refunded_at on refunds
    for each row when (old.state <> 'pending') execute function reject_ledger_change();
  create trigger immutable_columns before update of amount_fen, provider, provider_ref on payments
    for each row execute function reject_ledger_change();
  create trigger immutable_result before update of paid_fen, paid_at on payments
    for each row when (old.paid_fen is not null) execute function reject_ledger_change();

  -- What an allocation holds beyond the charges that it pays and its pending and succeeded refunds.
  create function get_refundable_fen(allocation allocations) returns bigint language sql stable
    return allocation.amount_fen - (
      select coalesce(sum(amount_fen), 0) from charges
      where order_id = allocation.order_id and allocation.kind = 'settlement'
    ) - (
      select coalesce(sum(amount_fen), 0) from refunds
      where payment_id = allocation.payment_id and order_id = allocation.order_id and state <> 'failed'
    );

  -- Each check locks the parent row first, so that it sees the rows of concurrent transactions.
  create function check_charge() returns trigger language plpgsql as $$ begin
    perform from orders where id = new.order_id for no key update;
    if (select sum(amount_fen) from charges where order_id = new.order_id) < 0 then
      raise check_violation using message = format('Charges of order %s are below 0', new.order_id);
    end if;
    if new.amount_fen > 0 and (select status from orders where id = new.order_id) = 'settled' then
      raise check_violation using
        message = format('Charges of settled order %s cannot increase', new.order_id);
    end if;
    return null;
  end $$;
  create constraint trigger valid_total after insert on charges
    for each row when (new.original_charge_id is not null) execute function check_charge();

  create function check_allocation() returns trigger language plpgsql as $$
  declare collected_fen bigint; begin
    select paid_fen into collected_fen from payments where id = new.payment_id for no key update;
    if (select sum(amount_fen) from allocations where payment_id = new.payment_id) <> collected_fen then
      raise check_violation using
        message = format('Allocations of payment %s must total %s fen', new.payment_id, collected_fen);
    end if;
    if new.kind = 'settlement' then
      perform from orders where id = new.order_id for no key update;
      if new.amount_fen is distinct from (select sum(amount_fen) from charges where order_id = new.order_id) then
        raise check_violation using
          message = format('Settlement of order %s differs from its charges', new.order_id);
      end if;
    end if;
    return null;
  end $$;
  create constraint trigger valid_total after insert on allocations
    for each row execute function check_allocation();

  create function check_refund() returns trigger language plpgsql as $$ begin
    perform from payments where id = new.payment_id for no key update;
    if (
      select get_refundable_fen(allocations) from allocations
      where payment_id = new.payment_id and order_id = new.order_id
    ) < 0 then
      raise check_violation using
        message = format('Refunds of payment %s exceed its refundable amount', new.payment_id);
    end if;
    return null;
  end $$;
  create constraint trigger valid_total after insert on refunds
    for each row execute function check_refund();
`;
