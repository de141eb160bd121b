export const ALERT_RECORD_COLUMNS = [
  'id',
  'kind',
  'sensorId',
  'celsius',
  'since',
  'late',
  'raisedAt',
  'acknowledgedAt',
  'acknowledgedBy',
  'acknowledgementNote',
] as const;
