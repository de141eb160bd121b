import type { TemperatureRecord } from '@coldchain/domain';
import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SensorSwatch, useSensorColors } from './sensor-color';
import { useTemperatureStrings } from './strings';

interface SensorPickerProps {
  record: TemperatureRecord;
  hiddenSensorIds: readonly string[];
  onChange: (hiddenSensorIds: string[]) => void;
}

export function SensorPicker({ record, hiddenSensorIds, onChange }: SensorPickerProps): ReactNode {
  const t = useTemperatureStrings();
  const { colors } = useTheme();
  const getColor = useSensorColors(record);
  const visibleCount = record.series.length - hiddenSensorIds.length;

  return (
    <Row wrap role="group" aria-label={t('sensors')}>
      {record.series.map(({ sensorId }) => {
        const isVisible = !hiddenSensorIds.includes(sensorId);
        return (
          <Touchable
            key={sensorId}
            role="checkbox"
            aria-checked={isVisible}
            disabled={isVisible && visibleCount === 1}
            onPress={() => onChange(xor(hiddenSensorIds, [sensorId]))}
            style={[styles.chip, { borderColor: isVisible ? colors.outline : colors.border }]}
          >
            <SensorSwatch color={isVisible ? getColor(sensorId) : colors.border} />
            <Caption color={isVisible ? 'text' : 'neutral'}>{sensorId}</Caption>
            <Icon
              icon={isVisible ? Check : Plus}
              color={isVisible ? 'primary' : 'neutral'}
              size={16}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
