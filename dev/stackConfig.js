// The addresses of a local stack. Each server listens at a fixed offset from the app's port.

// The "demo-" prefix stops the Firebase tools from contacting a real project.
export const FIREBASE_CONFIG = {
  apiKey: 'demo-api-key',
  authDomain: 'auth.example.com',
  projectId: 'demo-miterline',
};

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_NAMES = [
  'app',
  'inbox',
  'services',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'eventarc',
  'tasks',
  'logging',
];

/** Returns the addresses of the stack whose app is served at `appUrl`. */
export function createStackConfig(appUrl) {
  const { hostname: host, port: appPort } = new URL(appUrl);
  const ports = Object.fromEntries(
    PORT_NAMES.map((name, offset) => [name, Number(appPort) + offset]),
  );
  return {
    host,
    bindHost: host === LOOPBACK_HOST ? host : '0.0.0.0',
    ports,
    appUrl: `http://${host}:${ports.app}`,
    authUrl: `http://${host}:${ports.auth}`,
    functionsUrl: `http://${host}:${ports.functions}/${FIREBASE_CONFIG.projectId}/us-central1`,
    inboxUrl: `http://${host}:${ports.inbox}`,
    servicesUrl: `http://${host}:${ports.services}`,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  };
}
