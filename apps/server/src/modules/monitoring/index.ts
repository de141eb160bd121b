export { createAlertDeliveryFeature } from './alert-delivery/feature';
export { listAlertNotifications } from './alert-delivery/list-notifications';
export { alertsFeature } from './alerts/feature';
export { listOrderAlerts } from './alerts/list-alerts';
export { createArchiveFeature } from './archive/feature';
export { createArrivalEstimator, type ArrivalEstimator } from './arrivals/arrival-estimator';
export { createArrivalsFeature } from './arrivals/feature';
export { createTravelTimeSource } from './arrivals/travel-times';
export { detectionFeature } from './detection/feature';
export { startMonitoring, stopMonitoring, transferMonitoring } from './detection/monitoring-window';
export { eraseMonitoringData, erasePositionsTask } from './erase-account';
export { acceptAnyValue, streamReadings } from './series/readings';
export { toMsRange } from './series/stored-rows';
export { findLatestPosition, getConditions, listRecentPositions } from './telemetry/conditions';
export { createTelemetryFeature } from './telemetry/feature';
export { registerSubscription } from './telemetry/live-telemetry';
export { getTelemetryResetTopic, resetTelemetry } from './telemetry/reset-telemetry';
export { listSilentOrderIds } from './telemetry/silent-orders';
export { getExcursionHistory } from './temperature/excursion-history';
export { temperatureFeature } from './temperature/feature';
export { getMonitoredSensors } from './temperature/monitored-sensors';
export { getTemperatureRecord } from './temperature/temperature-record';
export { createTerminalsFeature } from './terminals/feature';
export { createTerminalGateway, type TerminalGateway } from './terminals/gateway/gateway';
export { createLinkAuthenticator, type TrackingContext } from './tracking-links/link-authenticator';
export {
  createLinkExpiryTask,
  createTrackingLink,
  listTrackingLinks,
  revokeTrackingLink,
} from './tracking-links/tracking-links';
