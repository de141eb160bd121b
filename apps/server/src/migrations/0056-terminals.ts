export const TERMINALS = /* sql */ `
  create table terminals (
    vehicle_id uuid primary key references vehicles,
    terminal_id text not null,
    -- terminal_id without its leading zeros, whose count varies with the header.
    terminal_key text not null unique,
    probes integer[] not null,
    -- The auth code is derived from it. A reset sets it to the requestId.
    registration_id uuid not null,
    auth_code_hash text,
    device jsonb,
    registered_at timestamptz,
    first_authenticated_at timestamptz,
    check (num_nulls(auth_code_hash, device, registered_at) in (0, 3))
  );
  call audit_changes('terminals');
`;
