export const ACCOUNTS_AND_MEMBERS = /* sql */ `
  -- Rows belong to an account. A session still belongs to a user.
  do $$ declare table_name regclass; begin
    for table_name in
      select attrelid from pg_attribute join pg_class on pg_class.oid = attrelid
      where attname = 'user_id' and relnamespace = current_schema()::regnamespace
        and relkind in ('r', 'p') and not relispartition and relname <> 'sessions'
    loop
      execute format('alter table %s rename user_id to account_id', table_name);
    end loop;
  end $$;
  alter table vacancies rename excluded_user_ids to excluded_account_ids;
`;
