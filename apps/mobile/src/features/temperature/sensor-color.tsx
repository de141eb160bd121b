import type { TemperatureRecord } from '@coldchain/domain';
import { getSensorColor } from '@coldchain/presentation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../ui/theme';

/** Returns a function that gives the line color of one of the record's sensors. */
export function useSensorColors({ series }: TemperatureRecord): (sensorId: string) => string {
  const scheme = useTheme().isDark ? 'dark' : 'light';
  const sensorIds = series.map(({ sensorId }) => sensorId);
  return (sensorId) => getSensorColor(sensorIds.indexOf(sensorId), scheme);
}

export function SensorSwatch({ color }: { color: string }): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 14, height: 4, borderRadius: 2 } });
