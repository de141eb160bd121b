export const MATCH_PROGRESS = /* sql */ `
  -- A shipper can count the offers for its orders, but cannot see who received them.
  alter table offers enable row level security;
  create policy shipper_reads on offers for select to coldchain_shipper using (
    (select user_id from orders where orders.id = offers.order_id) = (select get_shipper_id())
  );
  grant select (order_id, state, expires_at) on offers to coldchain_shipper;
`;
