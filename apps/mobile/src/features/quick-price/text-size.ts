import { TEXT_SIZES } from '../../ui/theme';

export type TextSize = keyof typeof TEXT_SIZES;

/** The first of `sizes` at which a line of `widthEm` fits `maxWidth`, or else the smallest size. */
export function findFittingSize(sizes: TextSize[], widthEm: number, maxWidth: number): TextSize {
  return sizes.find((size) => TEXT_SIZES[size].fontSize * widthEm <= maxWidth) ?? 'caption';
}
