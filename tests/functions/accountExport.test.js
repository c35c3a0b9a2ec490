// exportAccountData: what it returns, to whom, and in which pages.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildMessages } from '../../dev/seed/messageBuilder.js';
import { EXPORTED_COLLECTIONS } from '../../lib/accountExport.js';
import { arrangeProposal, arrangeUser, writeDocuments } from '../support/arrange.js';
import { arrangeSentJob } from '../support/closingScenarios.js';
import { buildLibraryDocuments, SAMPLE_PRODUCT } from '../support/libraryItems.js';
import { arrangeAssignedJob, arrangeLibraryItem, arrangeTeam } from '../support/teamScenarios.js';
import { assertRefusal, setUpBackend } from './support/backend.js';

const { call } = setUpBackend();

async function exportPages(user, collection, cursor = null) {
  const { documents, nextCursor } = await call('exportAccountData', user, { collection, cursor });
  return [documents, ...(nextCursor ? await exportPages(user, collection, nextCursor) : [])];
}

async function exportAccount(user) {
  const exportEntry = async (name) => [name, (await exportPages(user, name)).flat()];
  return Object.fromEntries(await Promise.all(EXPORTED_COLLECTIONS.map(exportEntry)));
}

test('a proposal is exported with its lines and its frozen version', async () => {
  const { user, proposal, version } = await arrangeSentJob();

  const [exported] = (await exportAccount(user)).proposals;

  assert.equal(exported.lines.length, proposal.lineIds.length);
  assert.deepEqual(exported.versions[0].document, JSON.parse(version.documentJson));
});

test('a deleted document is not exported', async () => {
  const user = await arrangeUser();
  await arrangeProposal(user, { deleted: true });

  assert.deepEqual((await exportAccount(user)).proposals, []);
});

test('an assignee gets their bid and their messages, and nothing else of the job', async () => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ bid: { amount: '4200.00' } });
  await writeDocuments({
    ...buildMessages(proposal, assignee, assignee.userId, ['From the bidder']),
    ...buildMessages(proposal, owner, assignee.userId, ['From the owner']),
  });

  const data = await exportAccount(assignee);

  assert.equal(data.assignments[0].bid.amount, '4200.00');
  assert.equal(data.messages[0].body, 'From the bidder');
  assert.doesNotMatch(JSON.stringify(data), /From the owner|25000\.00|Jordan Sample/);
});

test('an admin gets none of the documents of the company’s owner', async () => {
  const { owner, member } = await arrangeTeam({ admin: true });
  await Promise.all([arrangeProposal(owner), arrangeLibraryItem(owner, 'presets')]);

  assert.doesNotMatch(JSON.stringify(await exportAccount(member)), new RegExp(`"${owner.userId}"`));
});

test('a repeated export gives the same data', async () => {
  const { user } = await arrangeSentJob();

  assert.deepEqual(await exportAccount(user), await exportAccount(user));
});

test('a price list longer than a page is exported with each product once', async () => {
  const user = await arrangeUser();
  const products = Array(2100).fill(SAMPLE_PRODUCT);
  await writeDocuments(buildLibraryDocuments(user, 'products', products));

  const pages = await exportPages(user, 'products');

  const ids = pages.flat().map(({ id }) => id);
  assert.equal(pages.length, 2);
  assert.equal(ids.length, products.length);
  assert.equal(new Set(ids).size, products.length);
});

test('large documents are split into pages by size', async () => {
  const user = await arrangeUser();
  for (const preset of Array(6).fill({ description: 'x'.repeat(900_000) })) {
    await writeDocuments(buildLibraryDocuments(user, 'presets', [preset]));
  }

  const pageSizes = (await exportPages(user, 'presets')).map((page) => page.length);

  assert.deepEqual(pageSizes, [5, 1]);
});

test('an export needs a signed-in caller', async () => {
  const request = call('exportAccountData', null, { collection: 'users' });
  await assert.rejects(request, { code: 'unauthenticated' });
});

const MALFORMED_INPUTS = {
  'no collection': {},
  'a server-only collection': { collection: 'links' },
  'a cursor in another collection': { collection: 'products', cursor: 'users/a' },
  'a cursor that is not text': { collection: 'products', cursor: 7 },
};

for (const [description, input] of Object.entries(MALFORMED_INPUTS)) {
  test(`an export with ${description} is refused`, async () => {
    await assertRefusal(call('exportAccountData', await arrangeUser(), input), 'invalid-input');
  });
}
