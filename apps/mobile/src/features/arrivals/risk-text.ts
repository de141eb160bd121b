import type { ArrivalRisk, Instant } from '@coldchain/domain';

import { useFormat } from '../../i18n/format';
import { useMessageStrings } from '../notifications/strings';

export function useRiskText(): (arrival: {
  risk: ArrivalRisk;
  latestArrivalAt: Instant;
}) => string {
  const t = useMessageStrings();
  const { formatDateTime } = useFormat();

  return ({ risk, latestArrivalAt }) =>
    t([`${risk}Risk`, 'arrival_at_riskBody'], { latest: formatDateTime(latestArrivalAt) });
}
