// The client card for an opportunity's owner, with editing, offering and deleting.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionMenu, showUndo } from '@components/common';
import { ROUTES } from '@constants/routes';
import { getDetailsPath } from '@lib/documentPaths';
import { useProposals } from '@modules/proposal';
import { useDocument } from '@services/sync';

import { deleteOpportunity } from '../opportunityService';
import { useOfferJob } from '../useOfferJob';
import ClientCard from './ClientCard';
import OfferDialog from './OfferDialog';

export default function OwnedClientCard({ opportunity, onDeleted }) {
  const navigation = useNavigation();
  const { id: opportunityId, clientName, referrerId, stage } = opportunity;
  const { document: details } = useDocument(getDetailsPath(opportunityId));
  const { proposals, status } = useProposals(opportunityId);
  const offerJob = useOfferJob(opportunityId);
  const [isOffering, setIsOffering] = useState(false);

  function deleteOpportunityWithUndo() {
    onDeleted();
    showUndo(`Deleted ${clientName}.`, deleteOpportunity(opportunityId, proposals));
  }

  const actions = [
    {
      label: 'Edit details',
      icon: 'create-outline',
      onPress: () => navigation.navigate(ROUTES.EDIT_OPPORTUNITY, { opportunityId }),
    },
    proposals.length === 0 &&
      !referrerId && {
        label: 'Offer to a contractor',
        icon: 'hand-right-outline',
        onPress: () => setIsOffering(true),
      },
    {
      label: 'Delete opportunity',
      hint: status === 'ready' ? undefined : 'Needs a connection',
      icon: 'trash-outline',
      isDestructive: true,
      // Its proposals are deleted with it, so they must be known.
      disabled: status !== 'ready',
      onPress: deleteOpportunityWithUndo,
    },
  ];
  // The contractor answers the offer as it was made, so it is withdrawn before any change.
  const isOnOffer = stage === 'offered' || Boolean(offerJob);

  return (
    <>
      <ClientCard
        opportunity={opportunity}
        contact={details}
        actions={
          !isOnOffer && (
            <ActionMenu label="Opportunity actions" title={clientName} actions={actions} />
          )
        }
      />
      {isOffering && <OfferDialog opportunity={opportunity} onClose={() => setIsOffering(false)} />}
    </>
  );
}
