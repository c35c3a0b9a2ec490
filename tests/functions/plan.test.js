// The redeemReceipt callable.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { deleteDocument, readDocument, runTransaction } from '../../functions/shared/documents.js';
import { PRO_PRODUCT_ID } from '../../lib/plan.js';
import { arrangeAssignment, arrangeProposal, arrangeUser } from '../support/arrange.js';
import { assertRefusal, createCaller, setUpBackend } from './support/backend.js';

const DAY_MS = 86_400_000;

const subscriptionsByReceipt = new Map();
const { call } = setUpBackend({
  receiptVerifier: { verify: async (receipt) => subscriptionsByReceipt.get(receipt) ?? null },
});

function issueReceipt(overrides) {
  const receipt = randomUUID();
  const subscription = {
    receiptId: `store/${receipt}`,
    productId: PRO_PRODUCT_ID,
    expiresAt: Date.now() + 30 * DAY_MS,
    ...overrides,
  };
  subscriptionsByReceipt.set(receipt, subscription);
  return { receipt, ...subscription };
}

const redeemReceipt = (user, { receipt }) => call('redeemReceipt', user, { receipt });
const readCompany = (user) => readDocument(`companies/${user.companyId}`);

async function arrangeSubscriber() {
  const user = await arrangeUser();
  const subscription = issueReceipt();
  await redeemReceipt(user, subscription);
  return { user, subscription };
}

test('a verified receipt puts the company on Pro until it expires', async () => {
  const { user, subscription } = await arrangeSubscriber();
  const { plan, planExpiresAt } = await readCompany(user);
  assert.deepEqual([plan, planExpiresAt], ['pro', subscription.expiresAt]);
});

test('a repeat changes nothing', async () => {
  const { user, subscription } = await arrangeSubscriber();
  const expectedCompany = await readCompany(user);
  await redeemReceipt(user, subscription);
  assert.deepEqual(await readCompany(user), expectedCompany);
});

test('a renewal extends the plan', async () => {
  const { user, subscription } = await arrangeSubscriber();
  const expiresAt = subscription.expiresAt + 30 * DAY_MS;
  await redeemReceipt(user, issueReceipt({ receiptId: subscription.receiptId, expiresAt }));
  assert.equal((await readCompany(user)).planExpiresAt, expiresAt);
});

test('a receipt that expires sooner does not shorten the plan', async () => {
  const { user, subscription } = await arrangeSubscriber();
  await redeemReceipt(user, issueReceipt({ expiresAt: Date.now() + DAY_MS }));
  assert.equal((await readCompany(user)).planExpiresAt, subscription.expiresAt);
});

test('an upgrade turns messages on for existing assignees', async () => {
  const [owner, assignee] = await Promise.all([arrangeUser(), arrangeUser()]);
  const proposal = await arrangeProposal(owner);
  await arrangeAssignment(owner, proposal, assignee);
  const subscription = issueReceipt();
  await redeemReceipt(owner, subscription);
  const assignment = await readDocument(`proposals/${proposal.id}/assignments/${assignee.userId}`);
  assert.deepEqual(
    [assignment.messagesEnabled, assignment.messagesExpireAt],
    [true, subscription.expiresAt],
  );
});

test('a receipt that another company has redeemed is refused', async () => {
  const { subscription } = await arrangeSubscriber();
  await assertRefusal(redeemReceipt(await arrangeUser(), subscription), 'receipt-in-use');
});

test('of two companies that redeem one receipt concurrently, one gets Pro', async () => {
  const users = await Promise.all([arrangeUser(), arrangeUser()]);
  const subscription = issueReceipt();
  await Promise.allSettled(users.map((user) => redeemReceipt(user, subscription)));
  const companies = await Promise.all(users.map(readCompany));
  assert.deepEqual(companies.map(({ plan }) => plan).sort(), ['free', 'pro']);
});

test('the receipt of a deleted company can be redeemed again', async () => {
  const { user, subscription } = await arrangeSubscriber();
  await runTransaction(async (transaction) =>
    deleteDocument(transaction, `companies/${user.companyId}`),
  );
  const newUser = await arrangeUser();
  await redeemReceipt(newUser, subscription);
  assert.equal((await readCompany(newUser)).plan, 'pro');
});

const REFUSED_RECEIPTS = [
  ['an unknown receipt', { receipt: 'unknown' }, 'receipt-invalid'],
  ['a receipt for another product', issueReceipt({ productId: 'other' }), 'receipt-invalid'],
  ['an expired receipt', issueReceipt({ expiresAt: Date.now() - DAY_MS }), 'receipt-expired'],
  ['a receipt that is not a string', { receipt: { plan: 'pro' } }, 'invalid-input'],
];

for (const [description, subscription, expectedReason] of REFUSED_RECEIPTS) {
  test(`${description} leaves the company on the free plan`, async () => {
    const user = await arrangeUser();
    await assertRefusal(redeemReceipt(user, subscription), expectedReason);
    assert.equal((await readCompany(user)).plan, 'free');
  });
}

test('a signed-out caller is refused', async () => {
  await assert.rejects(redeemReceipt(null, issueReceipt()), { code: 'unauthenticated' });
});

test('a caller without a profile is refused', async () => {
  const caller = { userId: randomUUID(), email: 'no-profile@example.com' };
  await assertRefusal(redeemReceipt(caller, issueReceipt()), 'no-account');
});

test('a server without a receipt verifier refuses every receipt', async () => {
  const callWithoutServices = createCaller({});
  const request = callWithoutServices('redeemReceipt', await arrangeUser(), issueReceipt());
  await assertRefusal(request, 'billing-unavailable');
});
