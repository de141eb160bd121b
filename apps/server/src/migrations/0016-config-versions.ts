export const CONFIG_VERSIONS = /* sql */ `
  -- The row with the highest seq is in force.
  create table config_versions (
    seq bigint generated always as identity primary key,
    sections jsonb not null,
    created_at timestamptz not null
  );
  alter table config_versions enable row level security;
  create policy shipper_reads on config_versions for select to coldchain_shipper using (true);
  grant select on config_versions to coldchain_shipper;

  insert into config_versions (sections, created_at)
  select sections, now() from config_override where sections <> '{}';
  drop table config_override;
`;
