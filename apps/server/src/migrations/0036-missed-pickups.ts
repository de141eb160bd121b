export const MISSED_PICKUPS = /* sql */ `
  -- The reason in the words of the carrier or of operations.
  alter table assignments add column end_note text;
`;
