import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Caption, Text } from '../../ui/text';
import { useOrderStrings } from './strings';

interface RouteTitleProps {
  /** The pickup's city, then each stop's. */
  cityCodes: string[];
  size?: 'body' | 'title';
}

/** The two ends of a route, with any intermediate stops on one line below. */
export function RouteTitle({ cityCodes, size }: RouteTitleProps): ReactNode {
  const t = useOrderStrings();
  const { formatCity, formatRoute } = useFormat();
  const intermediateCities = cityCodes.slice(1, -1).map(formatCity);

  return (
    <>
      <Text bold size={size}>
        {formatRoute([...cityCodes.slice(0, 1), ...cityCodes.slice(-1)])}
      </Text>
      {intermediateCities.length > 0 && (
        <Caption color="text" numberOfLines={1}>
          {t('via', {
            count: cityCodes.length - 1,
            cities: intermediateCities.join(t('listSeparator')),
          })}
        </Caption>
      )}
    </>
  );
}
