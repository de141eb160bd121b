import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { IconTile } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  action?: { label: string; isLoading?: boolean; onPress: () => void };
}

export function EmptyState({ icon, title, detail, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <IconTile icon={icon} size={40} />
      <Text size="title" centered>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="neutral" centered>
          {detail}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xl,
  },
  action: { minWidth: 160, marginTop: SPACING.sm },
});
