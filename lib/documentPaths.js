// The Firestore paths that the app and the functions share.

export const getUserPath = (userId) => `users/${userId}`;
export const getUserStatePath = (userId, key) => `users/${userId}/state/${key}`;
export const getInvitationsPath = (userId) => `users/${userId}/invitations`;
export const getInvitationPath = (userId, companyId) => `users/${userId}/invitations/${companyId}`;

export const getCompanyPath = (companyId) => `companies/${companyId}`;
export const getMembersPath = (companyId) => `companies/${companyId}/members`;
export const getMemberPath = (companyId, userId) => `companies/${companyId}/members/${userId}`;
export const getUsagePath = (companyId, month) => `companies/${companyId}/usage/${month}`;

export const getOpportunityPath = (opportunityId) => `opportunities/${opportunityId}`;
export const getDetailsPath = (opportunityId) => `opportunities/${opportunityId}/private/details`;
export const getOfferPath = (opportunityId) => `opportunities/${opportunityId}/private/offer`;
export const getAttachmentsPath = (opportunityId) => `opportunities/${opportunityId}/attachments`;

export const getProposalPath = (proposalId) => `proposals/${proposalId}`;
export const getMessagesPath = (proposalId) => `proposals/${proposalId}/messages`;
export const getAssignmentsPath = (proposalId) => `proposals/${proposalId}/assignments`;
export const getAssignmentPath = (proposalId, assignmentId) =>
  `proposals/${proposalId}/assignments/${assignmentId}`;
export const getVersionPath = (proposalId, versionNumber) =>
  `proposals/${proposalId}/versions/${versionNumber}`;
