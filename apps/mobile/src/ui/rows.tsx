import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { MIN_TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

interface RowLabelProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

function RowLabel({ label, detail, icon }: RowLabelProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} color="primary" />}
      <Column fill>
        <Text>{label}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </Column>
    </>
  );
}

export function LinkRow({
  onPress,
  ...labelProps
}: RowLabelProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <RowLabel {...labelProps} />
        <Icon icon={ChevronRight} color="outline" />
      </Row>
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...labelProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // react-native-web reads the thumb color of a switch that is on from `activeThumbColor`.
  const thumbColors = { thumbColor: colors.onBrand, activeThumbColor: colors.onBrand };

  return (
    <Row gap="md" style={styles.switchRow}>
      <RowLabel {...labelProps} />
      <Switch
        {...thumbColors}
        aria-label={labelProps.label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.outline }}
      />
    </Row>
  );
}

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row spread gap="lg" style={styles.valueRow}>
      <Text color="neutral" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: MIN_TOUCH_SIZE },
  valueRow: { alignItems: 'flex-start' },
  label: { flexShrink: 0, maxWidth: '60%' },
  value: { minWidth: 0, textAlign: 'right' },
});
