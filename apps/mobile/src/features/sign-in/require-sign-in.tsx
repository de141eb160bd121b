import LogIn from 'lucide-react-native/icons/log-in';
import type { ComponentType, ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { useCommonStrings } from '../../i18n/common-strings';
import { useAppNavigation, type RouteParams } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useSignInStrings } from './strings';

export function SignInPrompt(params: NonNullable<RouteParams['SignIn']>): ReactNode {
  const t = useSignInStrings();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon={LogIn}
      title={t('promptTitle')}
      detail={t('promptDetail')}
      action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn', params) }}
    />
  );
}

/** Wraps a stack screen so that a guest is asked to sign in, and then sees the screen. */
export function requireSignIn<Props extends object>(
  ProtectedScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function SignInGuard(props) {
    const t = useCommonStrings();
    if (useIsSignedIn()) return <ProtectedScreen {...props} />;

    return (
      <Screen title={t('appName')}>
        <SignInPrompt returnTo="previous" />
      </Screen>
    );
  };
}
