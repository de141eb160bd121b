import type { ReactNode } from 'react';

import { useProfile } from '../me/queries';
import { BookingPauseBanner } from './booking-pause-banner';
import { useAccountStanding } from './queries';
import { SuspensionBanner } from './suspension-banner';

/** Says why the account cannot book, or else shows `children`. Paying does not end a suspension. */
export function BookingGuard({ children }: { children?: ReactNode }): ReactNode {
  const suspension = useProfile().data?.suspension;
  const pause = useAccountStanding()?.bookingPause;

  if (suspension) return <SuspensionBanner reason={suspension.reason} />;
  return pause ? <BookingPauseBanner {...pause} /> : children;
}
