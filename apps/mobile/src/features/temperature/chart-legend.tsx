import { getTempLimits, type TemperatureRecord } from '@coldchain/domain';
import { formatTempLimits, type ChartGeometry } from '@coldchain/presentation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/language';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useSensorColors } from './sensor-color';
import { useTemperatureStrings } from './strings';

interface ChartLegendProps {
  record: TemperatureRecord;
  geometry: ChartGeometry;
}

/** Explains the marks that `geometry` contains. */
export function ChartLegend({ record, geometry }: ChartLegendProps): ReactNode {
  const t = useTemperatureStrings();
  const language = useLanguage();
  const { colors, tints } = useTheme();
  const getColor = useSensorColors(record);

  const items = [
    {
      path: geometry.bandPath,
      label: `${t('targetRange')} ${formatTempLimits(getTempLimits(record), language)}`,
      style: [styles.area, { backgroundColor: tints.success, borderColor: colors.success }],
    },
    {
      path: geometry.outOfBandPath,
      label: t('outOfRange'),
      style: [styles.dot, { backgroundColor: colors.danger }],
    },
    ...geometry.gapMarks.map(({ sensorId, shadePath }) => ({
      path: shadePath,
      label: `${t('noData')} · ${sensorId}`,
      style: [styles.gap, { backgroundColor: colors.border, borderColor: getColor(sensorId) }],
    })),
    {
      path: geometry.stopPath,
      label: t(record.transferTimes?.length ? 'stopOrTransfer' : 'stop'),
      style: [styles.mark, { backgroundColor: colors.neutral }],
    },
  ].filter(({ path }) => path !== '');

  return (
    <View style={styles.legend}>
      {items.map(({ label, style }) => (
        <Row key={label} gap="xs" style={styles.item}>
          <View style={style} />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { maxWidth: '100%' },
  area: { width: 12, height: 12, borderRadius: 2, borderWidth: StyleSheet.hairlineWidth },
  gap: { width: 12, height: 12, borderBottomWidth: 3 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  mark: { width: 1, height: 12, marginHorizontal: 5 },
});
