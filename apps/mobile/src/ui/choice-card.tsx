import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { TouchableCard } from './card';
import { Icon } from './icon';
import { Row } from './layout';
import { SPACING, useTheme } from './theme';

interface ChoiceCardProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** For use inside a `Card`, where the shadow does not show. */
  isNested?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Laid out in a row, before the check mark. */
  children: ReactNode;
}

export function ChoiceCard({
  role = 'radio',
  isSelected,
  isNested,
  disabled,
  onPress,
  children,
}: ChoiceCardProps): ReactNode {
  const { colors } = useTheme();

  return (
    <TouchableCard
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        isNested && { padding: SPACING.md, boxShadow: `0 0 0 1px ${colors.border}` },
        isSelected && { boxShadow: `0 0 0 2px ${colors.primary}` },
        disabled && { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.border}` },
      ]}
    >
      <Row gap="md">
        {children}
        {!disabled && (
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'primary' : 'outline'}
            size={22}
          />
        )}
      </Row>
    </TouchableCard>
  );
}
