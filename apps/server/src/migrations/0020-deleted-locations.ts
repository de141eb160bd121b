export const DELETED_LOCATIONS = /* sql */ `
  -- A vehicle can still be at its last stop, whose coordinates a deleted account's order has lost.
  update vehicles set lat = round(lat::numeric, 1), lng = round(lng::numeric, 1)
  from (
    select distinct on (vehicle_id) vehicle_id, user_id from orders
    where unloaded_at is not null order by vehicle_id, unloaded_at desc
  ) as last_orders
  join users on users.id = last_orders.user_id
  where vehicles.id = last_orders.vehicle_id and users.deleted_at is not null;

  insert into jobs (kind, subject_id, run_at)
  select 'repeat-erasure', id, deleted_at from users where deleted_at is not null;
`;
