export const DRIVER_DETAILS = /* sql */ `
  alter table orders
    add column goods_name text,
    add column driver_note text,
    drop column search_keys;

  alter table orders
    add column search_keys text not null generated always as (
      join_search_keys(
        array['CC' || seq::text, reference, goods_name, plate, driver_name, driver_phone]
          || list_address_fields(pickup, stops, '{text,contactName,contactPhone,otherPhones}')
      )
    ) stored,
    alter search_keys set storage main;

  create index orders_search_keys_idx on orders
    using gin (string_to_array(search_keys, chr(10)), city_codes) with (gin_pending_list_limit = 128);
`;
