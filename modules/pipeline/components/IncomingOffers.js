// A card for each offer that awaits the user's answer.

import { StyleSheet, View } from 'react-native';

import { Card, ListRow } from '@components/common';
import { SPACING } from '@constants/theme';
import { formatJobSummary } from '@lib/projectTypes';
import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

import { createIncomingOffersQuery } from '../pipelineQueries';
import OfferAnswerButtons from './OfferAnswerButtons';

export default function IncomingOffers({ onOpen }) {
  const { userId } = useAccount();
  const offers = useCollection(createIncomingOffersQuery(userId)).documents;

  return offers.map((offer) => (
    <Card
      key={offer.id}
      title={`Offer from ${offer.referrerName}`}
      icon="hand-right-outline"
      isList
    >
      <View>
        <ListRow
          title={offer.clientName}
          subtitle={formatJobSummary(offer)}
          onPress={() => onOpen(offer)}
        />
        <View style={styles.buttons}>
          <OfferAnswerButtons opportunity={offer} />
        </View>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
});
