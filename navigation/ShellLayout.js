// What surrounds the screens of a signed-in user: the rail, the sync status and the session's hosts.

import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { hideToast, ScreenSlotsContext } from '@components/common';
import { ROUTES } from '@constants/routes';
import { SyncBanners, SyncIndicator } from '@modules/outbox';
import { navigateToTab } from '@utils/navigateToTab';
import { schedulePreload } from '@utils/preloadModule';

import NavigationRail from './NavigationRail';
import { DETAIL_ROUTES, TAB_ROUTES } from './routeTable';
import SessionHosts from './SessionHosts';
import { useHasRail } from './useHasRail';

const SCREEN_SLOTS = { indicator: <SyncIndicator />, banner: <SyncBanners /> };

// After a link or a reload, no tab has been opened yet, so the top screen's path names its tab.
function getSelectedTabName({ routes }) {
  const topRoute = DETAIL_ROUTES.find(({ name }) => name === routes.at(-1).name);
  const parentTab = TAB_ROUTES.find(({ path }) => topRoute?.path.startsWith(`${path}/`));
  return parentTab?.name ?? getFocusedRouteNameFromRoute(routes[0]) ?? ROUTES.PIPELINE;
}

export default function ShellLayout({ state, navigation, children }) {
  const hasRail = useHasRail();
  useEffect(() => schedulePreload(), []);
  // A toast can name one user's data, so it ends with their session.
  useEffect(() => hideToast, []);

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      {hasRail && (
        <NavigationRail
          selectedName={getSelectedTabName(state)}
          onSelect={(routeName) => navigateToTab(navigation, routeName)}
        />
      )}
      <ScreenSlotsContext value={SCREEN_SLOTS}>
        <View style={styles.screens}>{children}</View>
      </ScreenSlotsContext>
      <SessionHosts />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, overflow: 'hidden' },
});
