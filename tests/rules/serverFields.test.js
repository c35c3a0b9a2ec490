// Plans, roles, ownership and send state are written only by the server.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';

import {
  createSiblingAs,
  filterAllowed,
  postMessageAs,
  setDocumentAs,
  updateDocumentAs,
  updateAsServer,
} from './support/rulesHarness.js';

const NOW = new Date();

const ACCOUNT_SERVER_FIELDS = {
  'users/owner': { email: 'other@example.com', companyId: 'stranger', roleTag: 'manager' },
  'companies/acme': {
    plan: 'free',
    planExpiresAt: NOW,
    timeZone: 'Pacific/Kiritimati',
    ownerId: 'admin',
    invitedEmails: ['other@example.com'],
  },
};

const SERVER_FIELDS = {
  'products/private': { shared: true, ownerId: 'teammate', companyId: 'stranger' },
  'presets/item': { ownerId: 'teammate', companyId: 'stranger' },
  'opportunities/job': {
    ownerId: 'teammate',
    ownerCompanyId: 'stranger',
    createdBy: 'teammate',
    referrerId: 'stranger',
    offeredTo: 'stranger',
    offeredToEmail: 'stranger@example.com',
    assigneeIds: ['stranger'],
    firstSentAt: NOW,
  },
  'opportunities/job/attachments/photo': { uploadedBy: 'teammate' },
  'proposals/draft': {
    ownerId: 'teammate',
    companyId: 'stranger',
    opportunityId: 'missing',
    assigneeIds: ['stranger'],
    status: 'accepted',
    version: 2,
    sentAt: NOW,
    viewedAt: NOW,
    acceptedUpgradeIds: ['upgrade'],
    paymentBaseTotal: '1000.00',
    nextBidDueAt: '2027-03-14',
  },
};

const splitFields = (fields) => Object.entries(fields).map(([name, value]) => ({ [name]: value }));

for (const [path, fields] of Object.entries({ ...ACCOUNT_SERVER_FIELDS, ...SERVER_FIELDS })) {
  test(`the owner of ${path} cannot update ${Object.keys(fields).join(', ')}`, async () => {
    const updateField = (field) => updateDocumentAs('owner', path, field);
    assert.deepEqual(await filterAllowed(splitFields(fields), updateField), []);
  });
}

for (const [path, fields] of Object.entries(SERVER_FIELDS)) {
  test(`a create beside ${path} cannot choose ${Object.keys(fields).join(', ')}`, async () => {
    const createDocumentWithField = (field) => createSiblingAs('owner', path, field);
    assert.deepEqual(await filterAllowed(splitFields(fields), createDocumentWithField), []);
  });
}

test('the owner cannot remove the expiry of a plan', async () => {
  await updateAsServer('companies/acme', { planExpiresAt: NOW });
  await assertFails(updateDocumentAs('owner', 'companies/acme', { planExpiresAt: deleteField() }));
});

test('a user and a company cannot be marked as deleted', async () => {
  const markDocumentDeleted = (path) => updateDocumentAs('owner', path, { deleted: true });
  assert.deepEqual(await filterAllowed(['users/owner', 'companies/acme'], markDocumentDeleted), []);
});

test('a stranger cannot create a membership, a grant or an assignment for themselves', async () => {
  const paths = [
    'companies/acme/members/stranger',
    'opportunities/job/grants/stranger',
    'proposals/draft/assignments/stranger',
  ];
  assert.deepEqual(await filterAllowed(paths, (path) => setDocumentAs('stranger', path, {})), []);
});

test('a teammate can create a library item of their own in the company', async () => {
  await assertSucceeds(createSiblingAs('teammate', 'presets/item', { ownerId: 'teammate' }));
});

test('the company owner cannot update a teammate’s library item', async () => {
  await updateAsServer('presets/item', { ownerId: 'teammate' });
  await assertFails(updateDocumentAs('owner', 'presets/item', { name: 'Renamed' }));
});

test('a teammate cannot add a proposal of their own to the owner’s opportunity', async () => {
  await assertFails(createSiblingAs('teammate', 'proposals/draft', { ownerId: 'teammate' }));
});

test('a message cannot name another author', async () => {
  await assertFails(postMessageAs('scopeAssignee', { authorId: 'owner' }));
});

test('a message cannot be backdated', async () => {
  await assertFails(postMessageAs('owner', { createdAt: new Date('2026-01-01') }));
});
