// Sharing products with the team, and making them private again.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeUser, writeDocuments } from '../support/arrange.js';
import { arrangeLibraryItem, arrangeTeam } from '../support/teamScenarios.js';
import { assertRefusal, setUpBackend } from './support/backend.js';

const { call } = setUpBackend();

const arrangeProduct = (user) => arrangeLibraryItem(user, 'products');

function setProductSharing(user, products, shared) {
  return call('shareProducts', user, { productIds: products.map(({ id }) => id), shared });
}

async function readSharing({ path }) {
  const { shared = false, companyId } = await readDocument(path);
  return { shared, companyId };
}

test('a product from before joining is shared with the current team', async () => {
  const { member, memberBeforeJoining, companyId } = await arrangeTeam();
  const product = await arrangeProduct(memberBeforeJoining);

  await setProductSharing(member, [product], true);

  assert.deepEqual(await readSharing(product), { shared: true, companyId });
});

test('unsharing returns it to its first company, even after a repeated share', async () => {
  const { member, memberBeforeJoining } = await arrangeTeam();
  const product = await arrangeProduct(memberBeforeJoining);
  await setProductSharing(member, [product], true);
  await setProductSharing(member, [product], true);

  await setProductSharing(member, [product], false);

  const expected = { shared: false, companyId: memberBeforeJoining.companyId };
  assert.deepEqual(await readSharing(product), expected);
});

test('sharing needs Pro', async () => {
  const user = await arrangeUser();
  await assertRefusal(setProductSharing(user, [await arrangeProduct(user)], true), 'pro-required');
});

test('unsharing works on the free plan', async () => {
  const user = await arrangeUser();
  const product = await arrangeProduct(user);
  await writeDocuments({ [product.path]: { shared: true } });

  await setProductSharing(user, [product], false);

  assert.equal((await readSharing(product)).shared, false);
});

test('one foreign or missing product refuses the whole request', async () => {
  const { owner, member } = await arrangeTeam();
  const ownProduct = await arrangeProduct(owner);

  for (const otherProduct of [await arrangeProduct(member), { id: 'missing' }]) {
    await assertRefusal(setProductSharing(owner, [ownProduct, otherProduct], true), 'not-owner');
  }
  assert.equal((await readSharing(ownProduct)).shared, false);
});
