import { formatYuan } from '@coldchain/domain';
import { hashKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { defineStrings } from '../../i18n/define-strings';
import { Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { TEXT_SIZES } from '../../ui/theme';
import { useOrderText } from '../orders/order-text';
import { usePrice, useQuoteRequest } from './draft-price';

const QUOTE_DEBOUNCE_MS = 500;

const useStrings = defineStrings({
  calculating: { en: 'Calculating the price…', zh: '正在计算运费…' },
});

/** The price in the footer. It requests a quote only when typing pauses. */
export function RunningPrice(): ReactNode {
  const t = useStrings();
  const { formatDistance } = useOrderText();
  const request = useQuoteRequest();
  const requestHash = hashKey([request]);
  const [debouncedHash] = useDebounce(requestHash, QUOTE_DEBOUNCE_MS);
  const {
    data: price,
    isError,
    isPaused,
  } = usePrice(request, { enabled: requestHash === debouncedHash });
  const isCalculating = request !== undefined && !isError && !isPaused;
  if (!price && !isCalculating) return null;

  return (
    <Row spread style={styles.row}>
      <Caption>{price ? formatDistance(price) : t('calculating')}</Caption>
      {price && <Text size="title">{formatYuan(price.totalFen)}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TEXT_SIZES.title.lineHeight } });
