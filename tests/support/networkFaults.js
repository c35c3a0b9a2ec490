// Breaks a browser's connection to Firebase and Media, while the app itself still loads and the
// browser still reports a network. Each function resolves to one that ends the fault.

import { STACK } from './stack.js';

const isBackendUrl = (url) => url.origin !== STACK.appUrl;

export async function blockBackend(context) {
  const abortRequest = (route) => route.abort();
  await context.route(isBackendUrl, abortRequest);
  return () => context.unroute(isBackendUrl, abortRequest);
}

/** The requests that were held reach the backend late, once the fault ends. */
export async function hangBackend(context) {
  let endFault;
  const faultEnd = new Promise((resolve) => {
    endFault = resolve;
  });
  await context.route(isBackendUrl, async (route) => {
    await faultEnd;
    await route.fallback();
  });
  return endFault;
}
