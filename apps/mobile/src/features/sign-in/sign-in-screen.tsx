import {
  hasErrorCode,
  mobilePhoneField,
  NetworkError,
  parseValue,
  smsCodeField,
} from '@coldchain/contract';
import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState, type ReactNode } from 'react';

import { retryAfterLostReply } from '../../api/idempotent-request';
import { useApi } from '../../api/services';
import { sessionAtom } from '../../api/session';
import { useCommonStrings } from '../../i18n/common-strings';
import { isLanguageUnsavedAtom, useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, HeroCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { ConsentCheckbox } from '../privacy/consent-checkbox';
import { useCodeSender } from './code-request';
import { useFinishSignIn } from './finish-sign-in';
import { SmsCodeField } from './sms-code-field';
import { useSignInStrings } from './strings';

function SignInError({
  error,
  wasReplyLost,
}: {
  error: unknown;
  wasReplyLost: boolean;
}): ReactNode {
  const t = useSignInStrings();
  if (wasReplyLost && hasErrorCode(error, 'code_expired')) {
    return <Banner tone="danger" title={t('codeConsumed')} />;
  }

  const isUnavailable =
    error instanceof NetworkError || hasErrorCode(error, 'unavailable', 'internal');

  return isUnavailable ? (
    <Banner tone="danger" title={t('unavailable')} />
  ) : (
    <ErrorBanner error={error} />
  );
}

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const t = useSignInStrings();
  const common = useCommonStrings();
  const api = useApi();
  const language = useLanguage();
  const setSession = useSetAtom(sessionAtom);
  const setIsLanguageUnsaved = useSetAtom(isLanguageUnsavedAtom);
  const finishSignIn = useFinishSignIn(route.params);

  const [phoneInput, setPhoneInput] = useState('');
  const [codeInput, setCodeInput] = useState('');
  const [privacyConsent, setPrivacyConsent] = useState(false);
  const [lastAction, setLastAction] = useState<'sendCode' | 'signIn'>();
  const [unansweredCode, setUnansweredCode] = useState<string>();
  const phone = parseValue(mobilePhoneField, phoneInput);
  const code = parseValue(smsCodeField, codeInput);

  const { codeRequest, sendCode } = useCodeSender(phone, api.sendSignInCode);
  const signIn = useMutation({
    mutationFn: (request: Parameters<typeof api.signIn>[0]) =>
      retryAfterLostReply(() =>
        api.signIn(request).catch((error: unknown) => {
          if (error instanceof NetworkError) setUnansweredCode(request.body.code);
          throw error;
        }),
      ),
    onSuccess({ token, expiresAt, user, accountId, isNewUser }) {
      setIsLanguageUnsaved(isNewUser);
      setSession({ token, expiresAt, userId: user.id, accountId });
      // An attempt whose reply was lost may have created the account.
      const mayBeNewUser = isNewUser || unansweredCode !== undefined;
      if (mayBeNewUser && !user.giftClaimed) navigation.replace('WelcomeGift', route.params);
      else finishSignIn();
    },
  });
  const signInError = signIn.variables?.body.phone === phone ? signIn.error : null;

  function handleSendCode(): void {
    setLastAction('sendCode');
    if (privacyConsent) sendCode();
  }

  function handleSignIn(): void {
    setLastAction('signIn');
    if (phone && code && privacyConsent) {
      signIn.mutate({ body: { phone, code, privacyConsent, language } });
    }
  }

  return (
    <Screen
      title={t('signIn')}
      footer={
        <>
          <SignInError
            error={lastAction === 'signIn' ? signInError : codeRequest?.error}
            wasReplyLost={signIn.variables?.body.code === unansweredCode}
          />
          <Button label={t('signIn')} isLoading={signIn.isPending} onPress={handleSignIn} />
        </>
      }
    >
      <HeroCard>
        <Icon icon={Snowflake} color="onBrandMuted" size={32} />
        <Text size="title" color="onBrand">
          {common('appName')}
        </Text>
        <Text color="onBrandMuted">{t('intro')}</Text>
      </HeroCard>
      <Card>
        <TextField
          label={t('phone')}
          value={phoneInput}
          onChangeText={setPhoneInput}
          error={lastAction && !phone && t('phoneInvalid')}
          inputMode="tel"
          autoComplete="tel"
        />
        <ConsentCheckbox
          isChecked={privacyConsent}
          onChange={setPrivacyConsent}
          showError={lastAction !== undefined}
        />
        <SmsCodeField
          value={codeInput}
          onChangeText={setCodeInput}
          error={lastAction === 'signIn' && !code && t('codeInvalid')}
          codeRequest={codeRequest}
          onSend={handleSendCode}
          onSubmit={handleSignIn}
        />
      </Card>
    </Screen>
  );
}
