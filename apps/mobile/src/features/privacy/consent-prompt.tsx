import { useAtom, useSetAtom } from 'jotai';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, type ComponentType, type ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { consentAtom, useHasConsent } from './consent';
import { DocumentLinks } from './document-links';
import { usePrivacyStrings } from './strings';

const SUMMARY_ITEMS = [
  { name: 'summaryData', icon: ShieldCheck },
  { name: 'summaryRecipients', icon: Share2 },
  { name: 'summaryPermissions', icon: Smartphone },
] as const;

function ConsentSummary(): ReactNode {
  const t = usePrivacyStrings();

  return (
    <>
      {SUMMARY_ITEMS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon icon={icon} color="primary" />
          <Column fill>
            <Text>{t(name)}</Text>
          </Column>
        </Row>
      ))}
      <Caption>{t('summaryChoice')}</Caption>
      <DocumentLinks />
    </>
  );
}

function ConsentActions({ onDecline }: { onDecline: () => void }): ReactNode {
  const t = usePrivacyStrings();
  const setConsent = useSetAtom(consentAtom);

  return (
    <>
      <Button label={t('agree')} onPress={() => setConsent('agreed')} />
      <Button variant="tinted" label={t('decline')} onPress={onDecline} />
    </>
  );
}

/** Mount it in the tabs' screen, so that it never covers a tracking page or a document. */
export function FirstRunPrompt(): ReactNode {
  const t = usePrivacyStrings();
  const isSignedIn = useIsSignedIn();
  const [consent, setConsent] = useAtom(consentAtom);

  // The first release stored a session without `consent`, which must outlast that session.
  useEffect(() => {
    if (isSignedIn) setConsent('agreed');
  }, [isSignedIn, setConsent]);

  if (isSignedIn || consent !== null) return null;

  return (
    <Dialog title={t('promptTitle')}>
      <ConsentSummary />
      <ConsentActions onDecline={() => setConsent('declined')} />
    </Dialog>
  );
}

function ConsentScreen(): ReactNode {
  const t = usePrivacyStrings();
  const navigation = useAppNavigation();
  const setConsent = useSetAtom(consentAtom);

  function declineConsent(): void {
    setConsent('declined');
    navigation.goBack();
  }

  return (
    <Screen title={t('promptTitle')} footer={<ConsentActions onDecline={declineConsent} />}>
      <Card title={t('consentNeeded')}>
        <ConsentSummary />
      </Card>
    </Screen>
  );
}

/** Wraps a stack screen that sends a guest's personal data, so that it mounts only with consent. */
export function requireConsent<Props extends object>(
  ProtectedScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function ConsentGuard(props) {
    return useHasConsent() ? <ProtectedScreen {...props} /> : <ConsentScreen />;
  };
}
