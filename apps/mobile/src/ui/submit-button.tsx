import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '../api/connectivity';
import { useCommonStrings } from '../i18n/common-strings';
import { Banner, ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';
import { Column } from './layout';

export interface MutationState {
  isPending: boolean;
  error: unknown;
}

/** A button that needs a connection. It also shows the progress and failure of `mutation`. */
export function SubmitButton({
  mutation,
  disabled,
  ...props
}: ButtonProps & { mutation?: MutationState }): ReactNode {
  const t = useCommonStrings();
  const isOnline = useIsOnline();

  return (
    <Column gap="sm">
      {isOnline ? (
        <ErrorBanner error={mutation?.error} />
      ) : (
        <Banner tone="warning" icon={WifiOff} title={t('offlineAction')} />
      )}
      <Button {...props} isLoading={mutation?.isPending} disabled={disabled || !isOnline} />
    </Column>
  );
}
