export const RUN_ENDS = /* sql */ `
  -- The recovery, or else the order's last unloading. A reading measured later cannot change the run.
  alter table runs add column ended_at timestamptz;
  update runs set ended_at = coalesce(recovered_at, unloaded_at) from orders where orders.id = order_id;
  create index on runs (ended_at);
`;
