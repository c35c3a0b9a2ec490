// Builds a sample user, and the documents that sign-up creates for them.

import { randomUUID } from 'node:crypto';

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

function buildCompanyDocuments({ userId, companyId }, { plan = 'free', sendCount, company }) {
  const fields = { ...DEFAULT_COMPANY, ownerId: userId, plan, ...company };
  const usagePath = `companies/${companyId}/usage/${getUsageMonth(Date.now(), fields.timeZone)}`;
  return { [`companies/${companyId}`]: fields, ...(sendCount && { [usagePath]: { sendCount } }) };
}

/**
 * Returns { user, documents }, with `documents` keyed by path. The user owns a new company, built
 * from `plan`, `sendCount` and the fields in `company`, unless `companyId` names one to join.
 */
export function buildUser(options = {}) {
  const {
    userId = randomUUID(),
    email = `user-${userId.slice(-12)}@example.com`,
    name = 'Sam Sample',
    roleTag = 'contractor',
    isVerified = true,
    companyId = `company-${userId}`,
    admin = !options.companyId,
  } = options;
  const user = { userId, email, password: TEST_PASSWORD, name, companyId, isVerified };
  const documents = {
    [`users/${userId}`]: { name, email, companyId, roleTag, createdAt: Date.now() },
    [`companies/${companyId}/members/${userId}`]: { admin, name, email, roleTag },
    ...(!options.companyId && buildCompanyDocuments(user, options)),
  };
  return { user, documents };
}
