// Addresses a tab from any screen.

import { ROUTES } from '@constants/routes';

/** Returns the { name, params } of the stack route that shows the tab named `routeName`. */
export function getTabRoute(routeName, params) {
  return { name: ROUTES.TABS, params: { screen: routeName, params } };
}

/** Closes the screens above the tabs and selects the tab named `routeName`. */
export function navigateToTab(navigation, routeName, params) {
  const route = getTabRoute(routeName, params);
  navigation.navigate(route.name, route.params, { pop: true });
}
