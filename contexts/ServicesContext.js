// Gives components the services that the entry point passed to the app.

import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns { firebase, appUrl, billing, push, media }. */
export function useServices() {
  return useContext(ServicesContext);
}
