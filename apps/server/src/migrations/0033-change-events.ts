export const CHANGE_EVENTS = /* sql */ `
  -- Sends the row's account a change event for each LiveResource among the trigger's arguments, in
  -- the format of platform/events/publish.ts. PostgreSQL merges a transaction's equal notifications.
  create function publish_change() returns trigger language plpgsql as $$
  declare topic uuid; begin
    if tg_table_name = 'users' then topic := new.id;
    else topic := coalesce(new.account_id, old.account_id);
    end if;

    perform pg_notify(
      'coldchain_events', format(E'\\n%s {"type":"change","resource":"%s"}', topic, resource)
    ) from unnest(tg_argv) as resource;
    return null;
  end $$;

  create trigger change_event after update on users
    for each row when (old is distinct from new) execute function publish_change('profile');

  create trigger change_event after insert or update on alert_settings
    for each row execute function publish_change('alertSettings');
  -- A new message has its own event.
  create trigger change_event after update on messages
    for each row execute function publish_change('inbox');

  create trigger change_event after insert or update or delete on addresses
    for each row execute function publish_change('addresses');
  create trigger change_event after insert or update on coupons
    for each row execute function publish_change('coupons');
  create trigger booking_event after insert on orders
    for each row execute function publish_change('frequentRoutes');
  create trigger cancellation_event after update of status on orders
    for each row when (new.status = 'cancelled') execute function publish_change('frequentRoutes');

  create trigger settlement_event after update of status on orders
    for each row when (new.status = 'settled')
    execute function publish_change('invoiceableOrders', 'statements');
  create trigger change_event after insert or update on payments
    for each row execute function publish_change('payments', 'statements');
  create trigger change_event after insert or update on refunds
    for each row execute function publish_change('payments', 'statements');
  create trigger adjustment_event after insert on charges
    for each row when (new.original_charge_id is not null)
    execute function publish_change('invoiceableOrders', 'statements');
  create trigger change_event after insert or update on invoices
    for each row execute function publish_change('invoiceableOrders', 'invoices');
  create trigger change_event after insert or update or delete on invoice_titles
    for each row execute function publish_change('invoiceTitles');
`;
