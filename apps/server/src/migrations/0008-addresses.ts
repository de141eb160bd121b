export const ADDRESSES = /* sql */ `select`;
