import { hasErrorCode } from '@coldchain/contract';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { UnknownOutcomeError } from '../../api/outcome';
import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { SubmitButton } from '../../ui/submit-button';
import { BookingAccountLine } from '../colleagues/booking-account-line';
import { useCoupons } from '../coupons/queries';
import { BookingGuard } from '../standing/booking-guard';
import { useDraft } from './draft';
import { useDraftPrice } from './draft-price';
import { toOrderValues, useDraftValues } from './draft-validation';
import { useBookingStrings } from './strings';
import { useIsSubmissionUnconfirmed, useSubmitOrder } from './submission';

interface SubmitOrderButtonProps {
  /** Set while a field on the same screen is missing. A press then calls this instead. */
  onMissingField?: () => void;
}

export function SubmitOrderButton({ onMissingField }: SubmitOrderButtonProps): ReactNode {
  const t = useBookingStrings();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const isUneditedSubmission = useDraft().submissionKind !== undefined;
  const values = toOrderValues(useDraftValues());
  const { data: price } = useDraftPrice();
  const { isLoading: areCouponsLoading } = useCoupons();
  const { mutate, isPending, error } = useSubmitOrder();
  const isUnconfirmed = useIsSubmissionUnconfirmed();
  // These have their own banners.
  const isErrorHidden =
    error instanceof UnknownOutcomeError ||
    hasErrorCode(error, 'account_suspended', 'booking_paused');
  // An error can name a price or a coupon, which no longer applies after an edit.
  const currentError = isUneditedSubmission && !isErrorHidden ? error : null;

  function submitOrder(): void {
    if (!isSignedIn) return navigation.navigate('SignIn', { returnTo: 'previous' });
    if (!values || !price) return;

    const { window, ...fields } = values;
    mutate({
      ...fields,
      ...window,
      couponId: price.coupon?.id ?? null,
      expectedTotalFen: price.totalFen,
    });
  }

  return (
    <BookingGuard>
      {isUneditedSubmission && !isPending && !currentError && (
        <Banner tone="warning" title={t(isUnconfirmed ? 'unconfirmedDetail' : 'notBooked')} />
      )}
      <BookingAccountLine />
      <SubmitButton
        // Remounting ignores the second half of a double tap on the screen that was above this one.
        key={String(isFocused)}
        label={t('submit')}
        mutation={{ isPending, error: currentError }}
        disabled={!onMissingField && (!values || !price || areCouponsLoading)}
        onPress={onMissingField ?? submitOrder}
      />
    </BookingGuard>
  );
}
