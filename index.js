// The production entry point. Pass real Billing, Push and Media here to enable them.

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import MissingSettingsView from '@components/MissingSettingsView';
import { UNAVAILABLE_BILLING } from '@services/billing';
import { UNAVAILABLE_MEDIA } from '@services/media';
import { UNAVAILABLE_PUSH } from '@services/push';
import { readSettings } from '@services/settings';

import App from './App';

const { firebaseConfig, missingNames, ...urls } = readSettings();

const services = {
  firebase: { config: firebaseConfig },
  ...urls,
  billing: UNAVAILABLE_BILLING,
  push: UNAVAILABLE_PUSH,
  media: UNAVAILABLE_MEDIA,
};

if (missingNames.length === 0) {
  registerRootComponent(() => <App services={services} />);
} else {
  SplashScreen.hide();
  registerRootComponent(() => <MissingSettingsView names={missingNames} />);
}
