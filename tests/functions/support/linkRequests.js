// Requests to the homeowner's page, as a browser makes them.

import { serveHomeownerPage } from '../../../functions/closing/homeownerPage.js';
import { advanceClock } from './clock.js';

export const ACCEPT_FORM = {
  intent: 'accept',
  signerName: 'Jordan Sample',
  signatureKind: 'typed',
  consent: 'on',
};

/** Returns requestLink(url, form), which POSTs if given a form. It resolves to the response. */
export function createLinkClient(services) {
  return async function requestLink(linkUrl, form) {
    advanceClock();
    const { pathname, search } = new URL(linkUrl);
    const request = {
      method: form ? 'POST' : 'GET',
      url: pathname + search,
      rawBody: form && Buffer.from(new URLSearchParams(form).toString()),
      ip: '127.0.0.1',
      headers: { 'user-agent': 'Test browser' },
    };
    let result;
    const response = {
      writeHead: (status, headers) => ({ end: (body) => (result = { status, headers, body }) }),
    };
    await serveHomeownerPage(request, response, services);
    return result;
  };
}
