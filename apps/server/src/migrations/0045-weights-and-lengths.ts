const FREIGHT_BASIS = /* sql */ `
  alter table orders
    add column rated_weight jsonb,
    add column is_min_freight boolean not null default false;
`;

/** A search scans by class, so that its cost does not grow with the number of distinct lengths. */
const VACANCY_CLASSES = /* sql */ `
  drop index vacancies_search_idx;
  alter table vacancies add column class_length_m double precision;
  update vacancies set class_length_m = length_m;
  alter table vacancies alter class_length_m set not null;

  create index vacancies_search_idx on vacancies (
    sharing_key, class_length_m, lat, lng, free_from, free_until, expires_at,
    payload_kg, volume_m3, window_start, window_end, coldest_band
  );
`;

export const WEIGHTS_AND_LENGTHS = FREIGHT_BASIS + VACANCY_CLASSES;
