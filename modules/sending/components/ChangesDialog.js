// The lines added, removed and altered between two versions, and the difference in price.

import { FlatList, StyleSheet, View } from 'react-native';

import { Dialog, Divider, Row, StatusChip, Text } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { CHANGE_KIND_LABELS } from '@lib/document/changes';
import { formatMoney, formatSignedMoney } from '@lib/money';

import AmountRow from './AmountRow';

const TONES_BY_KIND = { added: 'green', removed: 'red', altered: 'blue' };

function renderEntry({ item: { kind, location, before, after } }) {
  return (
    <View style={styles.block}>
      <Row>
        <StatusChip label={CHANGE_KIND_LABELS[kind]} tone={TONES_BY_KIND[kind]} />
        <Text variant="caption" numberOfLines={1} style={styles.location}>
          {location}
        </Text>
      </Row>
      <Text>{after ?? before}</Text>
      {kind === 'altered' && <Text variant="caption">Was: {before}</Text>}
    </View>
  );
}

function PriceChange({ price, baseVersionNumber }) {
  return (
    <View style={[styles.block, styles.price]}>
      <AmountRow
        label={`Total of version ${baseVersionNumber}`}
        value={formatMoney(price.before)}
      />
      <AmountRow label="Difference" value={formatSignedMoney(price.difference)} />
      <AmountRow label="New total" value={formatMoney(price.after)} isTotal />
      <Text variant="caption">With tax and any upgrades already accepted.</Text>
    </View>
  );
}

export default function ChangesDialog({ title, changes, baseVersionNumber, onClose }) {
  const { entries, price } = changes;
  return (
    <Dialog
      icon="git-compare-outline"
      title={title}
      subtitle={`Compared with version ${baseVersionNumber}`}
      scroll={false}
      isTall={false}
      onClose={onClose}
    >
      <FlatList
        tabIndex={0}
        data={entries}
        renderItem={renderEntry}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          price && <PriceChange price={price} baseVersionNumber={baseVersionNumber} />
        }
        ListEmptyComponent={
          <Text color="secondary" style={styles.block}>
            The scope is the same.
          </Text>
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, padding: SPACING.lg },
  price: { backgroundColor: COLORS.surfaceMuted },
  location: { flex: 1 },
});
