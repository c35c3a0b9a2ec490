// The team callables refuse signed-out callers and malformed input before they touch any data.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_FILE_BYTES, MAX_INVITEE_COUNT, MAX_TEXT_LENGTH } from '../../lib/limits.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { createUnknownEmail } from './support/teamRequests.js';

const { call } = setUpBackend();

const CALLER = { userId: 'user-without-account', email: 'caller@example.com' };
const FILE = { id: 'f', storageKey: 'k', name: 'Bid', mimeType: 'application/pdf', sizeBytes: 9 };

// Valid for every action. Each row below replaces one of its fields.
const VALID_INPUT = {
  opportunityId: 'opportunity',
  proposalId: 'proposal',
  assignmentId: 'assignment',
  companyId: 'company',
  userId: 'user',
  requestId: 'request',
  email: 'other@example.com',
  emails: ['other@example.com'],
  purpose: 'bid',
  perms: ['scope'],
  bid: { amount: '1', file: FILE },
  admin: true,
  productIds: ['product'],
  shared: true,
};

// [callable, action, description, the fields to replace]
const MALFORMED_INPUTS = [
  ['updateOffer', 'steal', 'an unknown action', {}],
  ['updateOffer', 'offer', 'a header in the address', { email: 'a@example.com\nBcc: b' }],
  ['updateOffer', 'offer', 'no request id', { requestId: null }],
  ['updateOffer', 'accept', 'a path as the id', { opportunityId: 'a/private/details' }],
  ['updateOffer', 'decline', 'no id', { opportunityId: null }],
  ['updateOffer', 'withdraw', 'a number as the id', { opportunityId: 7 }],
  ['updateAssignment', 'assign', 'no addresses', { emails: [] }],
  [
    'updateAssignment',
    'assign',
    'too many addresses',
    { emails: Array.from({ length: MAX_INVITEE_COUNT + 1 }, createUnknownEmail) },
  ],
  ['updateAssignment', 'assign', 'an unknown purpose', { purpose: 'owner' }],
  ['updateAssignment', 'assign', 'a date that does not exist', { dueAt: '2027-02-31' }],
  ['updateAssignment', 'setTerms', 'an unknown permission', { perms: ['costs'] }],
  ['updateAssignment', 'revoke', 'a path as the id', { assignmentId: '../other' }],
  ['updateAssignment', 'restore', 'no id', { assignmentId: null }],
  ['updateAssignment', 'accept', 'a blank id', { proposalId: '' }],
  ['updateAssignment', 'submit', 'a negative amount', { bid: { amount: '-5' } }],
  ['updateAssignment', 'submit', 'too large an amount', { bid: { amount: '100000000' } }],
  [
    'updateAssignment',
    'submit',
    'too long a text',
    { bid: { exclusions: 'x'.repeat(MAX_TEXT_LENGTH + 1) } },
  ],
  [
    'updateAssignment',
    'submit',
    'too large a file',
    { bid: { file: { ...FILE, sizeBytes: MAX_FILE_BYTES + 1 } } },
  ],
  [
    'updateAssignment',
    'submit',
    'a quantity that is not a number',
    { bid: { quantities: [{ lineId: 'line', quantity: 'many', unit: 'SF' }] } },
  ],
  ['updateTeam', 'invite', 'an invalid address', { email: 'nobody' }],
  ['updateTeam', 'cancelInvitation', 'no address', { email: null }],
  ['updateTeam', 'accept', 'a path as the id', { companyId: 'a/members/b' }],
  ['updateTeam', 'leave', 'no id', { companyId: null }],
  ['updateTeam', 'setAdmin', 'text as the flag', { admin: 'yes' }],
  ['updateTeam', 'remove', 'a list as the id', { userId: ['user'] }],
  ['shareProducts', null, 'no products', { productIds: [] }],
  ['shareProducts', null, 'text as the flag', { shared: 'yes' }],
];

for (const [name, action, description, fields] of MALFORMED_INPUTS) {
  test(`${name} ${action ?? 'call'} refuses ${description}`, async () => {
    await assertRefusal(call(name, CALLER, { ...VALID_INPUT, action, ...fields }), 'invalid-input');
  });
}

test('the input from which the rows are made passes validation', async () => {
  const input = { ...VALID_INPUT, action: 'assign' };
  await assertRefusal(call('updateAssignment', CALLER, input), 'not-owner');
});

for (const name of new Set(['claimInvites', ...MALFORMED_INPUTS.map(([name]) => name)])) {
  test(`${name} refuses a signed-out caller`, async () => {
    await assert.rejects(call(name, null, VALID_INPUT), { code: 'unauthenticated' });
  });
}
