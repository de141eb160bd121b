export { createApp } from './app/create-app';
export { createBaiduMapView } from './features/map/baidu/baidu-map';
export type { MapScene, MapViewProps } from './features/map/map-view';
export { defineStrings } from './i18n/define-strings';
export { useLanguage } from './i18n/language';
export { Button } from './ui/button';
export { useTheme } from './ui/theme';
