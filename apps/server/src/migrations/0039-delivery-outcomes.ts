export const DELIVERY_OUTCOMES = /* sql */ `
  alter table receipts
    add column outcome text check (outcome in ('intact', 'short', 'damaged', 'refused')),
    add column pieces integer check (pieces > 0);

  -- delivery_exception is the most severe one of the order's receipts.
  -- While mailing_address is null, the paper receipt goes to the pickup address.
  alter table orders
    add column delivery_exception text,
    add column exception_reported_at timestamptz,
    add column is_mailing_tracked boolean not null default true,
    add column mailing_address jsonb,
    add column paper_courier text,
    add column paper_tracking_number text,
    add column paper_mailed_at timestamptz,
    add column paper_received_at timestamptz;
  create index on orders (account_id, seq) where status = 'unloaded' and delivery_exception is not null;
  create index on orders (carrier_id, seq)
    where receipt_return and is_mailing_tracked and unloaded_at is not null
      and paper_mailed_at is null and paper_received_at is null;

  update orders set is_mailing_tracked = false where receipt_return and unloaded_at is not null;

  update orders set delivery_exception = 'noted', exception_reported_at = noted.uploaded_at
  from (
    select order_id, max(uploaded_at) as uploaded_at from receipts
    where notes !~* '^(无|无异常|正常|正常签收|完好|货物完好|none|n/a|ok|-|/)[。.]?$'
    group by order_id
  ) as noted
  where orders.id = noted.order_id;
`;
