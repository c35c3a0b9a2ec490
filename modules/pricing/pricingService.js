// The edits that the Pricing & layout screen makes to a working copy.

import { showUndo } from '@components/common';
import { listUpgrades } from '@lib/document/buildContent';
import { balancePayments } from '@lib/pricing/payments';
import { buildDeletion } from '@lib/scope/changes';
import { computeSort } from '@lib/scope/ordering';
import { getUserState, setUserState } from '@modules/account';
import { editProposal, PAGE_DEFAULTS_KEY } from '@modules/proposal';

function buildUpgradeCreation({ prices }, { createId }) {
  const sort = computeSort(listUpgrades(prices));
  const fields = { kind: 'upgrade', title: '', description: '', amount: null, sort };
  return [{ collection: 'prices', id: createId(), fields }];
}

export function createPricingActions(proposalId) {
  const saveFields = (collection, id, fields) =>
    editProposal(proposalId, [{ collection, id, fields }]);
  const saveProposal = (fields) => saveFields('proposal', proposalId, fields);

  function saveWithUndo(change, message) {
    const undoEdit = editProposal(proposalId, [change]);
    if (undoEdit) showUndo(message, undoEdit);
  }

  return {
    saveProposal,
    saveProposalPrices: (fields) => saveFields('prices', 'proposal', fields),
    savePrice: (id, fields) => saveFields('prices', id, fields),
    saveLineCost: (lineId, amount) => saveFields('costs', lineId, { kind: 'line', amount }),
    saveMarkup: (markupPct) => saveFields('costs', 'proposal', { markupPct }),
    savePayments: (payments) =>
      saveFields('prices', 'proposal', { payments: balancePayments(payments) }),
    addUpgrade: () => editProposal(proposalId, buildUpgradeCreation),
    deletePrice: (id, message) => saveWithUndo(buildDeletion('prices', id), message),

    replacePayments(payments, message) {
      const fields = { payments: balancePayments(payments) };
      saveWithUndo({ collection: 'prices', id: 'proposal', fields }, message);
    },

    /** Saves any of { pricingMethod, pageOrder, hiddenPages }, also for the user's next proposal. */
    saveLayout(fields) {
      saveProposal(fields);
      setUserState(PAGE_DEFAULTS_KEY, { ...getUserState(PAGE_DEFAULTS_KEY, null), ...fields });
    },
  };
}
