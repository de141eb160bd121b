import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useErrorText } from '../i18n/error-text';
import { useAnnouncement } from './announcement';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { RADII, SPACING, useTheme, type Tone } from './theme';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: TriangleAlert,
};

interface BannerProps {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  detail,
  icon = ICONS[tone],
  children,
}: BannerProps): ReactNode {
  useAnnouncement(tone === 'danger' && title);

  return (
    <Column gap="md" style={[styles.banner, { backgroundColor: useTheme().tints[tone] }]}>
      <Row role={tone === 'danger' ? 'alert' : 'status'} style={styles.content}>
        <Icon icon={icon} color={tone} size={detail ? 22 : 18} />
        <Column fill gap="xs">
          <Text bold color={tone} size={detail ? 'body' : 'caption'}>
            {title}
          </Text>
          {detail !== undefined && <Caption color="text">{detail}</Caption>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Renders nothing if `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const describeError = useErrorText();
  return error ? <Banner tone="danger" title={describeError(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.control },
  content: { alignItems: 'flex-start' },
});
