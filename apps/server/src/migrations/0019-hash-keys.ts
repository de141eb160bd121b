export const HASH_KEYS = /* sql */ `
  create table hash_keys (
    seq bigint generated always as identity primary key,
    jwe jsonb
  );

  -- The key of the existing hashes is SESSION_SECRET. The server encrypts it into a row without jwe.
  insert into hash_keys (jwe)
  select null
  where exists (select from tracking_links) or exists (select from users where deleted_at is not null);
`;
