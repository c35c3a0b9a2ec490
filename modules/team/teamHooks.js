// Reads the company's members, and the team invitations that the user has yet to answer.

import { getInvitationsPath, getMembersPath } from '@lib/documentPaths';
import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

export function useMembers() {
  const { company } = useAccount();
  const query = { path: getMembersPath(company.id), orderBy: ['name', 'asc'] };
  const { documents, status } = useCollection(query);
  return { members: documents, status };
}

/** Each invitation has the id of the inviting company. */
export function useInvitations() {
  const { userId } = useAccount();
  return useCollection({ path: getInvitationsPath(userId) }).documents;
}
