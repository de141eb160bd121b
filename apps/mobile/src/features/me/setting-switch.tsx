import type { AlertSettings, AlertSettingsChanges } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useApi } from '../../api/services';
import { ErrorBanner } from '../../ui/banner';
import { SwitchRow } from '../../ui/rows';
import { useAccountMutation } from './queries';

interface SettingSwitchProps {
  settings: AlertSettings;
  name: keyof AlertSettingsChanges;
  label: string;
  detail?: string;
}

/** Shows the new value while it is being saved, and reverts with an error if saving fails. */
export function SettingSwitch({ settings, name, ...labelProps }: SettingSwitchProps): ReactNode {
  const api = useApi();
  const isOnline = useIsOnline();
  const saveValue = useAccountMutation('alertSettings', (body: AlertSettingsChanges) =>
    api.updateAlertSettings({ body }),
  );
  const requestedValue = saveValue.variables?.[name] ?? settings[name];

  return (
    <>
      <SwitchRow
        {...labelProps}
        value={saveValue.isPending ? requestedValue : settings[name]}
        disabled={!isOnline}
        onChange={(value) => saveValue.mutate({ [name]: value })}
      />
      {requestedValue !== settings[name] && <ErrorBanner error={saveValue.error} />}
    </>
  );
}
