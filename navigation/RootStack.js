// The stack of screens that a session's status allows.

import { createStackNavigator } from '@react-navigation/stack';

import { Button, ErrorBoundary, LoadingState } from '@components/common';
import { ROUTES } from '@constants/routes';
import { AccountUnavailableView } from '@modules/account';

import { usePendingLink } from './linking';
import {
  COMPLETE_PROFILE_ROUTE,
  DETAIL_ROUTES,
  EMAIL_LINK_ROUTE,
  SIGNED_OUT_ROUTES,
} from './routeTable';
import ScreenDataProvider from './ScreenDataProvider';
import ShellLayout from './ShellLayout';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const ROUTES_BY_STATUS = {
  signedOut: [...SIGNED_OUT_ROUTES, EMAIL_LINK_ROUTE],
  needsProfile: [COMPLETE_PROFILE_ROUTE, EMAIL_LINK_ROUTE],
  ready: [{ name: ROUTES.TABS, component: TabNavigator }, ...DETAIL_ROUTES, EMAIL_LINK_ROUTE],
};

// Without `flex`, a card in a browser grows with its content and its lists do not scroll.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const renderShell = (layoutProps) => <ShellLayout {...layoutProps} />;

function renderScreenBoundary({ navigation, children }) {
  const backButton = navigation.canGoBack() && (
    <Button variant="link" label="Go back" onPress={navigation.goBack} />
  );
  return (
    <ErrorBoundary fallbackAction={backButton}>
      <ScreenDataProvider navigation={navigation}>{children}</ScreenDataProvider>
    </ErrorBoundary>
  );
}

export default function RootStack({ status }) {
  usePendingLink(status === 'ready');

  if (status === 'loading') return <LoadingState />;
  if (status === 'unavailable') return <AccountUnavailableView />;

  return (
    <Stack.Navigator
      key={status}
      layout={status === 'ready' ? renderShell : undefined}
      screenLayout={renderScreenBoundary}
      screenOptions={SCREEN_OPTIONS}
    >
      {ROUTES_BY_STATUS[status].map(({ name, component, title, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
