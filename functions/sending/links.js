// The private links through which a homeowner opens a version.

import { randomBytes } from 'node:crypto';

import { readDocument, writeDocument } from '../shared/documents.js';
import { getSetting } from '../shared/settings.js';

const TOKEN_BYTE_COUNT = 20;
const TOKEN_PATTERN = new RegExp(`^[0-9a-f]{${TOKEN_BYTE_COUNT * 2}}$`);

/** Creates a link to a version. Returns the fields that the version stores about it. */
export function createLink(transaction, proposalId, versionNumber) {
  const linkToken = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const linkUrl = `${getSetting('HOMEOWNER_PAGE_URL').replace(/\/$/, '')}/${linkToken}`;
  writeDocument(transaction, `links/${linkToken}`, { proposalId, versionNumber });
  return { linkToken, linkUrl, linkWithdrawnAt: null };
}

/** Resolves to { proposalId, versionNumber }, or to null for a malformed or unknown `token`. */
export async function readLink(token) {
  return TOKEN_PATTERN.test(token) ? readDocument(`links/${token}`) : null;
}
