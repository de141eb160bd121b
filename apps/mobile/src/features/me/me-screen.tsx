import { useQueryClient } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { refreshQueries } from '../../api/query-cache';
import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { Column, Divider } from '../../ui/layout';
import { QueryPlaceholder, QueryView } from '../../ui/query-view';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { ColleaguesLink } from '../colleagues/colleagues-link';
import { IfPermitted } from '../colleagues/permission-guards';
import { DevicesLink } from '../devices/devices-link';
import { HelpLink } from '../help/help-links';
import { IcpFilingLink } from '../privacy/icp-filing-link';
import { PrivacyCard } from '../privacy/privacy-card';
import { SignInPrompt } from '../sign-in/require-sign-in';
import { LanguageCard } from './language-card';
import { NotificationsCard } from './notifications-card';
import { ProfileCard } from './profile-card';
import { useAlertSettings, useProfile } from './queries';
import { SignOutButton } from './sign-out-button';
import { SmsCard } from './sms-card';
import { useMeStrings } from './strings';

function AccountLinks(): ReactNode {
  const t = useMeStrings();
  const navigation = useAppNavigation();

  return (
    <Card>
      <Column gap="xs">
        <IfPermitted permission="dispatch">
          <LinkRow
            icon={MapPin}
            label={t('addressBook')}
            onPress={() => navigation.navigate('AddressBook')}
          />
          <Divider />
        </IfPermitted>
        <IfPermitted permission="billing">
          <LinkRow
            icon={ReceiptText}
            label={t('invoiceTitles')}
            onPress={() => navigation.navigate('InvoiceTitles')}
          />
          <Divider />
        </IfPermitted>
        <ColleaguesLink />
        <Divider />
        <DevicesLink />
      </Column>
    </Card>
  );
}

function AccountSections(): ReactNode {
  const profileQuery = useProfile();
  const settingsQuery = useAlertSettings();
  const settings = settingsQuery.data;

  return (
    <>
      <QueryView query={profileQuery}>{(profile) => <ProfileCard profile={profile} />}</QueryView>
      <AccountLinks />
      {settings && <SmsCard settings={settings} />}
      {settings && <NotificationsCard settings={settings} />}
      {profileQuery.data && !settings && <QueryPlaceholder query={settingsQuery} />}
    </>
  );
}

export function MeScreen(): ReactNode {
  const t = useMeStrings();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen isRoot title={t('title')} onRefresh={() => refreshQueries(queryClient)}>
      {isSignedIn ? <AccountSections /> : <SignInPrompt />}
      <LanguageCard />
      <HelpLink />
      <PrivacyCard />
      {isSignedIn && <SignOutButton />}
      <IcpFilingLink />
    </Screen>
  );
}
