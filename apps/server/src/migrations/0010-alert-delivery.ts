export const ALERT_DELIVERY = /* sql */ `
  -- A shipper has no row until the first change.
  create table alert_settings (
    user_id uuid primary key references users,
    temperature_enabled boolean not null,
    matching_enabled boolean not null,
    unloading_enabled boolean not null,
    invoices_enabled boolean not null,
    sms_enabled boolean not null,
    second_contact_phone text
  );
  create index on alert_settings (second_contact_phone);
  call grant_shipper_access('alert_settings', 'select, insert, update');

  -- Keyed by number, not by shipper: one number can be the contact of several shippers.
  create table alert_deliveries (
    phone text not null,
    alert_id uuid not null references alerts,
    sent_at timestamptz not null,
    expires_at timestamptz not null,
    primary key (phone, alert_id)
  );
`;
