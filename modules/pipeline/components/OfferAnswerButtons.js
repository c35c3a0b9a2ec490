// Accept and Decline for an offer made to the user. Both need a connection.

import { AcceptDeclineButtons, showNotice } from '@components/common';
import { getOpportunityPath } from '@lib/documentPaths';
import { answerOffer } from '@modules/team';
import { purgeDocuments } from '@services/sync';

export default function OfferAnswerButtons({ opportunity, onDeclined }) {
  const { id, clientName, referrerName } = opportunity;

  async function acceptOffer() {
    await answerOffer(id, 'accept');
    showNotice(`${clientName} is now in your pipeline.`);
  }

  async function declineOffer() {
    await answerOffer(id, 'decline');
    onDeclined?.();
    showNotice(`Declined. ${referrerName} will see your answer.`);
    await purgeDocuments(getOpportunityPath(id));
  }

  return <AcceptDeclineButtons onAccept={acceptOffer} onDecline={declineOffer} />;
}
