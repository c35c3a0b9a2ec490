// firebase/auth with a user that the test chooses. Each request is a Jest mock that succeeds.

const auth = { currentUser: null, authStateReady: async () => {} };
const listeners = new Set();

function buildAuthUser({ userId, email, isVerified }) {
  return {
    uid: userId,
    email,
    emailVerified: isVerified,
    reload: async () => {},
    getIdToken: async () => 'id-token',
    getIdTokenResult: async () => ({ claims: { email, email_verified: isVerified } }),
  };
}

/** Signs in `user`, as buildUser returns it, or signs out if it is null. */
export function setCurrentUser(user) {
  auth.currentUser = user && buildAuthUser(user);
  listeners.forEach((listener) => listener(auth.currentUser));
}

const mockRequest = () => jest.fn(async () => ({ user: auth.currentUser }));

export const authModule = {
  getAuth: () => auth,
  signOut: async () => setCurrentUser(null),
  onAuthStateChanged(instance, listener) {
    listeners.add(listener);
    queueMicrotask(() => listener(auth.currentUser));
    return () => listeners.delete(listener);
  },

  isSignInWithEmailLink: (instance, link) => link.includes('oobCode'),
  parseActionCodeURL: jest.fn(() => null),
  createUserWithEmailAndPassword: mockRequest(),
  sendEmailVerification: mockRequest(),
  sendPasswordResetEmail: mockRequest(),
  sendSignInLinkToEmail: mockRequest(),
  signInWithEmailAndPassword: mockRequest(),
  signInWithEmailLink: mockRequest(),
};
