import { PermanentError } from '@coldchain/server';
import { AlipayRequestError } from 'alipay-sdk';

/** No account has tried to pay yet. The checkout stays payable until its `time_expire`. */
export const NO_TRADE_CODE = 'ACQ.TRADE_NOT_EXIST';
/** The trade's status does not allow the operation. */
export const WRONG_STATUS_CODES = [
  'ACQ.REASON_ILLEGAL_STATUS',
  'ACQ.REASON_TRADE_STATUS_INVALID',
  'ACQ.TRADE_HAS_CLOSE',
  'ACQ.TRADE_HAS_FINISHED',
  'ACQ.TRADE_STATUS_ERROR',
];
/** Leaves out what the merchant can correct, such as a low balance or an incorrect key. */
const PERMANENT_CODES = [
  NO_TRADE_CODE,
  ...WRONG_STATUS_CODES,
  'ACQ.BUYER_NOT_EXIST',
  'ACQ.DISCORDANT_REPEAT_REQUEST',
  'ACQ.INVALID_PARAMETER',
  'ACQ.REASON_TRADE_REFUND_FEE_ERR',
  'ACQ.REFUND_AMT_NOT_EQUAL_TOTAL',
  'ACQ.REFUND_FEE_ERROR',
  'ACQ.TRADE_NOT_ALLOW_REFUND',
];

/** Also true for a `PermanentError` whose `cause` has one of `codes`. */
export function hasAlipayCode(error: unknown, codes: readonly unknown[]): boolean {
  const sdkError = error instanceof PermanentError ? error.cause : error;
  return sdkError instanceof AlipayRequestError && codes.includes(sdkError.code);
}

export function rethrowAlipayError(error: Error): never {
  throw hasAlipayCode(error, PERMANENT_CODES)
    ? new PermanentError(error.message, { cause: error })
    : error;
}
