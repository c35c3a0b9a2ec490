// The address from which a phone loaded the app.

import Constants from 'expo-constants';

export function getAppUrl() {
  return `http://${Constants.expoConfig.hostUri}`;
}
