import { createFormatter, getChinaYear, type Formatter } from '@coldchain/presentation';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { serverTimeAtom } from '../api/server-clock';
import { useLanguage } from './language';

const currentYearAtom = atom((get) => getChinaYear(get(serverTimeAtom)));

export function useFormat(): Formatter {
  const language = useLanguage();
  const currentYear = useAtomValue(currentYearAtom);
  return useMemo(() => createFormatter(language, currentYear), [language, currentYear]);
}
