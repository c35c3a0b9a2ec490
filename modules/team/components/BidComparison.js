// The bids for the same work, lowest first, side by side where the width allows.

import { StyleSheet, View } from 'react-native';

import { Row, showUndo } from '@components/common';
import { SPACING } from '@constants/theme';
import { awardBid, removeAward } from '@lib/team/bids';
import { editProposal } from '@modules/proposal';

import BidCard from './BidCard';
import SectionHeading from './SectionHeading';

const PLURAL_LABELS = { bid: 'Bids', estimate: 'Estimates' };

export default function BidComparison({ proposalId, comparison }) {
  const { title, purpose, submittedCount, entries } = comparison;

  function applyChanges(changes, message) {
    showUndo(message, editProposal(proposalId, changes));
  }

  return (
    <View style={styles.container}>
      <SectionHeading
        title={title}
        caption={`${PLURAL_LABELS[purpose]}: ${submittedCount} of ${entries.length} submitted`}
      />
      <Row wrap gap="md" align="stretch">
        {entries.map((entry) => (
          <BidCard
            key={entry.assignment.id}
            entry={entry}
            onAward={() =>
              applyChanges((workingCopy) => awardBid(workingCopy, entry), 'Added to your costs.')
            }
            onRemoveAward={() => applyChanges(removeAward(entry), 'Removed from your costs.')}
            style={styles.card}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
