// The production settings, which Expo inlines from the environment or .env when the app is built.

/** Returns the settings, and in `missingNames` the required variables that are not set. */
export function readSettings() {
  // Expo replaces only a literal `process.env.NAME`.
  const variables = {
    EXPO_PUBLIC_APP_URL: process.env.EXPO_PUBLIC_APP_URL,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
  return {
    appUrl: variables.EXPO_PUBLIC_APP_URL?.replace(/\/$/, ''),
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    missingNames: Object.keys(variables).filter((name) => !variables[name]?.trim()),
  };
}
