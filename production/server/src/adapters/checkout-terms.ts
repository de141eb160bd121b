import { MINUTE } from '@coldchain/domain';

export const PAYMENT_LIFETIME = 30 * MINUTE;
/** Shown on the checkout page and on the payer's statement. */
export const PAYMENT_SUBJECT = '冷链运费';
