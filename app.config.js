// The app's identity, artwork, permission texts and link settings for the stores and the web.

const APP_ID = 'com.miterline.app';
const NAVY = '#0F1B2D';

// Sign-in e-mails link to the Firebase Auth domain, and all other e-mails to the app's own address.
function listLinkTargets() {
  const appUrl = process.env.EXPO_PUBLIC_APP_URL;
  const authDomain = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
  return [
    { host: appUrl && new URL(appUrl).hostname, pathPrefix: '/' },
    { host: authDomain, pathPrefix: '/__/auth/links' },
  ].filter(({ host }) => host);
}

export function createAppConfig(assetsDirectory) {
  const linkTargets = listLinkTargets();
  return {
    name: 'Miterline',
    slug: 'miterline',
    description: 'Build, price and send remodeling proposals from a phone.',
    version: '1.0.0',
    scheme: 'miterline',
    platforms: ['ios', 'android', 'web'],
    icon: `${assetsDirectory}/icon.png`,
    orientation: 'default',
    userInterfaceStyle: 'light',
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      associatedDomains: linkTargets.map(({ host }) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Save Image and Save Video in the share sheet need it.
        NSPhotoLibraryAddUsageDescription:
          'Miterline saves a job’s photo or video to your library when you ask.',
      },
    },
    android: {
      package: APP_ID,
      // A backup would copy the session and the outbox, and a restore would replay that outbox.
      allowBackup: false,
      // Expo's template requests it for a development overlay.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: NAVY,
      },
      intentFilters: linkTargets.map((target) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', ...target }],
      })),
    },
    web: { favicon: `${assetsDirectory}/favicon.png`, output: 'single', themeColor: NAVY },
    plugins: [
      'expo-asset',
      'expo-font',
      'expo-image',
      [
        'expo-image-picker',
        {
          cameraPermission: 'Miterline uses the camera to take photos and video of a job site.',
          microphonePermission: 'Miterline uses the microphone to record sound in job videos.',
          photosPermission: 'Miterline adds the photos you choose to a job, or as your logo.',
        },
      ],
      [
        'expo-notifications',
        {
          color: NAVY,
          defaultChannel: 'default',
          icon: `${assetsDirectory}/notification-icon.png`,
        },
      ],
      'expo-sharing',
      [
        'expo-splash-screen',
        { image: `${assetsDirectory}/splash-icon.png`, imageWidth: 160, backgroundColor: NAVY },
      ],
      'expo-status-bar',
      'expo-video',
    ],
  };
}

export default createAppConfig('./assets');
