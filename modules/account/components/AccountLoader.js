// Reads the signed-in user's profile and company, and publishes them in the session store.

import { useLayoutEffect } from 'react';

import { getCompanyPath, getMemberPath, getUserPath } from '@lib/documentPaths';
import { mergeStatuses, useDocument } from '@services/sync';

import { signOutUser } from '../sessionService';
import { getAccount, useSessionStore } from '../sessionStore';
import { useVerificationPolling } from '../useVerificationPolling';

export default function AccountLoader({ userId }) {
  const isVerified = useSessionStore((state) => state.isVerified);
  const { document: user, status: userStatus } = useDocument(getUserPath(userId));
  const companyPath = user ? getCompanyPath(user.companyId) : null;
  const memberPath = user ? getMemberPath(user.companyId, userId) : null;
  const { document: company, status: companyStatus } = useDocument(companyPath);
  const { document: member, status: memberStatus } = useDocument(memberPath);
  const isProfileMissing = userStatus === 'ready' && !user;
  const isLoading = mergeStatuses([userStatus, companyStatus, memberStatus]) === 'loading';
  useVerificationPolling();

  useLayoutEffect(() => {
    if (!isProfileMissing) return;
    // A profile that disappears belongs to an account that was deleted, perhaps on another device.
    if (getAccount()) signOutUser({ purgeOutbox: true });
    else useSessionStore.setState({ status: 'needsProfile' });
  }, [isProfileMissing]);

  // While the user moves to another company, the previous account stays published.
  useLayoutEffect(() => {
    if (isLoading || isProfileMissing) return;
    if (company) {
      const isCompanyOwner = company.ownerId === userId;
      const isAdmin = isCompanyOwner || Boolean(member?.admin);
      const account = { userId, user, company, isCompanyOwner, isAdmin, isVerified };
      useSessionStore.setState({ status: 'ready', account });
    } else if (!getAccount()) {
      useSessionStore.setState({ status: 'unavailable' });
    }
  }, [company, isLoading, isProfileMissing, isVerified, member, user, userId]);

  return null;
}
