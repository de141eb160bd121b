/** A column that is generated and then loses its expression is filled without firing a trigger. */
const ORDER_COLUMNS = /* sql */ `
  alter table orders
    add booked_by uuid not null generated always as (account_id) stored,
    -- The members other than booked_by who have changed the order.
    add changed_by uuid[] not null default '{}',
    -- Only a cancellation by operations has a status_note.
    add cancelled_by uuid generated always as (
      case when status = 'cancelled' and status_note is null then account_id end
    ) stored,
    -- The order list reads this in place of stops, which can be compressed or in the TOAST table.
    add consignee_names text[] not null generated always as (
      (list_address_fields(pickup, stops, '{contactName}'))[2:]
    ) stored,
    alter consignee_names set storage main;
  alter table orders alter booked_by drop expression, alter cancelled_by drop expression;
  alter table orders alter booked_by set default get_shipper_id();
`;

const ACKNOWLEDGEMENTS = /* sql */ `
  alter table alerts add acknowledged_by uuid generated always as (
    case when acknowledged_at is not null then account_id end
  ) stored;
  alter table alerts alter acknowledged_by drop expression;
  grant update (acknowledged_by) on alerts to coldchain_shipper;
`;

const FORMER_MEMBERS = /* sql */ `
  create table former_members (
    account_id uuid not null references accounts,
    user_id uuid not null,
    name text not null,
    primary key (account_id, user_id)
  );
  create index on former_members (user_id);
  call audit_changes('former_members');
`;

const DEVICES = /* sql */ `
  drop trigger audit on sessions;
  alter table sessions
    add id uuid not null unique default gen_random_uuid(),
    add device_name text,
    add signed_in_at timestamptz,
    add last_active_at timestamptz;
  update sessions set signed_in_at = expires_at - 90 * interval '24 hours';
  alter table sessions alter signed_in_at set not null;
  grant update (device_name) on sessions to coldchain_shipper;

  -- An update of last_active_at has no entry.
  create trigger audit after insert or delete or update of device_name, expires_at on sessions
    for each row execute function record_audit_entry('{token_hash}', 'false');
`;

const SETTINGS_PER_MEMBER = /* sql */ `
  create table second_contacts (
    account_id uuid primary key references accounts,
    phone text not null
  );
  create index on second_contacts (phone);
  insert into second_contacts
  select account_id, second_contact_phone from alert_settings where second_contact_phone is not null;
  call grant_shipper_access('second_contacts', 'select, insert, update, delete');
  call audit_changes('second_contacts');
  create trigger change_event after insert or update or delete on second_contacts
    for each row execute function publish_change('alertSettings');

  -- Otherwise a removed member who is also the second contact would still get every SMS.
  create function delete_second_contact() returns trigger language plpgsql as $$ begin
    delete from second_contacts
    where account_id = old.account_id and phone = (select phone from users where id = old.user_id);
    return null;
  end $$;
  create trigger second_contact_removal after delete on members
    for each row execute function delete_second_contact();

  alter table alert_settings
    drop second_contact_phone,
    add user_id uuid not null generated always as (account_id) stored,
    drop constraint alert_settings_pkey;
  alter table alert_settings alter user_id drop expression, add primary key (account_id, user_id);
  create policy own_settings on alert_settings as restrictive to coldchain_shipper
    using (user_id = (select get_shipper_id()));

  -- Among colleagues, sms_enabled only passes an SMS on. For the last owner or dispatcher it stops all.
  create function enable_sms_of_last_recipient() returns trigger language plpgsql as $$ begin
    update alert_settings set sms_enabled = true
    where account_id = old.account_id and user_id <> old.user_id and not sms_enabled
      and array[user_id] = array(
        select user_id from members where account_id = old.account_id and role <> 'finance'
      );
    return null;
  end $$;
  create trigger last_recipient after delete or update of role on members
    for each row when (old.role <> 'finance') execute function enable_sms_of_last_recipient();
`;

const MESSAGES_PER_MEMBER = /* sql */ `
  alter table message_counters
    add user_id uuid not null generated always as (account_id) stored,
    drop constraint message_counters_pkey;
  alter table message_counters alter user_id drop expression, add primary key (account_id, user_id);

  -- A message has one row for each recipient, and those rows share their id.
  drop index messages_user_id_seq_idx, messages_account_id_created_at_idx;
  alter table messages
    add user_id uuid not null generated always as (account_id) stored,
    drop constraint messages_pkey;
  alter table messages alter user_id drop expression, add primary key (account_id, user_id, seq);
  create index on messages (account_id, user_id, seq) where read_at is null;
  create index on messages (account_id, type, created_at);
`;

export const MEMBER_DATA =
  ORDER_COLUMNS +
  ACKNOWLEDGEMENTS +
  FORMER_MEMBERS +
  DEVICES +
  SETTINGS_PER_MEMBER +
  MESSAGES_PER_MEMBER;
