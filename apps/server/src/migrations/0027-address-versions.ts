export const ADDRESS_VERSIONS = /* sql */ `
  alter table addresses add column previous_versions jsonb not null default '[]';
`;
