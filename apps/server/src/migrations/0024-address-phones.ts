export const ADDRESS_PHONES = /* sql */ `
  alter table addresses add column contact_extension text, add column other_phones text;
`;
