import { useColorScheme } from 'react-native';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

const LIGHT = {
  isDark: false,
  colors: {
    background: '#F2F5F9',
    surface: '#FFFFFF',
    border: '#DDE4ED',
    outline: '#8593A8',
    text: '#0F1B2D',
    brand: '#0A2F5C',
    onBrand: '#FFFFFF',
    onBrandMuted: '#BCD3F0',
    onTone: '#FFFFFF',
    neutral: '#55637A',
    primary: '#0B4F9E',
    success: '#12703F',
    warning: '#8A5300',
    danger: '#B9231C',
  },
  /** Backgrounds for text and icons of the same tone. */
  tints: {
    neutral: '#E7ECF3',
    primary: '#E2EDFA',
    success: '#E2F5EA',
    warning: '#FFF1D6',
    danger: '#FDEAE9',
  },
  cardShadow: '0 1px 2px rgba(15, 27, 45, 0.05), 0 4px 16px rgba(15, 27, 45, 0.05)',
};

export type Theme = typeof LIGHT;
export type ColorName = keyof Theme['colors'];

const DARK: Theme = {
  isDark: true,
  colors: {
    background: '#0A111C',
    surface: '#152030',
    border: '#27364B',
    outline: '#62748E',
    text: '#EAF0F8',
    brand: '#123A6B',
    onBrand: '#FFFFFF',
    onBrandMuted: '#BCD3F0',
    onTone: '#06182E',
    neutral: '#A3B1C6',
    primary: '#7DB6FF',
    success: '#6FD69B',
    warning: '#F5BD5C',
    danger: '#FF9790',
  },
  tints: {
    neutral: '#222F42',
    primary: '#16304F',
    success: '#11301F',
    warning: '#392A0E',
    danger: '#3D1A1C',
  },
  cardShadow: '0 0 0 1px rgba(255, 255, 255, 0.04)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { control: 12, card: 16, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;

export const TEXT_SIZES = {
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 28 },
  display: { fontSize: 32, lineHeight: 40 },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
