// The state of the session: its status, who is signed in, and the link to open afterwards.

import { create } from 'zustand';

export const useSessionStore = create(() => ({
  // starting (until the first other status), loading, signedOut, needsProfile, unavailable or ready
  status: 'starting',
  // { userId, email }, set once sync is running for that user.
  identity: null,
  // Whether Auth has the address as confirmed, and whether the ID token carries that claim yet.
  isEmailConfirmed: false,
  isVerified: false,
  account: null,
  pendingPath: null,
}));

export const useSessionStatus = () => useSessionStore((state) => state.status);
export const getSessionStatus = () => useSessionStore.getState().status;

/** Returns { userId, user, company, isCompanyOwner, isAdmin, isVerified }. */
export const useAccount = () => useSessionStore((state) => state.account);

/** Returns the same as useAccount, or null unless the status is "ready". */
export const getAccount = () => useSessionStore.getState().account;

/** The pending path is the app path to open as soon as the status is "ready". */
export const usePendingPath = () => useSessionStore((state) => state.pendingPath);
export const getPendingPath = () => useSessionStore.getState().pendingPath;
export const setPendingPath = (pendingPath) => useSessionStore.setState({ pendingPath });
