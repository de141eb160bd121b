export const ACCOUNTS_AND_MEMBERS = /* sql */ `
  create table accounts (
    id uuid primary key,
    company_name text,
    gift_claimed boolean not null default false,
    created_at timestamptz not null,
    deleted_at timestamptz
  );
  create table members (
    account_id uuid not null references accounts,
    user_id uuid not null references users,
    joined_at timestamptz not null,
    primary key (account_id, user_id)
  );
  create index on members (user_id);

  -- A user's own account has her id.
  insert into accounts select id, company_name, gift_claimed, created_at, deleted_at from users;
  insert into members select id, id, created_at from users;
  alter table users drop company_name, drop gift_claimed;

  -- Rows belong to an account. A session still belongs to a user.
  do $$ declare table_name regclass; begin
    for table_name in
      select attrelid from pg_attribute join pg_class on pg_class.oid = attrelid
      where attname = 'user_id' and relnamespace = current_schema()::regnamespace
        and relkind in ('r', 'p') and not relispartition and relname not in ('members', 'sessions')
    loop
      execute format('alter table %s rename user_id to account_id', table_name);
    end loop;
  end $$;
  alter table vacancies rename excluded_user_ids to excluded_account_ids;

  do $$ declare foreign_key record; begin
    for foreign_key in
      select conrelid::regclass as table_name, conname from pg_constraint
      where confrelid = 'users'::regclass
        and conrelid not in ('members'::regclass, 'sessions'::regclass)
    loop
      execute format(
        'alter table %s drop constraint %I, add foreign key (account_id) references accounts',
        foreign_key.table_name, foreign_key.conname
      );
    end loop;
  end $$;

  -- The account that the transaction names, or null unless jwt.sub is one of its members.
  -- PL/pgSQL keeps the plan between calls.
  create function get_account_id() returns uuid language plpgsql stable as $$ begin
    return (
      select account_id from members
      where user_id = get_shipper_id()
        and account_id = nullif(current_setting('coldchain.account_id', true), '')::uuid
    );
  end $$;

  call grant_shipper_access('members', 'select', 'user_id');

  create or replace procedure grant_shipper_access(
    target_table regclass, privileges text, owner_column text default 'account_id'
  ) language plpgsql as $$ begin
    execute format('alter table %s enable row level security', target_table);
    execute format(
      'create policy shipper_rows on %s to coldchain_shipper using (%I = (select get_account_id()))',
      target_table, owner_column
    );
    execute format('grant %s on %s to coldchain_shipper', privileges, target_table);
  end $$;

  do $$ declare table_name regclass; begin
    for table_name in
      select polrelid from pg_policy where polname = 'shipper_rows'
        and polrelid not in ('members'::regclass, 'sessions'::regclass, 'users'::regclass)
    loop
      execute format(
        'alter policy shipper_rows on %s using (account_id = (select get_account_id()))', table_name
      );
    end loop;
  end $$;
  alter policy shipper_reads on offers using (
    (select account_id from orders where orders.id = offers.order_id) = (select get_account_id())
  );
  call grant_shipper_access('accounts', 'select, update (company_name, gift_claimed)', 'id');
`;
