export const PAYMENT_ITEMS = /* sql */ `
  -- order_id and order_number are those of the payment's first order.
  alter table payments add order_count integer not null default 1, add unique (id, account_id);
  drop index payments_order_id_state_idx;
  grant insert (id, order_count) on payments to coldchain_shipper;

  -- What a payment requests for each of its orders.
  create table payment_items (
    payment_id uuid not null,
    order_id uuid not null,
    account_id uuid not null,
    amount_fen bigint not null check (amount_fen > 0),
    -- Whether the order still waits for this payment.
    is_pending boolean not null default true,
    primary key (payment_id, order_id),
    foreign key (account_id, order_id) references orders (account_id, id),
    foreign key (payment_id, account_id) references payments (id, account_id)
  );
  insert into payment_items select id, order_id, account_id, amount_fen, state = 'created' from payments;
  create unique index on payment_items (order_id) where is_pending;
  create index on payment_items (order_id, account_id);
  call grant_shipper_access('payment_items', 'select, insert, update (is_pending)');
  call audit_changes('payment_items');
  alter table allocations add foreign key (payment_id, order_id) references payment_items;

  create trigger immutable_columns before update of payment_id, order_id, amount_fen on payment_items
    for each row execute function reject_ledger_change();

  create function check_payment_items() returns trigger language plpgsql as $$ begin
    if exists (
      select from payments
      where id = any(array(select distinct payment_id from new_items))
        and (order_count, amount_fen)
          <> (select count(*), sum(amount_fen) from payment_items where payment_id = payments.id)
    ) then
      raise check_violation using
        message = 'The items of a payment must match its order_count and amount_fen';
    end if;
    return null;
  end $$;
  create trigger valid_total after insert on payment_items referencing new table as new_items
    for each statement execute function check_payment_items();

  create function release_payment_items() returns trigger language plpgsql as $$ begin
    update payment_items set is_pending = false where payment_id = new.id and is_pending;
    return null;
  end $$;
  create trigger pending_items after update of state on payments
    for each row when (old.state = 'created' and new.state <> 'created')
    execute function release_payment_items();

  -- A settlement can exceed charges that were reduced during its checkout. The rest is refunded.
  create or replace function check_allocation() returns trigger language plpgsql as $$
  declare collected_fen bigint; begin
    select paid_fen into collected_fen from payments where id = new.payment_id for no key update;
    if (select sum(amount_fen) from allocations where payment_id = new.payment_id) <> collected_fen then
      raise check_violation using
        message = format('Allocations of payment %s must total %s fen', new.payment_id, collected_fen);
    end if;
    if new.kind = 'settlement' then
      perform from orders where id = new.order_id for no key update;
      if (new.amount_fen >= (select sum(amount_fen) from charges where order_id = new.order_id)) is not true then
        raise check_violation using
          message = format('Settlement of order %s does not cover its charges', new.order_id);
      end if;
    end if;
    return null;
  end $$;

  -- The refunds that share a key are paid out together.
  alter table refunds drop constraint refunds_gateway_key_key, add unique (gateway_key, order_id);

  create trigger unloading_event after update of status on orders
    for each row when (new.status = 'unloaded') execute function publish_change('statements');
`;
