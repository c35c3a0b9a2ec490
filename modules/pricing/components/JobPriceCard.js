// The price of the whole job: a lump sum, or the two ends of a ballpark.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row } from '@components/common';
import { TYPOGRAPHY } from '@constants/theme';
import { findRangeProblems } from '@lib/document/sendChecks';

import { usePricingActions } from '../PricingContext';
import { findProblemMessage } from '../pricingProblems';
import MoneyField, { isLongAmount } from './MoneyField';
import PriceSuggestion from './PriceSuggestion';
import { useProblemInputRef } from '../problemFocus';

function JobPriceField({ field, pricing, problems, error, ...fieldProps }) {
  const { saveProposalPrices } = usePricingActions();
  const inputRef = useProblemInputRef(field);
  return (
    <MoneyField
      ref={inputRef}
      value={pricing[field]}
      error={findProblemMessage(problems, field) ?? error}
      onChange={(amount) => saveProposalPrices({ [field]: amount })}
      {...fieldProps}
    />
  );
}

function BallparkFields({ pricing, problems }) {
  // The first digits of the high end are below the low end, which is not yet an error.
  const [isTypingHighEnd, setIsTypingHighEnd] = useState(false);
  const [rangeProblem] = isTypingHighEnd ? [] : findRangeProblems(pricing);
  const isStacked = [pricing.ballparkLow, pricing.ballparkHigh].some(isLongAmount);
  const sharedProps = {
    pricing,
    problems,
    style: isStacked ? styles.stackedField : styles.rangeField,
  };
  return (
    <Row wrap gap="md" align="flex-start">
      <JobPriceField label="Low" field="ballparkLow" {...sharedProps} />
      <JobPriceField
        label="High"
        field="ballparkHigh"
        error={rangeProblem?.message}
        onFocus={() => setIsTypingHighEnd(true)}
        onBlur={() => setIsTypingHighEnd(false)}
        {...sharedProps}
      />
    </Row>
  );
}

function LumpSumFields({ pricing, problems, worksheet }) {
  const { saveProposalPrices } = usePricingActions();
  return (
    <>
      <JobPriceField
        label="Lump sum"
        field="lumpSum"
        pricing={pricing}
        problems={problems}
        inputStyle={styles.lumpSum}
      />
      <PriceSuggestion
        amount={pricing.lumpSum}
        suggestedPrice={worksheet.suggestedPrice}
        blankCount={worksheet.blankCount}
        hasOverlap={worksheet.hasOverlap}
        onAccept={(lumpSum) => saveProposalPrices({ lumpSum })}
      />
    </>
  );
}

const FIELDS_BY_METHOD = { lump_sum: LumpSumFields, ballpark: BallparkFields };

/** Renders nothing under the other methods. */
export default function JobPriceCard({ pricing, problems, worksheet }) {
  const Fields = FIELDS_BY_METHOD[pricing.method];
  if (!Fields) return null;
  return (
    <Card>
      <Fields pricing={pricing} problems={problems} worksheet={worksheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rangeField: { flex: 1 },
  stackedField: { width: '100%' },
  lumpSum: {
    minHeight: 56,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
  },
});
