// Ends a departing user's part in other people's work, which otherwise stays as it is.

import { getInvitationPath, getInvitationsPath } from '../../lib/documentPaths.js';
import { deleteInBatches } from '../shared/batches.js';
import { readCollection } from '../shared/documents.js';
import { dissolveTeam, leaveTeam } from '../team/members.js';
import { declineOffer } from '../team/offers.js';
import { declineInvitation } from '../team/teamInvitations.js';
import { revokeUserAssignment } from '../team/workTransfer.js';
import { readByField, readInvites } from './queries.js';

const getParentId = ({ path }) => path.split('/')[1];

function hasSubmission({ bid, retainedBids = {} }) {
  return [bid, ...Object.values(retainedBids)].some(Boolean);
}

/** The user's team work passes to the team's owner, as it does on leaving. */
export async function leaveOtherTeams(user, ownCompanyId, context) {
  const where = [['email', '==', user.email]];
  const memberships = await readCollection({ collectionGroup: 'members', where });
  for (const companyId of memberships.map(getParentId)) {
    if (companyId !== ownCompanyId) await leaveTeam({ companyId }, context);
  }
}

/** The invitations are deleted first, so that nobody joins while the members leave. */
export async function closeOwnTeam(company) {
  const invites = await readInvites('team', company.id);
  const invitations = invites
    .filter(({ recipientId }) => recipientId)
    .map(({ recipientId }) => ({ path: getInvitationPath(recipientId, company.id) }));
  await deleteInBatches([...invitations, ...invites]);
  await dissolveTeam(company);
}

/** Ends the offers, invitations and assignments on which others wait. Submitted bids stay. */
export async function closeOpenRequests(context) {
  const { userId } = context.caller;
  for (const { id } of await readByField('opportunities', 'offeredTo', userId)) {
    await declineOffer({ opportunityId: id }, context);
  }
  for (const { id } of await readCollection({ path: getInvitationsPath(userId) })) {
    await declineInvitation({ companyId: id }, context);
  }
  const where = [['assigneeId', '==', userId]];
  for (const assignment of await readCollection({ collectionGroup: 'assignments', where })) {
    if (!hasSubmission(assignment)) await revokeUserAssignment(getParentId(assignment), userId);
  }
  await deleteInBatches(await readByField('invites', 'recipientId', userId));
}
