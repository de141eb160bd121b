export const INVOICES = /* sql */ `select`;
