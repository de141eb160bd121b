export const ACCOUNTS = /* sql */ `
  create table users (
    id uuid primary key default gen_random_uuid(),
    phone text not null,
    company_name text,
    language text not null,
    gift_claimed boolean not null default false,
    created_at timestamptz not null,
    privacy_consent_at timestamptz not null,
    deleted_at timestamptz
  );
  create unique index on users (phone) where deleted_at is null;
  create index on users (phone) where deleted_at is not null;
  call grant_shipper_access('users', 'select, update', 'id');

  create table sms_codes (
    phone text not null,
    purpose text not null,
    code_hash text not null,
    attempt_count integer not null,
    expires_at timestamptz not null,
    primary key (phone, purpose)
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);
  call grant_shipper_access('sessions', 'select, delete');

  create table coupons (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    value_fen bigint not null check (value_fen > 0),
    min_order_fen bigint not null,
    expires_at timestamptz not null,
    source text not null,
    order_id uuid unique,
    unique (user_id, id)
  );
  call grant_shipper_access('coupons', 'select, insert, update');
`;
