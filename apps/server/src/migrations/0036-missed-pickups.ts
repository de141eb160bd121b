export const MISSED_PICKUPS = /* sql */ `
  -- The reason in the words of the carrier or of operations.
  alter table assignments add column end_note text;
  alter table orders add column status_note jsonb;

  alter table alert_sms add column is_incident boolean not null default false;
  create index on messages (account_id, created_at) where read_at is null;

  -- The job postpones itself until the order's deadline.
  insert into jobs (kind, subject_id, tenant_id, run_at)
  select 'check-pickup', id, account_id, window_end from orders where status = 'matched';
`;
