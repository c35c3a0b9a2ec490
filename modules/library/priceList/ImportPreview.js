// What an import would do: its new, changed and problem rows, each under a tab with their count.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, Text, TopTabs } from '@components/common';
import { SPACING } from '@constants/theme';
import { formatCount } from '@lib/counts';
import { formatMoney } from '@lib/money';
import { FIELD_LABELS } from '@lib/priceList/columns';

import ProductRow from '../products/ProductRow';

const PAGE_SIZE = 20;

function describeUpdate({ product, fields }) {
  const formatValue = (field, value) =>
    field === 'unitPrice' && value ? formatMoney(value) : value || 'none';
  return Object.entries(fields)
    .map(
      ([field, value]) =>
        `${FIELD_LABELS[field]}: ${formatValue(field, product[field])} → ${formatValue(field, value)}`,
    )
    .join('\n');
}

const CATEGORIES = [
  {
    value: 'creations',
    label: 'new',
    emptyText: 'This file has no new products.',
    renderRow: (product, index) => <ProductRow key={index} item={product} />,
  },
  {
    value: 'updates',
    label: 'changed',
    emptyText: 'None of your products change.',
    renderRow: (update) => (
      <ListRow
        key={update.product.id}
        title={update.product.name}
        subtitle={describeUpdate(update)}
        numberOfLines={4}
      />
    ),
  },
  {
    value: 'problems',
    label: 'left out',
    emptyText: 'Every row can be read.',
    renderRow: ({ rowNumber, message }) => (
      <ListRow
        key={rowNumber}
        title={`Row ${rowNumber} is left out`}
        subtitle={message}
        numberOfLines={4}
      />
    ),
  },
];

/** `preview` is { creations, updates, problems, unchangedCount }. */
export default function ImportPreview({ preview }) {
  const [view, setView] = useState({ value: null, rowCount: PAGE_SIZE });
  const category =
    CATEGORIES.find(({ value }) => value === view.value) ??
    CATEGORIES.find(({ value }) => preview[value].length > 0) ??
    CATEGORIES[0];
  const rows = preview[category.value];
  const tabs = CATEGORIES.map(({ value, label }) => ({
    value,
    label: `${preview[value].length.toLocaleString('en-US')} ${label}`,
  }));

  return (
    <>
      <Card isList>
        <TopTabs
          label="Preview"
          tabs={tabs}
          value={category.value}
          onChange={(value) => setView({ value, rowCount: PAGE_SIZE })}
        />
        {rows.slice(0, view.rowCount).map(category.renderRow)}
        {rows.length === 0 && (
          <Text color="secondary" style={styles.emptyText}>
            {category.emptyText}
          </Text>
        )}
        {rows.length > view.rowCount && (
          <Button
            label="Show more"
            variant="link"
            onPress={() => setView({ ...view, rowCount: view.rowCount + PAGE_SIZE })}
          />
        )}
      </Card>
      {preview.unchangedCount > 0 && (
        <Text variant="caption" align="center">
          {formatCount(preview.unchangedCount, 'product is', 'products are')} already up to date.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: SPACING.lg },
});
