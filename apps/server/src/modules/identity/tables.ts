export const USER_COLUMNS = [
  'id',
  'phone',
  'companyName',
  'language',
  'isLanguageChosen',
  'giftClaimed',
  'createdAt',
] as const;
