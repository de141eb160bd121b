export const IMPORT_SETTINGS = /* sql */ `
  create table import_settings (
    account_id uuid primary key references accounts,
    defaults jsonb not null,
    saved_answers jsonb not null default '[]'
  );
  call grant_shipper_access('import_settings', 'select, insert, update');
  call audit_changes('import_settings');
`;
