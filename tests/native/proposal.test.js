// What creating and editing a proposal writes, through the real sync engine.

import { act, screen } from '@testing-library/react-native';

import { hashWorkingCopy } from '@lib/document/draftState';
import { duplicateGroup, setLineQuantity } from '@lib/scope/edits';
import {
  createProposal,
  editProposal,
  getDefaultPresets,
  readWorkingCopy,
} from '@modules/proposal';
import { readDocument } from '@services/sync';

import { buildOpportunity } from '../../dev/seed/opportunityBuilder';
import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp } from './renderApp';
import { writeServerDocument } from './support/fakeFirestore';

const PAGE_DEFAULTS = { hiddenPages: ['cover'] };

async function renderProposal(options) {
  const { user } = buildUser();
  const { opportunity, documents: opportunityDocuments } = buildOpportunity(user, {
    stage: 'new',
    projectTypes: ['kitchen', 'bathroom'],
  });
  const { proposal, documents } = buildProposal(user, { opportunity, ...options });
  await renderApp({
    path: `/proposals/${proposal.id}/scope`,
    user: { ...user, company: { taxRatePct: '8.875' } },
    documents: {
      ...opportunityDocuments,
      ...documents,
      [`users/${user.userId}/state/pageDefaults`]: { value: PAGE_DEFAULTS },
    },
  });
  await screen.findByRole('button', { name: 'Add line' });
  return proposal;
}

async function createDefaultProposal() {
  const { opportunity } = await renderProposal();
  const presets = getDefaultPresets(opportunity.projectTypes);
  return readWorkingCopy(await act(async () => createProposal({ opportunity, presets })));
}

const saveEdit = (proposal, edit) => act(async () => editProposal(proposal.id, edit));
const saveLumpSum = (proposal, lumpSum) =>
  saveEdit(proposal, [{ collection: 'prices', id: 'proposal', fields: { lumpSum } }]);

test('a new proposal has a group for each project type', async () => {
  const { groups } = await createDefaultProposal();

  expect(groups.map(({ name }) => name)).toEqual(['Kitchen', 'Bathroom']);
});

test("a new proposal takes the user's page defaults and the company's tax rate", async () => {
  const { proposal, prices } = await createDefaultProposal();

  expect(proposal).toMatchObject(PAGE_DEFAULTS);
  expect(prices).toMatchObject([{ id: 'proposal', companyTaxRatePct: '8.875' }]);
});

test('a proposal moves a new opportunity to in progress', async () => {
  const { proposal } = await createDefaultProposal();

  expect(readDocument(`opportunities/${proposal.opportunityId}`).stage).toBe('in_progress');
});

test('only the first edit within a minute touches the proposal and its opportunity', async () => {
  const proposal = await renderProposal();
  const paths = [`proposals/${proposal.id}`, `opportunities/${proposal.opportunityId}`];
  const readStamps = () => paths.map((path) => readDocument(path).stamps.updatedAt);
  const initialStamps = readStamps();

  await saveLumpSum(proposal, '1.00');
  const touchedStamps = readStamps();
  await saveLumpSum(proposal, '12.00');

  touchedStamps.forEach((stamp) => expect(initialStamps).not.toContain(stamp));
  expect(readStamps()).toEqual(touchedStamps);
});

test('an edit past the line limit is refused whole, with the limit in its message', async () => {
  const lines = Array.from({ length: 501 }, () => ({ freeText: 'Stud' }));
  const proposal = await renderProposal({ sections: [{ name: 'Framing', lines }] });

  await saveEdit(proposal, (workingCopy, context) =>
    duplicateGroup(workingCopy, proposal.groupIds[0], context),
  );

  expect(screen.getByText('A proposal can have at most 1,000 lines.')).toBeOnTheScreen();
  expect(readWorkingCopy(proposal.id).lines).toHaveLength(501);
});

test('the builder of a sent proposal shows draft 2 after an edit', async () => {
  const proposal = await renderProposal({ version: 1, status: 'sent' });
  const contentHash = hashWorkingCopy(readWorkingCopy(proposal.id));
  const version = { version: 1, status: 'sent', contentHash };
  await act(async () => writeServerDocument(`proposals/${proposal.id}/versions/1`, version));
  await screen.findByText(/Any edit here starts draft 2/);

  await saveEdit(proposal, setLineQuantity(proposal.lineIds[0], '5'));

  expect(screen.getByText(/You’re editing draft 2/)).toBeOnTheScreen();
});
