import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

/**
 * On iOS, React Native multiplies every size by up to 3.57, at which one amount is wider than a
 * phone. 2 is Android's largest setting, and what WCAG requires of body text.
 */
export const MAX_FONT_SCALES = { caption: 2, body: 2, title: 1.75, display: 1.5 };

const MAX_LABEL_SCALE = 1.5;

/** The font scale for labels that cannot wrap: those of the tab bar and of a chart. */
export function useLabelScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_LABEL_SCALE);
}
