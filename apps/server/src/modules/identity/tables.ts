import type { Instant, Language } from '@coldchain/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      phone: string;
      companyName: string | null;
      language: Language;
      isLanguageChosen: Generated<boolean>;
      giftClaimed: Generated<boolean>;
      createdAt: Instant;
      privacyConsentAt: Instant;
      deletedAt: Instant | null;
    };
    smsCodes: {
      phone: string;
      purpose: string;
      codeHash: string;
      attemptCount: number;
      expiresAt: Instant;
    };
    sessions: { tokenHash: string; userId: string; expiresAt: Instant };
  }
}

export const USER_COLUMNS = [
  'id',
  'phone',
  'companyName',
  'language',
  'isLanguageChosen',
  'giftClaimed',
  'createdAt',
] as const;
