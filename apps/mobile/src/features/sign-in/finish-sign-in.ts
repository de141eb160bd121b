import { useAppNavigation, type RouteParams } from '../../navigation/routes';

/** Returns a function that leaves the sign-in flow for the screen that `params` names. */
export function useFinishSignIn(params: RouteParams['SignIn']): () => void {
  const navigation = useAppNavigation();

  return () => {
    if (params?.returnTo === 'previous') navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Home' });
  };
}
