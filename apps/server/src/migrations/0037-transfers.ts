export const TRANSFERS = /* sql */ `
  -- transfer_reported_at: when the server heard of the transfer that ended the assignment.
  alter table assignments
    add column seq bigint generated always as identity,
    add column driver_name text,
    add column transfer_reported_at timestamptz;

  alter table assignments disable trigger audit;
  update assignments set driver_name = orders.driver_name
  from orders where (orders.id, orders.vehicle_id) = (order_id, assignments.vehicle_id);
  alter table assignments enable trigger audit;

  -- transferred_at is the time of the latest transfer.
  alter table orders
    add column transferred_at timestamptz,
    add column closed_at timestamptz,
    add column close_outcome text,
    add column close_reason text,
    add column close_charge_fen bigint,
    add check (num_nulls(closed_at, close_outcome, close_reason, close_charge_fen) in (0, 4));
`;
