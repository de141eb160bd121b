export const PLATFORM = /* sql */ `
  -- Roles are cluster-wide, so a migration of another database can create this one concurrently.
  do $$ begin
    if not exists (select from pg_roles where rolname = 'coldchain_shipper') then
      create role coldchain_shipper nologin;
    end if;
  exception when duplicate_object or unique_violation then null;
  end $$;

  do $$ begin
    if not pg_has_role('coldchain_shipper', 'usage') then
      grant coldchain_shipper to current_user;
    end if;
  exception when unique_violation then null;
  end $$;

  -- jwt.sub is '' after the transaction that set it ends.
  create function get_shipper_id() returns uuid language sql stable
    return nullif(current_setting('jwt.sub', true), '')::uuid;

  -- The API's timestamp format, for JSON that is built in SQL.
  create function to_instant(value timestamptz) returns text language sql stable
    return to_char(value at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

  create procedure grant_shipper_access(
    target_table regclass, privileges text, owner_column text default 'user_id'
  ) language plpgsql as $$ begin
    execute format('alter table %s enable row level security', target_table);
    execute format(
      'create policy shipper_rows on %s to coldchain_shipper using (%I = (select get_shipper_id()))',
      target_table, owner_column
    );
    execute format('grant %s on %s to coldchain_shipper', privileges, target_table);
  end $$;

  create table jobs (
    id bigint generated always as identity primary key,
    kind text not null,
    subject_id text not null,
    run_at timestamptz not null,
    failure_count integer not null default 0
  );
  create index on jobs (kind, run_at);
  create index on jobs (subject_id, kind);
  alter table jobs enable row level security;
  create policy shipper_inserts on jobs for insert to coldchain_shipper with check (true);
  grant insert on jobs to coldchain_shipper;

  create table rate_limits (
    key text primary key,
    hit_times_ms double precision[] not null,
    expires_at timestamptz not null
  );

  create table config_override (
    singleton boolean primary key default true check (singleton),
    sections jsonb not null
  );
  insert into config_override (sections) values ('{}');
  alter table config_override enable row level security;
  create policy shipper_reads on config_override for select to coldchain_shipper using (true);
  grant select on config_override to coldchain_shipper;
`;
