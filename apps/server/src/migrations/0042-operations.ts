const OPERATIONS_KEYS = /* sql */ `
  -- A revoked key keeps its row, because the audit log shows its name.
  create table operations_keys (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity unique,
    name text not null,
    key_hash text not null unique,
    created_at timestamptz not null,
    revoked_at timestamptz
  );
  create unique index on operations_keys (lower(name)) where revoked_at is null;
  call audit_changes('operations_keys');
`;

const AUDIT_ACTIONS = /* sql */ `
  alter table audit_entries add order_id uuid, add action text, add reason text;
  update audit_entries set order_id = row_key::uuid where table_name = 'orders';

  create index on audit_entries (at, seq);
  create index on audit_entries (order_id, at, seq) where order_id is not null;
  create index on audit_entries (account_id, at, seq) where account_id is not null;
  create index on audit_entries (at, seq) where actor_kind = 'operations';
  create index on audit_entries (actor_id, at, seq) where actor_kind = 'operations';

  drop function insert_audit_entry;
  create function insert_audit_entry(
    account_id uuid, table_name text, row_key text, operation text, updated_columns text[],
    order_id uuid default null
  ) returns void language plpgsql as $$
  declare audit jsonb := nullif(current_setting('coldchain.audit', true), ''); begin
    insert into audit_entries (
      at, actor_kind, actor_id, action, reason,
      account_id, order_id, table_name, row_key, operation, updated_columns
    ) values (
      coalesce((audit ->> 'at')::timestamptz, now()),
      coalesce(audit #>> '{actor,kind}', 'system'),
      (audit #>> '{actor,id}')::uuid, audit #>> '{actor,action}', audit #>> '{actor,reason}',
      account_id, order_id, table_name, row_key, operation, updated_columns
    );
  end $$;

  -- Its arguments are the key columns, and whether the table has a bytea column.
  create or replace function record_audit_entry() returns trigger language plpgsql security definer as $$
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
      updated_columns,
      (fields ->> case tg_table_name when 'orders' then 'id' else 'order_id' end)::uuid
    );
    return null;
  end $$;
  do $$ begin
    execute format('alter function record_audit_entry set search_path = %I, pg_temp', current_schema());
  end $$;
`;

const SUSPENSIONS = /* sql */ `
  -- A new identity column numbers the rows in their physical order.
  create index accounts_created_at_idx on accounts (created_at);
  cluster accounts using accounts_created_at_idx;
  drop index accounts_created_at_idx;

  alter table accounts add seq bigint generated always as identity unique, add suspension jsonb;
  alter table carriers add seq bigint generated always as identity unique, add suspension jsonb;
  create index on accounts (seq) where suspension is not null;
  create index on carriers (seq) where suspension is not null;
  create index on carrier_keys (carrier_id);

  -- A carrier without a key gets no offers, and the jobs withdraw its open ones.
  delete from vacancies using vehicles
  where vehicles.id = vehicle_id
    and not exists (select from carrier_keys where carrier_id = vehicles.carrier_id);
  insert into jobs (kind, subject_id, tenant_id, run_at)
  select distinct 'match-order', orders.id, account_id, match_started_at
  from offers join orders on orders.id = order_id
  where state = 'open' and not exists (select from carrier_keys where carrier_id = offers.carrier_id);
`;

const COUPON_GRANTS = /* sql */ `
  -- id is the requestId that operations chose.
  create table coupon_grants (
    id uuid primary key,
    value_fen bigint not null,
    min_order_fen bigint not null,
    valid_days integer not null
  );
  call audit_changes('coupon_grants');
  alter table coupons add grant_id uuid references coupon_grants, add unique (grant_id, account_id);

  alter table messages
    alter order_id drop not null,
    alter order_number drop not null,
    add check ((order_id is null) = (order_number is null));
`;

const ORDER_INDEXES = /* sql */ `
  create unique index on orders (seq);
  create index on orders (status, seq);
  create index on orders (window_start);
  create index on orders (carrier_id, seq) where carrier_id is not null;
  -- The write that fills the pending list has to merge it, so the list is kept to 128 KiB.
  create index orders_search_keys_idx on orders
    using gin (string_to_array(search_keys, chr(10)), city_codes) with (gin_pending_list_limit = 128);
  create index on alerts (order_id) where kind = 'silence';
`;

export const OPERATIONS =
  OPERATIONS_KEYS + AUDIT_ACTIONS + SUSPENSIONS + COUPON_GRANTS + ORDER_INDEXES;
