// The HTTP responses of the homeowner's page, as { status, headers, body }.

import { createHash } from 'node:crypto';

const BASE_POLICY = "default-src 'none'; base-uri 'none'; frame-ancestors 'none'";

// The URL is a credential, so it is kept out of shared caches, search indexes and Referer headers.
const PRIVATE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': BASE_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

export function createResponse(status, headers = {}, body = '') {
  return { status, headers: { ...PRIVATE_HEADERS, ...headers }, body };
}

function toHashSource(source) {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** The policy allows the page's own inline `styles` and `script`, and requests to its origin. */
export function createPageResponse(status, { markup, styles, script }) {
  const policy = [
    BASE_POLICY,
    `style-src ${toHashSource(styles)}`,
    `script-src ${toHashSource(script)}`,
    "img-src 'self' data:",
    "connect-src 'self'",
    "form-action 'self'",
  ].join('; ');
  const headers = { 'Content-Type': 'text/html; charset=utf-8', 'Content-Security-Policy': policy };
  return createResponse(status, headers, markup);
}

export function createJsonResponse(value) {
  return createResponse(200, { 'Content-Type': 'application/json' }, JSON.stringify(value));
}
