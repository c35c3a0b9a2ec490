// The development seed gives the sample data that dev/README.md describes.

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { before, describe, test } from 'node:test';

import { seedOnFirstRun } from '../../dev/seed/index.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { getAdminAuth } from '../../functions/shared/admin.js';
import { readCollection } from '../../functions/shared/documents.js';
import { getToday } from '../../lib/dates.js';
import { findSendProblems } from '../../lib/document/sendChecks.js';
import { listFollowUps } from '../../lib/pipeline/followUps.js';
import { summarizeAllowances } from '../../lib/pricing/allowances.js';
import { STAGE_LABELS } from '../../lib/stages.js';
import { arrangeSentVersion, captureDraft } from '../support/arrange.js';
import { readPdfPages } from '../support/pdfText.js';
import { assertRefusal, setUpBackend } from './support/backend.js';

const { services, media } = setUpBackend();

function readMatchingDocuments(path, field, value) {
  return readCollection({ path, where: [[field, '==', value]] });
}

async function readProposal(clientName) {
  const [opportunity] = await readMatchingDocuments('opportunities', 'clientName', clientName);
  const [proposal] = await readMatchingDocuments('proposals', 'opportunityId', opportunity.id);
  return proposal;
}

async function readDraft(clientName) {
  return (await captureDraft(await readProposal(clientName))).document;
}

function listStages(opportunities) {
  return new Set(opportunities.map(({ stage }) => stage));
}

describe('the development seed', () => {
  before(() => seedOnFirstRun(services));

  test('creates the logins that dev/README.md lists', async () => {
    const readme = await readFile(new URL('../../dev/README.md', import.meta.url), 'utf8');
    const { users } = await getAdminAuth().listUsers();

    const expectedEmails = readme.match(/(?<=^\| `)\w+@example\.com/gm);
    assert.deepEqual(new Set(users.map(({ email }) => email)), new Set(expectedEmails));
  });

  test('gives the Pro contractor an opportunity in every stage', async () => {
    const owned = await readMatchingDocuments(
      'opportunities',
      'ownerId',
      TEST_LOGINS.proContractor.userId,
    );

    assert.deepEqual(listStages(owned), new Set(Object.keys(STAGE_LABELS)));
  });

  test('gives the Pro contractor one follow-up of each kind', async () => {
    const proposals = await readMatchingDocuments(
      'proposals',
      'ownerId',
      TEST_LOGINS.proContractor.userId,
    );

    const kinds = listFollowUps(proposals, getToday()).map(({ kind }) => kind);
    assert.deepEqual(kinds, ['overdueBid', 'expiring', 'unanswered']);
  });

  test('prices the kitchen draft completely', async () => {
    const document = await readDraft('Jordan Sample');

    assert.deepEqual(findSendProblems(document), []);
    assert.equal(summarizeAllowances(document).total, '5090.00');
    assert.equal(document.pricing.upgrades.length, 2);
    assert.equal(document.pricing.payments.length, 5);
  });

  test('assigns two plumbers and an estimator to the kitchen, without pricing', async () => {
    const { path } = await readProposal('Jordan Sample');
    const assignments = await readCollection({ path: `${path}/assignments` });

    assert.deepEqual(
      assignments.map(({ purpose, status, perms }) => [purpose, status, perms.includes('pricing')]),
      [
        ['estimate', 'accepted', false],
        ['bid', 'submitted', false],
        ['bid', 'accepted', false],
      ],
    );
  });

  test('leaves the painting draft with the two sections of the pricing checks', async () => {
    const { groups } = await readDraft('Taylor Sample');

    assert.equal(groups.flatMap(({ sections }) => sections).length, 2);
  });

  test('drafts a change order on the won job', async () => {
    const { pages } = await readDraft('Harper Sample');

    assert.equal(pages.find(({ kind }) => kind === 'changes').isChangeOrder, true);
  });

  test('stores the PDF of each sent version', async () => {
    const versions = await readCollection({ collectionGroup: 'versions' });

    assert.equal(versions.length, 8);
    for (const { pdfKey, documentJson } of versions) {
      const [coverText] = await readPdfPages(media.getFile(pdfKey).bytes);
      assert.ok(coverText.includes(JSON.parse(documentJson).client.name), coverText);
    }
  });

  test('leaves the free contractor a draft that only the send limit blocks', async () => {
    assert.deepEqual(findSendProblems(await readDraft('Jamie Sample')), []);
    await assertRefusal(arrangeSentVersion(await readProposal('Jamie Sample')), 'send-limit');
  });

  test('gives the lead provider an open, an accepted and a declined offer', async () => {
    const { userId } = TEST_LOGINS.leadProvider;
    const offers = await readMatchingDocuments('opportunities', 'referrerId', userId);

    assert.deepEqual(listStages(offers), new Set(['offered', 'new', 'declined']));
  });

  test('changes nothing on a second run', async () => {
    const expectedOpportunities = await readCollection({ path: 'opportunities' });

    await seedOnFirstRun(services);

    assert.deepEqual(await readCollection({ path: 'opportunities' }), expectedOpportunities);
  });
});
