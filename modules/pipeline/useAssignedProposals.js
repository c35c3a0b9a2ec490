// Subscribes to the proposals of one opportunity to which the user is assigned.

import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '@constants/routes';
import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

import { createAssignedProposalsQuery } from './pipelineQueries';

export function useAssignedProposals(opportunityId) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { documents, status } = useCollection(createAssignedProposalsQuery(userId, opportunityId));
  const openProposal = ({ id }) =>
    navigation.navigate(ROUTES.ASSIGNED_PROPOSAL, { proposalId: id });
  return { proposals: documents, status, openProposal };
}
