export const ORDER_SEARCH_FIELDS = /* sql */ `
  alter table orders drop column summary, drop column search_keys;
  drop function to_summary_json, to_summary_instant, list_contact_fields;
  drop type order_summary;

  -- The pickup's values, then each stop's. A missing value is null, so positions are kept.
  create function list_address_fields(pickup jsonb, stops jsonb, field_names text[]) returns text[]
    language sql immutable
    return array(
      select address ->> field_name
      from jsonb_array_elements(pickup || jsonb_path_query_array(stops, '$[*].address'))
          with ordinality as addresses (address, address_index),
        unnest(field_names) as field_name
      order by address_index
    );

  alter table orders
    add column search_keys text not null generated always as (
      join_search_keys(
        array['CC' || seq::text, reference, plate, driver_name, driver_phone]
          || list_address_fields(pickup, stops, '{text,contactName,contactPhone,otherPhones}')
      )
    ) stored,
    add column district_codes text[] not null generated always as (
      list_address_fields(pickup, stops, '{districtCode}')
    ) stored,
    -- A search reads both for each of the shipper's orders, so they stay out of the TOAST table.
    alter search_keys set storage main,
    alter district_codes set storage main;
`;
