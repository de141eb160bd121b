import type { Fen } from '../common/money';

/** The config has the defaults, and an account can have an exception to each. */
export interface AccountTerms {
  /** The days after an order's charge on which a reminder is due. */
  reminderDays: number[];
  /** Booking is paused while an order is unpaid for this long. Null for never. */
  pauseAfterDays: number | null;
  maxDeclaredValueFen: Fen;
}
