// Keeps the user's page defaults loaded, so that any screen can create a proposal with them.

import { useUserState } from '@modules/account';

import { PAGE_DEFAULTS_KEY } from './proposalService';

export default function ProposalHost() {
  useUserState(PAGE_DEFAULTS_KEY, null);
  return null;
}
