// Creates a new user's profile, company and membership.

import { randomUUID } from 'node:crypto';
import * as v from 'valibot';

import { resolveTimeZone } from '../lib/dates.js';
import { DEFAULT_BRAND_COLOR } from '../lib/document/brandColor.js';
import { getCompanyPath, getMemberPath, getUserPath } from '../lib/documentPaths.js';
import { PROFILE_SCHEMA } from '../lib/schemas/account.js';
import {
  readDocument,
  runTransaction,
  writeDocument,
  writeStampedDocument,
} from './shared/documents.js';

export const NEW_ACCOUNT_SCHEMA = v.object({ ...PROFILE_SCHEMA.entries, timeZone: v.string() });

function buildCompany({ ownerId, name, email, timeZone }) {
  return {
    ownerId,
    name,
    email,
    phone: '',
    website: '',
    address: '',
    licenseNumber: '',
    logo: null,
    brandColor: DEFAULT_BRAND_COLOR,
    taxRatePct: '0',
    termsText: '',
    timeZone: resolveTimeZone(timeZone),
    plan: 'free',
    planExpiresAt: null,
  };
}

/** Resolves to { companyId }. A caller who already has a profile keeps it unchanged. */
export function createAccount({ name, companyName, roleTag, timeZone }, { caller }) {
  const { userId, email } = caller;
  const userPath = getUserPath(userId);

  return runTransaction(async (transaction) => {
    const existingUser = await readDocument(userPath, transaction);
    if (existingUser) return { companyId: existingUser.companyId };

    const companyId = randomUUID();
    const companyPath = getCompanyPath(companyId);
    const company = buildCompany({ ownerId: userId, name: companyName, email, timeZone });
    const user = { name, email, roleTag, companyId, createdAt: Date.now() };
    const member = { name, email, roleTag, admin: true };
    writeStampedDocument(transaction, userPath, null, user);
    writeStampedDocument(transaction, companyPath, null, company);
    writeDocument(transaction, getMemberPath(companyId, userId), member);
    return { companyId };
  });
}
