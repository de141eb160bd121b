export const DELIVERY_OUTCOMES = /* sql */ `
  alter table receipts
    add column outcome text check (outcome in ('intact', 'short', 'damaged', 'refused')),
    add column pieces integer check (pieces > 0);

  -- delivery_exception is the most severe one of the order's receipts.
  -- While mailing_address is null, the paper receipt goes to the pickup address.
  alter table orders
    add column delivery_exception text,
    add column mailing_address jsonb,
    add column paper_courier text,
    add column paper_tracking_number text,
    add column paper_mailed_at timestamptz,
    add column paper_received_at timestamptz;
  create index on orders (account_id, seq) where status = 'unloaded' and delivery_exception is not null;

  update orders set delivery_exception = 'noted'
  where id in (select order_id from receipts where notes is not null);
`;
