// Sample offers that are open, accepted and declined.

import { randomUUID } from 'node:crypto';

import { acceptOffer, declineOffer, makeOffer } from '../../functions/team/offers.js';
import { arrangeOpportunity } from './arrangers.js';
import { runDaysAgo } from './clock.js';
import { CLIENTS } from './sampleClients.js';

/** Returns rows of [days ago, referrer, recipient, client, handler that answers the offer]. */
function listOffers({ leadProvider, proContractor, freeContractor }) {
  return [
    [13, proContractor, freeContractor, CLIENTS.reese, declineOffer],
    [9, leadProvider, proContractor, CLIENTS.skyler, declineOffer],
    [4, leadProvider, proContractor, CLIENTS.casey, acceptOffer],
    [1, proContractor, freeContractor, CLIENTS.logan],
    [0.1, leadProvider, proContractor, CLIENTS.robin],
  ];
}

async function offerClient({ referrer, recipient, client }, services) {
  const { id: opportunityId } = await arrangeOpportunity(referrer, client);
  const input = { opportunityId, email: recipient.email, requestId: randomUUID() };
  await makeOffer(input, { caller: referrer, services });
  return input;
}

export async function seedOffers(users, services) {
  for (const [dayCount, referrer, recipient, client, answerOffer] of listOffers(users)) {
    const offer = await runDaysAgo(dayCount, () =>
      offerClient({ referrer, recipient, client }, services),
    );
    if (answerOffer) {
      await runDaysAgo(dayCount - 1, () => answerOffer(offer, { caller: recipient, services }));
    }
  }
}
