export const RETENTION = /* sql */ `
  create index on offers (expires_at) where state in ('declined', 'expired', 'withdrawn');
  create index on messages (created_at) where read_at is not null and type <> 'temperature_alert';

  -- Otherwise each deleted offer would leave an audit entry that is larger than its row.
  drop trigger audit on offers;
  create trigger audit after insert or update on offers
    for each row execute function record_audit_entry('{id}', 'false');
`;
