/** Has no red, which marks out-of-band readings, and no green, which marks the band. */
const SENSOR_COLORS = [
  { light: '#0B4F9E', dark: '#7DB6FF' },
  { light: '#0B8A8F', dark: '#4FD8D2' },
  { light: '#7A45C2', dark: '#C3A2FF' },
  { light: '#9A7400', dark: '#E8CF62' },
  { light: '#3A4556', dark: '#DCE3EE' },
  { light: '#2F8FE0', dark: '#4C86E8' },
  { light: '#B04FB5', dark: '#D277DC' },
  { light: '#76604A', dark: '#B9A184' },
] as const;

/** `sensorIndex` is the index in the record's `series`. Colors repeat after the eighth. */
export function getSensorColor(sensorIndex: number, scheme: 'light' | 'dark'): string {
  return (SENSOR_COLORS[sensorIndex % SENSOR_COLORS.length] ?? SENSOR_COLORS[0])[scheme];
}
