// Opens the scope builder on an arranged proposal, and reads what it shows and stores.

import { readCollection } from '../../functions/shared/documents.js';
import { arrangeProposal, arrangeUser } from './arrange.js';
import { pressButton } from './locators.js';
import { signIn } from './signIn.js';

export const getScope = (page) => page.getByRole('region', { name: 'Scope of work' });

/** `options` are those of arrangeProposal, with an optional `user`. Resolves to the proposal. */
export async function openBuilder(page, { user, ...options } = {}) {
  const owner = user ?? (await arrangeUser());
  const proposal = await arrangeProposal(owner, options);
  await signIn(page, owner, `/proposals/${proposal.id}/scope`);
  await getScope(page).waitFor();
  return proposal;
}

/** Resolves to the sorted values of `field` in a subcollection's undeleted server documents. */
export async function readStoredValues(proposalId, collection, field) {
  const documents = await readCollection({ path: `proposals/${proposalId}/${collection}` });
  return documents
    .filter(({ deleted }) => !deleted)
    .map((document) => document[field])
    .sort();
}

export async function addCustomLine(page, text) {
  await pressButton(page, 'Add line');
  await page.getByRole('searchbox').fill(text);
  await pressButton(page, /as a custom line/);
  await pressButton(page, 'Add custom line');
  await pressButton(page, 'Done');
}
