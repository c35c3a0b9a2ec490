// What surrounds the screens of a signed-in user: the rail and the session's hosts.

import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { hideToast } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useIsWide } from '@hooks/useIsWide';
import { navigateToTab } from '@utils/navigateToTab';
import { schedulePreload } from '@utils/preloadModule';

import NavigationRail from './NavigationRail';
import SessionHosts from './SessionHosts';

export default function ShellLayout({ state, navigation, children }) {
  const isWide = useIsWide();
  useEffect(() => schedulePreload(), []);
  // A toast can name one user's data, so it ends with their session.
  useEffect(() => hideToast, []);

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      {isWide && (
        <NavigationRail
          selectedName={getFocusedRouteNameFromRoute(state.routes[0]) ?? ROUTES.PIPELINE}
          onSelect={(routeName) => navigateToTab(navigation, routeName)}
        />
      )}
      <View style={styles.screens}>{children}</View>
      <SessionHosts />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, overflow: 'hidden' },
});
