// An opportunity as its owner works on it: client, stage, proposals, files and people.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ROUTES } from '@constants/routes';
import { AttachmentsPanel } from '@modules/files';
import { useProposals } from '@modules/proposal';
import { NewProposalDialog } from '@modules/scope';

import { useOfferJob } from '../useOfferJob';
import OwnedClientCard from './OwnedClientCard';
import ProposalsCard from './ProposalsCard';
import QueuedOfferCard from './QueuedOfferCard';
import StageBar from './StageBar';
import TeamSection from './TeamSection';

export default function OwnerContent({ opportunity, onClose }) {
  const navigation = useNavigation();
  const { proposals, status } = useProposals(opportunity.id);
  const offerJob = useOfferJob(opportunity.id);
  const [isCreatingProposal, setIsCreatingProposal] = useState(false);
  const openProposalDialog = () => setIsCreatingProposal(true);

  function openNewProposal(proposalId) {
    setIsCreatingProposal(false);
    navigation.navigate(ROUTES.SCOPE_BUILDER, { proposalId });
  }

  return (
    <>
      <OwnedClientCard opportunity={opportunity} onDeleted={onClose} />
      {offerJob ? (
        <QueuedOfferCard job={offerJob} />
      ) : (
        <>
          <StageBar opportunity={opportunity} />
          <ProposalsCard proposals={proposals} status={status} onCreate={openProposalDialog} />
          <TeamSection proposals={proposals} onCreateProposal={openProposalDialog} />
        </>
      )}
      <AttachmentsPanel opportunityId={opportunity.id} />
      {isCreatingProposal && (
        <NewProposalDialog
          opportunity={opportunity}
          onCreated={openNewProposal}
          onClose={() => setIsCreatingProposal(false)}
        />
      )}
    </>
  );
}
