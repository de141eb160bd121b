import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useOrderListStrings } from './strings';

export function AppliedFilter({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactNode {
  const t = useOrderListStrings();

  return (
    <Row spread style={[styles.bar, { backgroundColor: useTheme().tints.primary }]}>
      <Caption bold color="primary">
        {label}
      </Caption>
      <IconButton label={t('removeFilter')} icon={X} color="primary" onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingLeft: SPACING.md, borderRadius: RADII.control } });
