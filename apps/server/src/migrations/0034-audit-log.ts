export const AUDIT_LOG = /* sql */ `
  -- Holds ids and column names but no values, so deleting an account has nothing to erase here.
  create table audit_entries (
    seq bigint generated always as identity primary key,
    at timestamptz not null,
    actor_kind text not null check (actor_kind in ('member', 'carrier', 'operations', 'system')),
    actor_id uuid,
    account_id uuid,
    table_name text not null,
    row_key text not null,
    operation text not null,
    updated_columns text[]
  );
  create index on audit_entries (row_key, table_name);

  -- Leaves out bytea columns, because converting a photo or a PDF to JSON is slow.
  create function to_jsonb_without_files(table_row anyelement, source_table regclass)
  returns jsonb language plpgsql stable as $$ declare result jsonb; begin
    execute (
      select format('select to_jsonb(fields) from (select %s) as fields', string_agg(format('($1).%I', attname), ','))
      from pg_attribute
      where attrelid = source_table and attnum > 0 and not attisdropped and atttypid <> 'bytea'::regtype
    ) into result using table_row;
    return result;
  end $$;

  create function insert_audit_entry(
    account_id uuid, table_name text, row_key text, operation text, updated_columns text[]
  ) returns void language plpgsql as $$
  declare audit jsonb := nullif(current_setting('coldchain.audit', true), ''); begin
    insert into audit_entries (at, actor_kind, actor_id, account_id, table_name, row_key, operation, updated_columns)
    values (
      coalesce((audit ->> 'at')::timestamptz, now()),
      coalesce(audit #>> '{actor,kind}', 'system'),
      (audit #>> '{actor,id}')::uuid,
      account_id, table_name, row_key, operation, updated_columns
    );
  end $$;

  -- Its arguments are the key columns, and whether the table has a bytea column.
  create function record_audit_entry() returns trigger language plpgsql security definer as $$
  declare
    old_fields jsonb;
    fields jsonb;
    updated_columns text[];
  begin
    if tg_op = 'DELETE' then new := old; end if;
    fields := case when tg_argv[1]::boolean then to_jsonb_without_files(new, tg_relid) else to_jsonb(new) end;

    if tg_op = 'UPDATE' then
      if old *= new then return null; end if;
      old_fields := case when tg_argv[1]::boolean then to_jsonb_without_files(old, tg_relid) else to_jsonb(old) end;
      updated_columns := array(select key from jsonb_each(fields) where value <> old_fields -> key order by key);
    end if;

    perform insert_audit_entry(
      (fields ->> case tg_table_name when 'accounts' then 'id' else 'account_id' end)::uuid,
      tg_table_name,
      array_to_string(array(select fields ->> name from unnest(tg_argv[0]::text[]) as name), '/'),
      lower(tg_op),
      updated_columns
    );
    return null;
  end $$;

  -- One entry per account and statement, because a statement can mark a whole inbox as read.
  create function record_inbox_audit_entry() returns trigger language plpgsql security definer as $$ begin
    perform insert_audit_entry(account_id, 'messages', account_id::text, 'update', '{read_at}')
    from updated_messages group by account_id;
    return null;
  end $$;
  -- A message's insertion or deletion only results from another change, so it has no entry.
  create trigger audit after update on messages referencing new table as updated_messages
    for each statement execute function record_inbox_audit_entry();

  do $$ begin
    execute format('alter function record_audit_entry set search_path = %I, pg_temp', current_schema());
    execute format('alter function record_inbox_audit_entry set search_path = %I, pg_temp', current_schema());
  end $$;

  -- key_columns defaults to the primary key, and must hold no personal data.
  create procedure audit_changes(target_table regclass, key_columns text[] default null)
  language plpgsql as $$ begin
    execute format(
      'create trigger audit after insert or update or delete on %s
       for each row execute function record_audit_entry(%L, %L)',
      target_table,
      coalesce(key_columns, array(
        select attname::text from pg_constraint
        join pg_attribute on attrelid = conrelid and attnum = any(conkey)
        where conrelid = target_table and contype = 'p'
        order by array_position(conkey, attnum)
      )),
      exists (select from pg_attribute where attrelid = target_table and atttypid = 'bytea'::regtype)
    );
  end $$;

  -- The subject of a job can be a phone number.
  call audit_changes('abandoned_jobs', '{kind,seq}');

  do $$ declare table_name regclass; begin
    for table_name in
      select oid from pg_class
      where relnamespace = current_schema()::regnamespace and relkind = 'r' and not relispartition
        -- A detached partition would keep the trigger when it is attached again.
        and relname !~ '^(readings|positions)_[0-9]'
        and relname !~ '^kysely_' and relname not in (
          'abandoned_jobs', 'audit_entries', 'messages',
          -- Queues, counters, caches and secrets.
          'daily_counts', 'hash_keys', 'jobs', 'message_counters', 'quoted_distances', 'rate_limits',
          'sms_codes', 'telemetry_subscriptions', 'vacancies', 'vehicle_searches',
          -- What only the system derives from telemetry.
          'alert_deliveries', 'alert_sms', 'alerted_excursions', 'detection_backlog',
          'detection_queue', 'runs', 'sensor_checks', 'sensors'
        )
    loop
      call audit_changes(table_name);
    end loop;
  end $$;
`;
