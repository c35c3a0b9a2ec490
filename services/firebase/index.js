// The Firebase connection: the app instance, callables and error classification.

export { callFunction, getDatabase, getFirebaseAuth, initializeFirebase } from './firebaseApp';
export { describeError, isConnectionError } from './errors';
