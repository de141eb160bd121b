export const TRACKING_LINKS = /* sql */ `
  create table tracking_links (
    id uuid primary key,
    user_id uuid not null,
    order_id uuid not null,
    stop_seq integer not null,
    token_hash text not null unique,
    expires_at timestamptz not null,
    unique (user_id, order_id, stop_seq),
    foreign key (user_id, order_id) references orders (user_id, id)
  );
  call grant_shipper_access('tracking_links', 'select, insert, delete');
`;
