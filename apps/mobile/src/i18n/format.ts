import { createFormatter, type Formatter } from '@coldchain/domain';

import { useLanguage } from './language';

const FORMATTERS = { en: createFormatter('en'), zh: createFormatter('zh') };

export function useFormat(): Formatter {
  return FORMATTERS[useLanguage()];
}
