export const SMS_DELIVERY = /* sql */ `
  -- Keyed by number, not by shipper: one number can be the contact of several shippers.
  create table alert_sms (
    id bigint generated always as identity primary key,
    phone text not null,
    is_out_of_band boolean not null,
    status text not null,
    provider_ref text,
    sent_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on alert_sms (phone);

  -- The deliveries of one SMS share their sent_at.
  insert into alert_sms (phone, is_out_of_band, status, sent_at, expires_at)
  select phone, bool_or(kind <> 'silence'), 'accepted', sent_at, max(expires_at)
  from alert_deliveries join alerts on alerts.id = alert_id
  group by phone, sent_at;

  alter table alert_deliveries add column sms_id bigint;
  update alert_deliveries set sms_id = alert_sms.id
  from alert_sms
  where (alert_sms.phone, alert_sms.sent_at) = (alert_deliveries.phone, alert_deliveries.sent_at);
  alter table alert_deliveries
    drop column phone,
    drop column sent_at,
    drop column expires_at,
    add primary key (sms_id, alert_id),
    add foreign key (sms_id) references alert_sms on delete cascade;

  alter table jobs add column is_leased boolean not null default false;
`;
