export const ALERT_RECORD_COLUMNS = [
  'id',
  'kind',
  'sensorId',
  'celsius',
  'since',
  'late',
  'raisedAt',
  'acknowledgedAt',
  'acknowledgementNote',
] as const;
