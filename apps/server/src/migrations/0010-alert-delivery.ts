export const ALERT_DELIVERY = /* sql */ `select`;
