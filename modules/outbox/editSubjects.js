// Names the top-level document that has unsynced edits, and finds the screen that shows it.
//
// A subject is { collection, id, document }, where `document` is null if the device lacks it.

import { ROUTES } from '@constants/routes';
import { LIBRARY_COLLECTIONS } from '@lib/library/collections';
import { getItemTitle } from '@lib/library/items';

/** Returns { icon, title, detail }. `proposals` are the subject's edited proposals. */
export function describeSubject({ collection, document }, proposals) {
  switch (collection) {
    case 'opportunities':
      return {
        icon: 'document-text-outline',
        title: `Changes for ${document?.clientName ?? 'a client'}`,
        detail: proposals.map(({ title }) => title).join(' · ') || 'Details and files',
      };
    case 'proposals':
      return { icon: 'document-text-outline', title: 'Changes to a proposal' };
    case 'companies':
      return { icon: 'business-outline', title: 'Changes to your company profile' };
    case 'users':
      return { icon: 'person-outline', title: 'Your preferences and recent choices' };
    default:
      return {
        icon: 'library-outline',
        title: 'Changes to your library',
        detail: document && getItemTitle(document),
      };
  }
}

/** Returns { name, params }, or null for a subject that has no screen of its own. */
export function getSubjectRoute({ collection, id }) {
  if (LIBRARY_COLLECTIONS.includes(collection)) {
    return { name: ROUTES.LIBRARY_ITEM, params: { tab: collection, itemId: id } };
  }
  const routesByCollection = {
    opportunities: { name: ROUTES.OPPORTUNITY, params: { opportunityId: id } },
    proposals: { name: ROUTES.SCOPE_BUILDER, params: { proposalId: id } },
    companies: { name: ROUTES.COMPANY_PROFILE },
  };
  return routesByCollection[collection] ?? null;
}
