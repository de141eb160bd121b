import type { Membership } from '@coldchain/contract';

import { formatPhone } from '../me/format-phone';
import { useColleagueStrings } from './strings';

type LabelFields = Pick<Membership, 'companyName' | 'ownerPhone'> & { isOwn?: boolean };

export function useAccountLabel(): (account: LabelFields) => string {
  const t = useColleagueStrings();
  return ({ companyName, ownerPhone, isOwn }) =>
    companyName ?? t(isOwn ? 'ownAccount' : 'phoneAccount', { phone: formatPhone(ownerPhone) });
}
