// Copies the proposal to an opportunity that the user picks, and opens the copy.

import { useNavigation } from '@react-navigation/native';

import { Dialog, showNotice } from '@components/common';
import { ROUTES } from '@constants/routes';
import { copyProposal } from '@modules/proposal';

import { useBuilder } from '../BuilderContext';

export default function CopyProposalDialog({ workingCopy, OpportunityPicker }) {
  const navigation = useNavigation();
  const { closeDialog } = useBuilder();

  function copyToOpportunity(opportunity) {
    const proposalId = copyProposal({ proposalId: workingCopy.proposal.id, opportunity });
    if (!proposalId) return;
    closeDialog();
    navigation.push(ROUTES.SCOPE_BUILDER, { proposalId });
    showNotice(`Copied to ${opportunity.clientName}. This is the copy.`);
  }

  return (
    <Dialog
      title="Copy to another opportunity"
      subtitle="Copies the scope, prices and layout"
      icon="copy-outline"
      scroll={false}
      onClose={closeDialog}
    >
      <OpportunityPicker onPick={copyToOpportunity} />
    </Dialog>
  );
}
