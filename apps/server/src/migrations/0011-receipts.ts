export const RECEIPTS = /* sql */ `select`;
