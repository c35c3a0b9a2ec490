// The createAccount callable.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { assertRefusal, setUpBackend } from './support/backend.js';

const { call } = setUpBackend();

const PROFILE = {
  name: 'Sam Sample',
  companyName: 'Sample Remodeling',
  roleTag: 'estimator',
  timeZone: 'America/Denver',
};

function createCaller() {
  const userId = randomUUID();
  return { userId, email: `${userId}@example.com`, isVerified: false };
}

async function createCompany(overrides) {
  const { companyId } = await call('createAccount', createCaller(), { ...PROFILE, ...overrides });
  return readDocument(`companies/${companyId}`);
}

test('the profile has the typed name and role, and the address from the token', async () => {
  const caller = createCaller();
  await call('createAccount', caller, { ...PROFILE, email: 'other@example.com' });
  const { name, roleTag, email } = await readDocument(`users/${caller.userId}`);
  assert.deepEqual([name, roleTag, email], [PROFILE.name, PROFILE.roleTag, caller.email]);
});

test('the caller owns the new company and is its admin', async () => {
  const caller = createCaller();
  const { companyId } = await call('createAccount', caller, PROFILE);
  assert.equal((await readDocument(`companies/${companyId}`)).ownerId, caller.userId);
  assert.equal((await readDocument(`companies/${companyId}/members/${caller.userId}`)).admin, true);
});

test('a plan in the request is ignored', async () => {
  assert.equal((await createCompany({ plan: 'pro' })).plan, 'free');
});

test('a company id in the request joins no company', async () => {
  const otherCompany = await createCompany();
  assert.notEqual((await createCompany({ companyId: otherCompany.id })).id, otherCompany.id);
});

test('the company takes the time zone of the device', async () => {
  assert.equal((await createCompany()).timeZone, 'America/Denver');
});

test('an unknown time zone becomes UTC', async () => {
  assert.equal((await createCompany({ timeZone: 'Nowhere/Sample' })).timeZone, 'UTC');
});

test('a repeat cannot change the role', async () => {
  const caller = createCaller();
  await call('createAccount', caller, PROFILE);
  await call('createAccount', caller, { ...PROFILE, roleTag: 'manager' });
  assert.equal((await readDocument(`users/${caller.userId}`)).roleTag, PROFILE.roleTag);
});

test('two concurrent calls create one company', async () => {
  const caller = createCaller();
  await Promise.all([
    call('createAccount', caller, PROFILE),
    call('createAccount', caller, PROFILE),
  ]);
  const where = [['ownerId', '==', caller.userId]];
  assert.equal((await readCollection({ path: 'companies', where })).length, 1);
});

test('a signed-out caller is refused', async () => {
  await assert.rejects(call('createAccount', null, PROFILE), { code: 'unauthenticated' });
});

const MALFORMED_INPUTS = {
  'a blank name': { name: '  ' },
  'a company name over the limit': { companyName: 'x'.repeat(201) },
  'an unknown role': { roleTag: 'admin' },
  'a missing time zone': { timeZone: null },
};

for (const [description, overrides] of Object.entries(MALFORMED_INPUTS)) {
  test(`${description} is refused`, async () => {
    await assertRefusal(createCompany(overrides), 'invalid-input');
  });
}
