export const MISSED_PICKUPS = /* sql */ `
  -- The reason in the words of the carrier or of operations.
  alter table assignments add column end_note text;
  alter table orders add column status_note jsonb;

  -- The job postpones itself until the order's deadline.
  insert into jobs (kind, subject_id, tenant_id, run_at)
  select 'check-pickup', id, account_id, window_end from orders where status = 'matched';
`;
