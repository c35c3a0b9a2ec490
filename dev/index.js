// The development entry point: the app with the emulators and local Billing, Push and Media.

import './randomUuidPolyfill';

import { registerRootComponent } from 'expo';

import App from '../App';
import { getAppUrl } from './appUrl';
import { createLocalBilling } from './services/localBilling';
import { createLocalMedia } from './services/localMedia';
import { createLocalPush } from './services/localPush';
import { createStackConfig, FIREBASE_CONFIG } from './stackConfig';

const { appUrl, host, ports, servicesUrl } = createStackConfig(getAppUrl());

const services = {
  firebase: {
    config: FIREBASE_CONFIG,
    emulators: {
      host,
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
    },
  },
  appUrl,
  billing: createLocalBilling(servicesUrl),
  push: createLocalPush(servicesUrl),
  media: createLocalMedia(servicesUrl),
};

registerRootComponent(function DevelopmentRoot() {
  return <App services={services} />;
});
