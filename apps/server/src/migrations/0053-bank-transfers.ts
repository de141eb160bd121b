export const BANK_TRANSFERS = /* sql */ `
  -- serial_number is the bank's, from the operator's statement.
  alter table payments add serial_number text, add rejection_reason text;
  alter table payments drop constraint payments_check,
    add check (state <> 'paid' or paid_fen = amount_fen or serial_number is not null);
  create unique index on payments (serial_number) where serial_number is not null;
  create index on payments (seq) where provider = 'bank_transfer' and state = 'created';
  create index on payments (account_id, seq) where provider = 'bank_transfer' and state = 'created';
  create index on payments (split_part(provider_ref, '/', 1)) where provider = 'bank_transfer';

  -- Operations send a manual refund from their bank, and no job calls a gateway.
  alter table refunds add is_manual boolean not null default false, add serial_number text;
  create index on refunds (seq) where is_manual and state = 'pending';

  -- A copy of the created_at of the bank transfer that the order waits for.
  alter table orders add bank_transfer_started_at timestamptz;
  create trigger bank_transfer_event after update of charged_fen on orders
    for each row when (old.bank_transfer_started_at is not null)
    execute function publish_change('payments');
`;
