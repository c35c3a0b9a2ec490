// Builds a sample user, and the documents that sign-up creates for them.

import { randomUUID } from 'node:crypto';

import {
  getCompanyPath,
  getMemberPath,
  getUsagePath,
  getUserPath,
} from '../../lib/documentPaths.js';
import { getUsageMonth } from '../../lib/plan.js';
import { TEST_PASSWORD } from './testLogins.js';

const DEFAULT_COMPANY = {
  name: 'Sample Remodeling',
  logo: null,
  brandColor: null,
  taxRatePct: '0',
  termsText: '',
  phone: '',
  email: '',
  website: '',
  address: '',
  licenseNumber: '',
  timeZone: 'America/Los_Angeles',
  planExpiresAt: null,
};

function buildCompanyDocuments(companyId, ownerId, { plan = 'free', sendCount, company }) {
  const fields = { ...DEFAULT_COMPANY, ownerId, plan, ...company };
  const usagePath = getUsagePath(companyId, getUsageMonth(Date.now(), fields.timeZone));
  return { [getCompanyPath(companyId)]: fields, ...(sendCount && { [usagePath]: { sendCount } }) };
}

/**
 * Returns { user, documents }, with `documents` keyed by path. The user owns a company built from
 * `plan`, `sendCount` and the fields in `company`. With `companyId` (and `admin`), they are on
 * another company's team.
 */
export function buildUser(options = {}) {
  const userId = options.userId ?? randomUUID();
  const ownCompanyId = `company-${userId}`;
  const {
    email = `user-${userId.slice(-12)}@example.com`,
    name = 'Sam Sample',
    roleTag = 'contractor',
    isVerified = true,
    companyId = ownCompanyId,
    admin = companyId === ownCompanyId,
  } = options;
  return {
    user: { userId, email, password: TEST_PASSWORD, name, companyId, isVerified },
    documents: {
      [getUserPath(userId)]: { name, email, companyId, roleTag, createdAt: Date.now() },
      [getMemberPath(companyId, userId)]: { admin, name, email, roleTag },
      ...buildCompanyDocuments(ownCompanyId, userId, options),
    },
  };
}
