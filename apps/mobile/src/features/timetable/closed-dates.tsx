import { formatChinaDate, parseChinaDate, type Departure } from '@coldchain/domain';
import map from 'lodash/map';
import max from 'lodash/max';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Caption } from '../../ui/text';
import { useTimetableStrings } from './strings';

/** The closed dates from today to the last of `departures`. */
export function ClosedDates({ departures }: { departures: Departure[] }): ReactNode {
  const t = useTimetableStrings();
  const { formatDay } = useFormat();
  const { closedDates } = useConfig().timetable;
  const now = useServerTime();
  const lastDate = formatChinaDate(max(map(departures, 'departsAt')) ?? now);

  const periods = closedDates
    .filter(({ fromDate, toDate }) => fromDate <= lastDate && toDate >= formatChinaDate(now))
    .map(({ fromDate, toDate }) =>
      uniq([fromDate, toDate]).map(parseChinaDate).map(formatDay).join('–'),
    );

  return uniq(periods).map((dates) => (
    <Caption key={dates} color="warning">
      {t('closed', { dates })}
    </Caption>
  ));
}
