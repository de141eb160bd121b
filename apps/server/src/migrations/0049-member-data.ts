/** A column that is generated and then loses its expression is filled without firing a trigger. */
const ORDER_COLUMNS = /* sql */ `
  alter table orders
    add booked_by uuid not null generated always as (account_id) stored,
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

export const MEMBER_DATA = ORDER_COLUMNS + ACKNOWLEDGEMENTS;
