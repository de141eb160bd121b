export const CHANGE_EVENTS = /* sql */ `
  -- Sends a change event for each LiveResource in resources, in the format of
  -- platform/events/publish.ts. PostgreSQL merges a transaction's equal notifications.
  create function send_change_events(account_id uuid, resources text[]) returns void
  language plpgsql as $$ begin
    perform pg_notify(
      'coldchain_events', format(E'\\n%s {"type":"change","resource":"%s"}', account_id, resource)
    ) from unnest(resources) as resource;
  end $$;

  -- The trigger's arguments name the resources.
  create function publish_change() returns trigger language plpgsql as $$ begin
    perform send_change_events(coalesce(new.account_id, old.account_id), tg_argv);
    return null;
  end $$;

  -- new is a row of accounts or of users.
  create function publish_profile_change() returns trigger language plpgsql as $$ begin
    if tg_table_name = 'accounts' then
      perform send_change_events(new.id, '{profile}');
    else
      perform send_change_events(account_id, '{profile}') from members where user_id = new.id;
    end if;
    return null;
  end $$;

  create trigger change_event after update on accounts
    for each row when (old is distinct from new) execute function publish_profile_change();
  create trigger change_event after update on users
    for each row when (old is distinct from new) execute function publish_profile_change();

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
