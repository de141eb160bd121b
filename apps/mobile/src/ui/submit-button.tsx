import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';

import { useHasNetwork, useIsOnline } from '../api/connectivity';
import { useCommonStrings } from '../i18n/common-strings';
import { Banner, ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';
import { useConnectionStrings } from './connection-strings';
import { useIsWithinDoubleTap } from './double-tap';
import { Column } from './layout';

export interface MutationState {
  isPending: boolean;
  error: unknown;
}

/** Tells an enclosing dialog whether a request is on its way. */
export const PendingRequestContext = createContext<((isPending: boolean) => void) | null>(null);

/** A button that needs a connection. It also shows the progress and failure of `mutation`. */
export function SubmitButton({
  mutation,
  disabled,
  ...props
}: ButtonProps & { mutation?: MutationState }): ReactNode {
  const t = useCommonStrings();
  const connectionStrings = useConnectionStrings();
  const hasNetwork = useHasNetwork();
  const isOnline = useIsOnline();
  const isInert = useIsWithinDoubleTap();
  const reportPending = use(PendingRequestContext);
  const isPending = mutation?.isPending ?? false;

  useLayoutEffect(() => {
    if (!isPending) return;
    reportPending?.(true);
    return () => reportPending?.(false);
  }, [isPending, reportPending]);

  return (
    <Column gap="sm">
      <ErrorBanner error={mutation?.error} />
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={hasNetwork ? connectionStrings('reconnecting') : t('offlineAction')}
        />
      )}
      <Button {...props} isLoading={isPending} isInert={isInert} disabled={disabled || !isOnline} />
    </Column>
  );
}
