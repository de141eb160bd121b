import { getChinaMonth, type Month, type StatementTotals } from '@coldchain/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResourceKey } from '../../api/query-cache';
import { useServerTime } from '../../api/server-clock';
import { useApi } from '../../api/services';

export function useCurrentMonth(): Month {
  return getChinaMonth(useServerTime());
}

export function useStatementTotals(month: Month): UseQueryResult<StatementTotals> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('statements', month),
    queryFn: () => api.getStatementTotals({ params: { month } }),
  });
}
