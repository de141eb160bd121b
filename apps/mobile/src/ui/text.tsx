import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useAnnouncement } from './announcement';
import { MAX_FONT_SCALES } from './font-scale';
import { useErrorRef } from './form-scroll-view';
import { TEXT_SIZES, useTheme, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  size?: keyof typeof TEXT_SIZES;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  size = 'body',
  color = 'text',
  bold,
  centered,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isBold = bold ?? (size === 'title' || size === 'display');

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
      // Larger text needs more lines for the same words.
      numberOfLines={numberOfLines && numberOfLines * Math.ceil(PixelRatio.getFontScale())}
      {...props}
      style={[
        styles.text,
        TEXT_SIZES[size],
        { color: colors[color] },
        isBold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text size="caption" color="neutral" {...props} />;
}

export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" aria-level={2} bold {...props} />;
}

/** Renders nothing if `children` is empty. */
export function FieldError({ children }: { children?: string | false | null }): ReactNode {
  const ref = useErrorRef();
  useAnnouncement(children);

  return children ? (
    <Caption ref={ref} role="alert" color="danger">
      {children}
    </Caption>
  ) : null;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
