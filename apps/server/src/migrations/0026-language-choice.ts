export const LANGUAGE_CHOICE = /* sql */ `
  alter table users add column is_language_chosen boolean not null default false;
`;
