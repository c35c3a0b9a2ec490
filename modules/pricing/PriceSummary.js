// The selling prices of a proposal, read-only, for an assignee with the pricing permission.

import { View } from 'react-native';

import { Card, Text } from '@components/common';
import { DEFAULT_BRAND_COLOR, deriveBrandPalette } from '@lib/document/brandColor';
import { buildContent } from '@lib/document/buildContent';
import { PRICING_METHOD_LABELS } from '@lib/pricing/methods';
import { formatPrice } from '@lib/pricing/totals';

import LayoutRow from './components/LayoutRow';
import { buildAmountRows } from './layoutRows';

const PALETTE = deriveBrandPalette(DEFAULT_BRAND_COLOR);

// Without the scope permission only the prices are readable, so their owners are numbered.
function inferScope({ proposal, prices }) {
  const listOwners = (kind, label) =>
    prices
      .filter((price) => price.kind === kind)
      .map(({ id }, index) => ({ id, groupId: proposal.id, name: `${label} ${index + 1}` }));
  return {
    groups: [{ id: proposal.id, name: proposal.title }, ...listOwners('group', 'Product')],
    sections: listOwners('section', 'Section'),
  };
}

function buildItemRows({ groups, pricing: { method } }) {
  const buildRow = ({ id, price }, label) => ({
    type: 'amount',
    key: id,
    label,
    value: formatPrice(price),
  });
  if (method === 'per_product') return groups.map((group) => buildRow(group, group.name));
  if (method !== 'per_section') return [];
  return groups.flatMap((group) =>
    group.sections.map((section) =>
      buildRow(section, groups.length > 1 ? `${group.name} · ${section.name}` : section.name),
    ),
  );
}

export default function PriceSummary({ workingCopy }) {
  const hasScope = workingCopy.groups.length > 0;
  const content = buildContent(
    hasScope ? workingCopy : { ...workingCopy, ...inferScope(workingCopy) },
  );
  return (
    <Card title="Pricing" icon="pricetag-outline">
      <View>
        <Text variant="label">{PRICING_METHOD_LABELS[content.pricing.method]}</Text>
        {[...buildItemRows(content), ...buildAmountRows(content)].map((row) => (
          <LayoutRow key={row.key} row={row} palette={PALETTE} />
        ))}
      </View>
    </Card>
  );
}
