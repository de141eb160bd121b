export { createApp } from './app/create-app';
export type { MapViewProps } from './features/map/map-view';
export { useTheme } from './ui/theme';
