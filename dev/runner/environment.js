// The environment variables that point server code at a local stack.

import { FIREBASE_CONFIG } from '../stackConfig.js';

/** Returns the environment variables that point the Admin SDK at the emulators of `stack`. */
export function getAdminEnvironment({ host, ports }) {
  return {
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    GCLOUD_PROJECT: FIREBASE_CONFIG.projectId,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Returns the settings that the functions read, as environment variables. */
export function getFunctionsEnvironment(stack) {
  return {
    APP_URL: stack.appUrl,
    HOMEOWNER_PAGE_URL: `${stack.functionsUrl}/api-homeownerPage`,
    LOCAL_SERVICES_URL: stack.servicesUrl,
    MAIL_FROM: 'Miterline <proposals@example.com>',
    SMTP_URL: stack.smtpUrl,
  };
}
