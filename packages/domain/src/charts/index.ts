export * from './chart-geometry';
export { CHART_FONT_SIZE, type ChartStop } from './chart-labels';
export * from './record-terms';
export * from './record-verdict';
export * from './sensor-colors';
export * from './sensor-series';
export * from './temperature-record';
