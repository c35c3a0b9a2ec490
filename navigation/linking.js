// Maps URLs to routes, and defers a link that needs a signed-in user until there is one.

import { getStateFromPath, useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';

import { ROUTES } from '@constants/routes';
import { getSessionStatus, setPendingPath, usePendingPath } from '@modules/account';

import {
  COMPLETE_PROFILE_ROUTE,
  DETAIL_ROUTES,
  EMAIL_LINK_ROUTE,
  SIGNED_OUT_ROUTES,
  TAB_ROUTES,
} from './routeTable';

// The path on the Firebase Auth domain through which a sign-in link opens the installed app.
const AUTH_LINK_PATH = '__/auth/links';
const SIGNED_IN_ROUTE_NAMES = [ROUTES.TABS, ...DETAIL_ROUTES.map((route) => route.name)];

function mapPathsByName(routes) {
  return Object.fromEntries(
    routes.map(({ name, path }) => [name, { path, parse: { version: Number } }]),
  );
}

const PATH_CONFIG = {
  initialRouteName: ROUTES.TABS,
  screens: {
    ...mapPathsByName([...SIGNED_OUT_ROUTES, COMPLETE_PROFILE_ROUTE, ...DETAIL_ROUTES]),
    [ROUTES.EMAIL_LINK]: { path: EMAIL_LINK_ROUTE.path, alias: [AUTH_LINK_PATH] },
    [ROUTES.TABS]: { screens: mapPathsByName(TAB_ROUTES) },
  },
};

function isSignedInState(state) {
  return SIGNED_IN_ROUTE_NAMES.includes(state?.routes.at(-1).name);
}

function resolveOrDeferPath(path, config) {
  const state = getStateFromPath(path, config);
  if (getSessionStatus() === 'ready' || !isSignedInState(state)) return state;
  setPendingPath(path);
  return undefined;
}

export function createLinking({ appUrl, firebase }) {
  return {
    prefixes: [createURL('/'), appUrl, `https://${firebase.config.authDomain}`],
    config: PATH_CONFIG,
    getStateFromPath: resolveOrDeferPath,
  };
}

/**
 * Opens the deferred path once `isReady`; an unknown path opens the first tab. Call it from the
 * navigator's parent, whose effects run after the navigator has registered with the container.
 */
export function usePendingLink(isReady) {
  const navigation = useNavigation();
  const pendingPath = usePendingPath();

  useEffect(() => {
    if (!isReady || !pendingPath) return;
    setPendingPath(null);
    const state = getStateFromPath(pendingPath, PATH_CONFIG);
    navigation.reset(isSignedInState(state) ? state : { routes: [{ name: ROUTES.TABS }] });
  }, [isReady, navigation, pendingPath]);
}
