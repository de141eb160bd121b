export const ORDER_BATCHES = /* sql */ `
  -- A column, because row-level security cannot use an index on functions that are not leakproof.
  alter table orders
    add column reference_key text generated always as (lower(normalize(reference, nfkc))) stored,
    add column batch_id uuid;

  create index on orders (account_id, reference_key, seq) where reference_key is not null;
  create index on orders (account_id, batch_id, seq) where batch_id is not null;
`;
