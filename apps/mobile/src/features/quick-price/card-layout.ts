import { formatYuan, SERVICE_TYPES, type QuickPrice } from '@coldchain/domain';
import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { findFittingSize, type TextSize } from './text-size';

/** At a font scale of 1. */
const MIN_WIDTH_FOR_COLUMNS = 310;
const PRICE_CHARACTER_WIDTH_EM = 0.64;
/** The point and the two digits at the end of a price, which are shown as a caption. */
export const DECIMALS_LENGTH = 3;
const DECIMALS_WIDTH = 22;

interface CardLayout {
  /** False if the text is so large that a column would break its words. */
  hasColumns: boolean;
  /** The same for all cards: the largest at which each price fits on one line. */
  priceSize: TextSize;
}

export function useCardLayout(prices: QuickPrice[]): CardLayout {
  const { width, fontScale } = useWindowDimensions();
  const screenWidth = Math.min(width, MAX_CONTENT_WIDTH);
  if (screenWidth / fontScale < MIN_WIDTH_FOR_COLUMNS) {
    return { hasColumns: false, priceSize: 'title' };
  }

  const maxLength = Math.max(...prices.map(({ freightFen }) => formatYuan(freightFen).length));
  const widthEm = (maxLength - DECIMALS_LENGTH) * PRICE_CHARACTER_WIDTH_EM * fontScale;
  const columnWidth = (screenWidth - 2 * SPACING.lg) / SERVICE_TYPES.length - SPACING.md;
  const maxWidth = columnWidth - DECIMALS_WIDTH * fontScale;
  return { hasColumns: true, priceSize: findFittingSize(['title', 'body'], widthEm, maxWidth) };
}
