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
    -- Unlike first_authenticated_at, it survives a reset.
    has_connected boolean not null default false,
    -- Null until the terminal's locations show it.
    time_zone text,
    -- When the terminal came from another vehicle. Its earlier locations are not this vehicle's.
    moved_at timestamptz,
    check (num_nulls(auth_code_hash, device, registered_at) in (0, 3))
  );
  call audit_changes('terminals');

  create table past_enrollments (
    seq bigint generated always as identity primary key,
    terminal_key text not null,
    vehicle_id uuid not null references vehicles,
    probes integer[] not null,
    has_connected boolean not null,
    moved_at timestamptz,
    removed_at timestamptz not null
  );
  create index on past_enrollments (terminal_key, seq);
  call audit_changes('past_enrollments');

  -- One row for each message that arrived while its terminal's time_zone was null.
  create table pending_locations (
    terminal_key text not null,
    seq bigint generated always as identity,
    received_at_ms bigint not null,
    lag_ms bigint not null,
    locations jsonb not null,
    expires_at timestamptz not null,
    primary key (terminal_key, seq)
  );
`;
