// The buttons of a sent version. One that does not apply to it is null.

import { useNavigation } from '@react-navigation/native';

import { showError } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useServices } from '@contexts/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';

import { shareVersionPdf } from './pdfService';
import { renewExpiredProposal, startNextDraft } from './versionService';

export function useVersionActions(context) {
  const { target, proposal, version, isLatest, findBlocker } = context;
  const navigation = useNavigation();
  const services = useServices();
  const sharing = useAsyncAction(() => shareVersionPdf(context, services), { onError: showError });

  function openNextDraft() {
    startNextDraft(target);
    renewExpiredProposal(proposal);
    navigation.popTo(ROUTES.SCOPE_BUILDER, { proposalId: proposal.id });
  }

  const openSigning = () =>
    navigation.navigate(ROUTES.SIGNING, { proposalId: proposal.id, version: version.version });
  const openOpportunity = () =>
    navigation.popTo(ROUTES.OPPORTUNITY, { opportunityId: proposal.opportunityId });

  return {
    editAction: isLatest ? { label: 'Edit', onPress: openNextDraft } : null,
    signAction: findBlocker('device')
      ? null
      : { label: 'Sign on this device', icon: 'pencil-outline', onPress: openSigning },
    shareAction: {
      label: version.signedPdfKey ? 'Share signed PDF' : 'Share PDF',
      icon: 'share-outline',
      isBusy: sharing.isBusy,
      onPress: sharing.run,
    },
    doneAction: { label: 'Done', onPress: openOpportunity },
  };
}
