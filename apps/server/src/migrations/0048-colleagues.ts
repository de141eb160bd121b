export const COLLEAGUES = /* sql */ `
  -- A removal deletes the member's row. name is null until an owner sets it.
  alter table members
    add role text not null default 'owner' check (role in ('owner', 'dispatcher', 'finance')),
    add name text,
    add is_own boolean not null default true,
    add check (role = 'owner' or not is_own);
  alter table members alter role drop default, alter is_own set default false;
  create unique index on members (user_id) where is_own;

  -- With the caller's rights, the function would evaluate the next policy, which calls it.
  do $$ begin
    execute format(
      'alter function get_account_id security definer set search_path = %I, pg_temp', current_schema()
    );
  end $$;
  create policy colleague_rows on members for select to coldchain_shipper
    using (account_id = (select get_account_id()));

  create trigger change_event after insert or update or delete on members
    for each row execute function publish_change('members', 'userAccounts');

  create function publish_company_name_change() returns trigger language plpgsql as $$ begin
    perform send_change_events(new.id, '{userAccounts}');
    return null;
  end $$;
  create trigger company_name_event after update of company_name on accounts
    for each row when (old.company_name is distinct from new.company_name)
    execute function publish_company_name_change();

  create table invitations (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null,
    invited_by uuid not null,
    phone text not null,
    name text not null,
    role text not null,
    expires_at timestamptz not null,
    unique (account_id, phone),
    foreign key (account_id, invited_by) references members
  );
  create index on invitations (phone, expires_at);
  create index on invitations (expires_at);
  call grant_shipper_access('invitations', 'select');
  call audit_changes('invitations');
  create trigger change_event after insert or update or delete on invitations
    for each row execute function publish_change('members');
`;
