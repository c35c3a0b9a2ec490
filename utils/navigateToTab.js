// Opens a tab from any screen.

import { ROUTES } from '@constants/routes';

/** Closes the screens above the tabs and selects the tab named `routeName`. */
export function navigateToTab(navigation, routeName, params) {
  navigation.navigate(ROUTES.TABS, { screen: routeName, params }, { pop: true });
}
