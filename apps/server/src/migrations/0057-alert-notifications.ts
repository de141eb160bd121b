const DRIVER_SMS = /* sql */ `
  -- Set in an SMS to a driver.
  alter table alert_sms add vehicle_id uuid;
  create index on orders (driver_phone) where status in ('picked_up', 'in_transit');
`;

const CALLS = /* sql */ `
  -- The number is called about the alert, unless it is acknowledged first.
  create table alert_escalations (
    phone text not null,
    alert_id uuid not null references alerts,
    texted_at timestamptz not null,
    expires_at timestamptz not null,
    primary key (phone, alert_id)
  );

  create table alert_calls (
    id bigint generated always as identity primary key,
    phone text not null,
    alert_ids uuid[] not null,
    order_ids uuid[] not null,
    status text not null,
    provider_ref text,
    sent_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on alert_calls (phone);
`;

const NOTIFICATIONS = /* sql */ `
  -- Outlives alert_sms and alert_calls, and holds no phone number. attempt_id is the id in one of them.
  create table alert_notifications (
    channel text not null,
    attempt_id bigint not null,
    alert_id uuid not null references alerts,
    account_id uuid not null,
    order_id uuid not null,
    recipient text not null,
    user_id uuid,
    name text,
    status text not null,
    sent_at timestamptz not null,
    primary key (channel, attempt_id, alert_id)
  );
  create index on alert_notifications (account_id, order_id, alert_id);
  call grant_shipper_access('alert_notifications', 'select');

  insert into alert_notifications
  select 'sms', sms_id, alert_id, alerts.account_id, order_id,
    case when members.user_id is null then 'second_contact' else 'member' end,
    members.user_id,
    case when members.user_id is null then overlay(alert_sms.phone placing '****' from 4) end,
    status, sent_at
  from alert_sms
  join alert_deliveries on sms_id = alert_sms.id
  join alerts on alerts.id = alert_id
  left join users on users.phone = alert_sms.phone
  left join members on (members.account_id, members.user_id) = (alerts.account_id, users.id)
  where members.user_id is not null
    or (alerts.account_id, alert_sms.phone) in (select account_id, phone from second_contacts);

  create trigger change_event after insert or update or delete on alert_notifications
    for each row execute function publish_change('alertNotifications');

  create index on messages (order_id, created_at) where type = 'temperature_alert';
`;

export const ALERT_NOTIFICATIONS = DRIVER_SMS + CALLS + NOTIFICATIONS;
