import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { ROUTE_PATHS } from './routePaths';
import type { RouteParams } from './routes';
import { GUEST_SCREENS, PUBLIC_SCREENS } from './screenTable';

type LinkedRoute = NonNullable<ReturnType<typeof getStateFromPath>>['routes'][number];

const APP_SCHEME_PREFIX = 'shaddah://';
const ROOT_PATH_ROUTE: LinkedRoute = { name: 'Tabs', state: { routes: [{ name: 'Home' }] } };

// The navigator remounts whenever the account changes, so this state lives outside React.
let isLaunchUrlHandled = false;
let routeAfterSignIn: LinkedRoute | null = null;

function getHomeRoute(isSignedIn: boolean): LinkedRoute {
  return { name: isSignedIn ? 'Tabs' : 'Welcome' };
}

/** The stack for a link: the home screen, then the linked screen if this user may open it. */
function resolveLinkedRoutes(route: LinkedRoute, isSignedIn: boolean): LinkedRoute[] {
  const homeRoute = getHomeRoute(isSignedIn);
  if (route.name === homeRoute.name) return [route];
  if (route.name in PUBLIC_SCREENS) return [homeRoute, route];
  if (route.name in GUEST_SCREENS) return isSignedIn ? [homeRoute] : [homeRoute, route];
  if (isSignedIn) return [homeRoute, route];
  if (route.name === 'Tabs') return [homeRoute];
  routeAfterSignIn = route;
  return [homeRoute, { name: 'SignIn' }];
}

export function createLinking(webUrl: string, isSignedIn: boolean): LinkingOptions<RouteParams> {
  return {
    prefixes: [APP_SCHEME_PREFIX, webUrl],
    // The default drops the URL after a 150 ms timeout, which a cold start can exceed.
    getInitialURL: () => (isLaunchUrlHandled ? null : Linking.getInitialURL()),
    config: { initialRouteName: isSignedIn ? 'Tabs' : 'Welcome', screens: ROUTE_PATHS },
    getStateFromPath: (path, config) => {
      // The library compiles every route's pattern first, which the usual launch can skip.
      const route = path === '/' ? ROOT_PATH_ROUTE : getStateFromPath(path, config)?.routes.at(-1);
      return route && { routes: resolveLinkedRoutes(route, isSignedIn) };
    },
  };
}

/** `undefined` opens the launch URL. After an account change that URL belongs to someone else. */
export function getInitialState(isSignedIn: boolean): InitialState | undefined {
  if (!isLaunchUrlHandled) return undefined;
  const pendingRoutes = isSignedIn && routeAfterSignIn ? [routeAfterSignIn] : [];
  return { routes: [getHomeRoute(isSignedIn), ...pendingRoutes] };
}

export function markInitialStateHandled(isSignedIn: boolean): void {
  // After a sign-out, a browser's navigator has parsed the previous account's URL as a link.
  if (isSignedIn || isLaunchUrlHandled) routeAfterSignIn = null;
  isLaunchUrlHandled = true;
}

/** Android can start a new activity, with a new launch URL, in a process that is still running. */
export function resetLaunchState(): void {
  isLaunchUrlHandled = false;
  routeAfterSignIn = null;
}

/** Whether a guest followed a link that needs an account. */
export function hasRouteAfterSignIn(): boolean {
  return routeAfterSignIn !== null;
}
