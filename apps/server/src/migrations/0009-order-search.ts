export const ORDER_SEARCH = /* sql */ `select`;
