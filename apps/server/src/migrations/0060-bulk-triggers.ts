const ORDER_AUDIT = /* sql */ `
  -- record_audit_entry converts both rows to JSON, which for an order takes longer than the update.
  -- This trigger function names each column instead, so call the procedure after changing the columns.
  create procedure audit_order_changes() language plpgsql as $$ begin
    execute format(
      $create$
        create or replace function record_order_audit_entry() returns trigger
        language plpgsql security definer set search_path = %I, pg_temp as $function$
        declare updated_columns text[]; begin
          if tg_op = 'DELETE' then new := old; end if;
          if tg_op = 'UPDATE' then
            updated_columns := array_remove(array[%s], null);
            if updated_columns = '{}' then return null; end if;
          end if;

          perform insert_audit_entry(
            new.account_id, 'orders', new.id::text, lower(tg_op), updated_columns, new.id
          );
          return null;
        end $function$
      $create$,
      current_schema(),
      (
        select string_agg(
          format('case when new.%1$I is distinct from old.%1$I then %1$L end', attname), ', '
          order by attname::text collate "default"
        )
        from pg_attribute where attrelid = 'orders'::regclass and attnum > 0 and not attisdropped
      )
    );
  end $$;

  call audit_order_changes();
  drop trigger audit on orders;
  create trigger audit after insert or update or delete on orders
    for each row execute function record_order_audit_entry();
`;

const ALLOCATION_CHECK = /* sql */ `
  drop trigger valid_total on allocations;
  drop function check_allocation;

  -- Sums each payment once, however many orders it has.
  create function check_allocations() returns trigger language plpgsql as $$
  declare payment record; settlement record; begin
    for payment in
      select id, paid_fen from payments
      where id = any(array(select distinct payment_id from new_allocations))
      order by id for no key update
    loop
      if (select sum(amount_fen) from allocations where payment_id = payment.id) <> payment.paid_fen then
        raise check_violation using
          message = format('Allocations of payment %s must total %s fen', payment.id, payment.paid_fen);
      end if;
    end loop;

    -- A settlement can exceed charges that were reduced during its checkout. The rest is refunded.
    for settlement in select order_id, amount_fen from new_allocations where kind = 'settlement' loop
      perform from orders where id = settlement.order_id for no key update;
      if (
        settlement.amount_fen >= (select sum(amount_fen) from charges where order_id = settlement.order_id)
      ) is not true then
        raise check_violation using
          message = format('Settlement of order %s does not cover its charges', settlement.order_id);
      end if;
    end loop;
    return null;
  end $$;
  create trigger valid_total after insert on allocations referencing new table as new_allocations
    for each statement execute function check_allocations();
`;

export const BULK_TRIGGERS = ORDER_AUDIT + ALLOCATION_CHECK;
