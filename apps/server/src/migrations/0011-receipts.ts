export const RECEIPTS = /* sql */ `
  create table receipts (
    user_id uuid not null,
    order_id uuid not null,
    stop_seq integer not null,
    signer text not null,
    signed_at timestamptz not null,
    notes text,
    uploaded_at timestamptz not null,
    upload_sha256 text not null,
    image_width integer not null,
    image_height integer not null,
    image bytea not null,
    primary key (order_id, stop_seq),
    foreign key (user_id, order_id) references orders (user_id, id)
  );
  -- A JPEG does not compress further.
  alter table receipts alter image set storage external;
  call grant_shipper_access('receipts', 'select');
`;
