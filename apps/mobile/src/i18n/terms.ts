import { TERMS } from '@coldchain/domain';

import { defineStrings } from './define-strings';

export const useTerms = defineStrings(TERMS);
