import { formatBandLimits, type ChartGeometry, type TempBand } from '@coldchain/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useTemperatureStrings } from './strings';

interface ChartLegendProps {
  tempBand: TempBand;
  geometry: ChartGeometry;
}

/** Explains the marks that `geometry` contains. */
export function ChartLegend({ tempBand, geometry }: ChartLegendProps): ReactNode {
  const t = useTemperatureStrings();
  const { colors, tints } = useTheme();

  const items = [
    {
      path: geometry.bandPath,
      label: `${t('targetRange')} ${formatBandLimits(tempBand)}`,
      style: [styles.area, { backgroundColor: tints.success, borderColor: colors.success }],
    },
    {
      path: geometry.outOfBandPath,
      label: t('outOfRange'),
      style: [styles.dot, { backgroundColor: colors.danger }],
    },
    {
      path: geometry.gapPath,
      label: t('noData'),
      style: [styles.area, { backgroundColor: colors.border, borderColor: colors.outline }],
    },
    {
      path: geometry.stopPath,
      label: t('stop'),
      style: [styles.mark, { backgroundColor: colors.neutral }],
    },
  ].filter(({ path }) => path !== '');

  return (
    <View style={styles.legend}>
      {items.map(({ label, style }) => (
        <Row key={label} gap="xs">
          <View style={style} />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  area: { width: 12, height: 12, borderRadius: 2, borderWidth: StyleSheet.hairlineWidth },
  dot: { width: 8, height: 8, borderRadius: 4 },
  mark: { width: 1, height: 12, marginHorizontal: 5 },
});
