// The tax rate and the cost worksheet, each collapsed until it is needed.

import { dequal } from 'dequal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { MAX_MARKUP_PCT, MAX_TAX_RATE_PCT } from '@lib/limits';
import { formatMoney, formatPercent } from '@lib/money';
import { useAccount } from '@modules/account';

import { usePricingActions } from '../PricingContext';
import PercentField from './PercentField';

function CollapsibleRow({ value, isOpen, onOpenChange, children, ...rowProps }) {
  return (
    <>
      <ListRow
        isExpanded={isOpen}
        trailing={Boolean(value) && <Text isTabular>{value}</Text>}
        onPress={() => onOpenChange(!isOpen)}
        {...rowProps}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </>
  );
}

function TaxRow({ totals, ownTaxRatePct }) {
  const { saveProposalPrices } = usePricingActions();
  const companyTaxRatePct = useAccount().company.taxRatePct ?? '0';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <CollapsibleRow
      icon="receipt-outline"
      title="Tax"
      subtitle={`${formatPercent(totals.taxRatePct)} of ${formatMoney(totals.totalBeforeTax)}`}
      value={formatMoney(totals.tax)}
      isOpen={isOpen}
      onOpenChange={setIsOpen}
    >
      <PercentField
        label="Tax rate for this proposal"
        hint={`Leave it blank to use your company’s ${formatPercent(companyTaxRatePct)}.`}
        placeholder={companyTaxRatePct}
        maxPercent={MAX_TAX_RATE_PCT}
        value={ownTaxRatePct}
        onChange={(taxRatePct) => saveProposalPrices({ taxRatePct })}
      />
    </CollapsibleRow>
  );
}

function PriceSettingsCard({
  totals,
  ownTaxRatePct,
  worksheet,
  isWorksheetOpen,
  onWorksheetOpenChange,
}) {
  const { saveMarkup } = usePricingActions();
  const { cost, suggestedPrice, markupPct } = worksheet;
  return (
    <Card isList>
      {totals && <TaxRow totals={totals} ownTaxRatePct={ownTaxRatePct} />}
      <CollapsibleRow
        icon="calculator-outline"
        title="Cost worksheet"
        subtitle="Only you see it"
        value={cost && formatMoney(cost)}
        isOpen={isWorksheetOpen}
        onOpenChange={onWorksheetOpenChange}
      >
        <PercentField
          label="Markup"
          hint={
            suggestedPrice
              ? `Costs with markup come to ${formatMoney(suggestedPrice)}.`
              : 'Enter costs below to get a suggested price.'
          }
          placeholder="0"
          maxPercent={MAX_MARKUP_PCT}
          value={markupPct}
          onChange={saveMarkup}
        />
      </CollapsibleRow>
    </Card>
  );
}

export default memo(PriceSettingsCard, dequal);

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
