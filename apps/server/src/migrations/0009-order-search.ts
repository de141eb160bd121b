export const ORDER_SEARCH = /* sql */ `
  -- Folds case and width, and drops the separators that people type in numbers and plates.
  create function to_search_key(input text) returns text language sql immutable
    return lower(translate(normalize(input, nfkc), ' -·•.()', ''));

  -- One key per line. A query has no line break, so it cannot match across two fields.
  create function join_search_keys(fields text[]) returns text language sql immutable
    return (select string_agg(to_search_key(field), chr(10)) from unnest(fields) as field);

  create function list_contact_fields(pickup jsonb, stops jsonb) returns text[]
    language sql immutable
    return array(
      select unnest(array[address ->> 'contactName', address ->> 'contactPhone'])
      from jsonb_array_elements(pickup || jsonb_path_query_array(stops, '$[*].address')) as address
    );

  -- Not indexed: row-level security cannot use a trigram index, whose operators are not leakproof.
  -- A search scans one shipper's orders through (user_id, seq) until its page is full.
  alter table orders add column search_keys text not null generated always as (
    join_search_keys(
      array['CC' || seq::text, reference, plate] || list_contact_fields(pickup, stops)
    )
  ) stored;

  create index on orders (user_id, window_start);
  create index on orders (user_id, seq) where status not in ('settled', 'cancelled');
  create index on orders (user_id, seq) where status = 'cancelled';
`;
