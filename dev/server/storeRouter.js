// A stand-in for an app store: it sells subscriptions and verifies their receipts.

import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { addMonths } from 'date-fns/addMonths';
import { json, Router } from 'express';
import * as v from 'valibot';

import { PRO_PRODUCT_ID } from '../../lib/plan.js';
import { openJsonFile } from './jsonFile.js';

const ACCOUNT_UPDATE_SCHEMA = v.strictObject({
  plan: v.optional(v.picklist(['free', 'pro'])),
  purchaseOutcome: v.optional(v.picklist(['success', 'failure', 'cancellation'])),
});

export function createStoreRouter(dataDirectory) {
  const { state: accounts, saveState } = openJsonFile(path.join(dataDirectory, 'store.json'), {});
  const router = Router().use(json());

  function getAccount(accountId) {
    return accounts[accountId] ?? { subscription: null, purchaseOutcome: 'success' };
  }

  function updateAccount(accountId, fields) {
    accounts[accountId] = { ...getAccount(accountId), ...fields };
    saveState();
  }

  function startSubscription(accountId, productId) {
    const expiresAt = addMonths(Date.now(), 1).getTime();
    updateAccount(accountId, { subscription: { receiptId: randomUUID(), productId, expiresAt } });
  }

  function getReceipt(accountId) {
    return getAccount(accountId).subscription?.receiptId ?? null;
  }

  router.get('/accounts/:accountId', ({ params: { accountId } }, response) => {
    response.json({ receipt: getReceipt(accountId) });
  });

  router.patch('/accounts/:accountId', ({ params: { accountId }, body }, response) => {
    const { success, output, issues } = v.safeParse(ACCOUNT_UPDATE_SCHEMA, body);
    if (!success) return response.status(400).json({ error: v.summarize(issues) });
    const { plan, purchaseOutcome } = output;
    if (plan === 'pro') startSubscription(accountId, PRO_PRODUCT_ID);
    if (plan === 'free') updateAccount(accountId, { subscription: null });
    if (purchaseOutcome) updateAccount(accountId, { purchaseOutcome });
    return response.sendStatus(204);
  });

  router.post('/accounts/:accountId/purchases', ({ params: { accountId }, body }, response) => {
    const { purchaseOutcome } = getAccount(accountId);
    if (purchaseOutcome === 'failure') return response.status(402).json({ error: 'Declined.' });
    if (purchaseOutcome === 'cancellation') return response.json({ receipt: null });
    startSubscription(accountId, body.productId);
    return response.json({ receipt: getReceipt(accountId) });
  });

  router.post('/verifications', ({ body }, response) => {
    const subscriptions = Object.values(accounts).flatMap(({ subscription }) => subscription ?? []);
    response.json(subscriptions.find(({ receiptId }) => receiptId === body.receipt) ?? null);
  });

  return router;
}
