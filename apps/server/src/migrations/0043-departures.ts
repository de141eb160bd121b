export const DEPARTURES = /* sql */ `
  -- A stored line order keeps null, because it was booked without waiting for a departure.
  alter table orders add column departure jsonb;
`;
