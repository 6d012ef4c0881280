import {
  CommonActions,
  type NavigationHelpers,
  type ParamListBase,
} from '@react-navigation/native';

type BackNavigation = Pick<NavigationHelpers<ParamListBase>, 'canGoBack' | 'goBack' | 'dispatch'>;

/** Resets the root stack to its first screen: Home with an account, otherwise Welcome. */
export function goHome(navigation: BackNavigation): void {
  navigation.dispatch(({ routeNames }) =>
    CommonActions.reset({ routes: routeNames.slice(0, 1).map((name) => ({ name })) }),
  );
}

/** A screen opened from a link has no history to go back to. */
export function goBackOrHome(navigation: BackNavigation): void {
  if (navigation.canGoBack()) navigation.goBack();
  else goHome(navigation);
}
