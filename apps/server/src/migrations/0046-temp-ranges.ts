export const TEMP_RANGES = /* sql */ `
  alter table orders add column temp_range jsonb;

  -- The defaults allow every setpoint. An existing row's sharing key already has its band.
  alter table vacancies
    add column min_setpoint_celsius double precision not null default -70,
    add column max_setpoint_celsius double precision not null default 70;
  alter table vehicle_searches
    add column min_setpoint_celsius double precision not null default -70,
    add column max_setpoint_celsius double precision not null default 70;
`;
