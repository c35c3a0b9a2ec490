// A row of the price list: a heading, a selling price, a line's cost or an awarded bid.

import { dequal } from 'dequal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { useHasLargeText } from '@hooks/useHasLargeText';
import { formatMoney } from '@lib/money';

import { usePricingActions } from '../PricingContext';
import CardSegment from './CardSegment';
import MoneyField, { isLongAmount } from './MoneyField';
import PriceSuggestion from './PriceSuggestion';
import { useProblemInputRef } from '../problemFocus';

// With large text, the field takes a line of its own, so that its whole amount shows.
function RowField({ isNarrow, ...fieldProps }) {
  const inlineStyle = isNarrow ? styles.narrowField : styles.field;
  const style = useHasLargeText() ? styles.fullWidthField : inlineStyle;
  return <MoneyField isLabelHidden style={style} inputStyle={styles.input} {...fieldProps} />;
}

function GroupHeading({ row }) {
  return (
    <View style={[styles.row, styles.shaded]}>
      <Text role="heading" aria-level={2} variant="strong" numberOfLines={2}>
        {row.name}
      </Text>
    </View>
  );
}

function SectionHeading({ row }) {
  return (
    <Row style={[styles.row, styles.sectionHeading]}>
      <Text variant="label" numberOfLines={2} style={styles.label}>
        {row.name}
      </Text>
      {row.cost !== null && (
        <Text variant="label" isTabular>
          Cost {formatMoney(row.cost)}
        </Text>
      )}
    </Row>
  );
}

function SellingPrice({ row }) {
  const { savePrice } = usePricingActions();
  const { id, kind, name, canFollow } = row;
  const inputRef = useProblemInputRef(row.field);
  return (
    <View style={styles.row}>
      <Row wrap gap="md">
        <View style={styles.label}>
          <Text variant={kind === 'group' ? 'header' : 'strong'} numberOfLines={3}>
            {name}
          </Text>
          {canFollow && !row.isTyped && <Text variant="caption">Follows the worksheet</Text>}
        </View>
        <RowField
          ref={inputRef}
          label={`Price of ${name}`}
          placeholder="Price"
          value={row.amount}
          error={row.hasProblem ? 'Enter a price.' : undefined}
          onChange={(amount) => savePrice(id, { kind, amount, isTyped: true })}
        />
      </Row>
      <PriceSuggestion
        amount={row.amount}
        suggestedPrice={row.suggestedPrice}
        blankCount={row.blankCount}
        hasOverlap={row.hasOverlap}
        onAccept={(amount) => savePrice(id, { kind, amount, isTyped: !canFollow })}
      />
    </View>
  );
}

function LineCost({ row }) {
  const { saveLineCost } = usePricingActions();
  return (
    <Row wrap gap="md" style={[styles.row, styles.costRow]}>
      <Text variant="caption" numberOfLines={6} style={styles.label}>
        {row.text}
      </Text>
      <RowField
        label={`Cost of ${row.text}`}
        placeholder="Cost"
        isNarrow={!isLongAmount(row.cost)}
        value={row.cost}
        onChange={(amount) => saveLineCost(row.id, amount)}
      />
    </Row>
  );
}

function AwardedBid({ row }) {
  const share = row.cost === row.amount ? '' : `, a share of ${formatMoney(row.amount)}`;
  const overlapNote = row.hasOverlap ? ', on top of this section’s other costs' : '';
  return (
    <Row style={[styles.row, styles.costRow]}>
      <Icon name="ribbon-outline" size={18} color="success" />
      <Text
        variant="caption"
        style={styles.label}
      >{`Awarded bid: ${row.label}${share}${overlapNote}`}</Text>
      <Text isTabular>{formatMoney(row.cost)}</Text>
    </Row>
  );
}

const ROW_COMPONENTS = {
  groupHeading: GroupHeading,
  sectionHeading: SectionHeading,
  price: SellingPrice,
  lineCost: LineCost,
  bid: AwardedBid,
};

function PriceListRow({ row }) {
  const Content = ROW_COMPONENTS[row.type];
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast} style={styles.divided}>
      <Content row={row} />
    </CardSegment>
  );
}

export default memo(PriceListRow, dequal);

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  shaded: { paddingVertical: SPACING.md, backgroundColor: COLORS.surfaceMuted },
  sectionHeading: { backgroundColor: COLORS.surfaceMuted },
  costRow: { backgroundColor: COLORS.background },
  label: { flex: 1 },
  field: { width: '46%', minWidth: 168, maxWidth: 200 },
  narrowField: { width: 140 },
  fullWidthField: { width: '100%' },
  input: { textAlign: 'right' },
});
