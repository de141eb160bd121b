import type { ChangeQuote, ChangeTerms } from '@coldchain/contract';
import { formatYuan, hasCouponLine, sumPriceLines } from '@coldchain/domain';
import filter from 'lodash/filter';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Column, Divider, Row } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { AddressLines } from '../orders/address-lines';
import { MinFreightNote, RatedWeightRow } from '../orders/freight-basis';
import { useOrderText } from '../orders/order-text';
import { useOrderStrings } from '../orders/strings';
import { useTimetableStrings } from '../timetable/strings';
import { formatTransition, useChangeText } from './change-text';
import { useChangeStrings } from './strings';

/** The order's values before and after a change. */
export function ChangeComparison({ quote }: { quote: ChangeQuote }): ReactNode {
  const t = useChangeStrings();
  const orderStrings = useOrderStrings();
  const timetableStrings = useTimetableStrings();
  const terms = useTerms();
  const { formatDateTime, formatWeight } = useFormat();
  const { formatDistance } = useOrderText();
  const { formatDifference } = useChangeText();
  const { previous, proposed } = quote;

  function renderRow(label: string, formatValue: (values: ChangeTerms) => string): ReactNode {
    const value = formatTransition(formatValue(previous), formatValue(proposed));
    return <ValueRow key={label} label={label} value={value} />;
  }

  return (
    <Column gap="sm">
      {previous.address && <AddressLines label={t('previousAddress')} address={previous.address} />}
      {proposed.address ? (
        <AddressLines label={t('proposedAddress')} address={proposed.address} />
      ) : (
        renderRow(t('weight'), ({ weightKg }) => formatWeight(weightKg))
      )}
      <Divider />
      {previous.vehicleLengthM !== proposed.vehicleLengthM &&
        renderRow(t('vehicleLength'), ({ vehicleLengthM }) =>
          orderStrings('vehicleLength', { lengthM: String(vehicleLengthM) }),
        )}
      {previous.ratedWeight && proposed.ratedWeight && (
        <RatedWeightRow
          ratedWeight={proposed.ratedWeight}
          value={formatTransition(
            formatWeight(previous.ratedWeight.weightKg),
            formatWeight(proposed.ratedWeight.weightKg),
          )}
        />
      )}
      {proposed.departure &&
        (['departsAt', 'arrivesAt'] as const).map((key) =>
          renderRow(timetableStrings(key), ({ departure }) =>
            departure ? formatDateTime(departure[key]) : '',
          ),
        )}
      {renderRow(t('distance'), formatDistance)}
      {uniq(map(previous.priceLines, 'kind')).map((kind) => (
        <Column key={kind}>
          {renderRow(terms([kind, 'unknownPriceLine']), ({ priceLines }) =>
            formatYuan(sumPriceLines(filter(priceLines, { kind }))),
          )}
          {kind === 'freight' && proposed.isMinFreight && <MinFreightNote />}
        </Column>
      ))}
      <Divider />
      {renderRow(orderStrings('total'), ({ priceLines }) => formatYuan(sumPriceLines(priceLines)))}
      <Row spread wrap>
        <Text bold>{t('difference')}</Text>
        <Text size="title">{formatDifference(quote)}</Text>
      </Row>
      <Caption>{t('ownRates')}</Caption>
      {hasCouponLine(previous.priceLines) && !hasCouponLine(proposed.priceLines) && (
        <Caption color="warning">{t('couponReturned')}</Caption>
      )}
    </Column>
  );
}
