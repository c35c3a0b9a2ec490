// The lines that carry an allowance.

import { useState } from 'react';

import { IconButton, ListRow, Text } from '@components/common';
import { listLines } from '@lib/document/traversal';
import { formatMoney } from '@lib/money';
import { formatAllowance, summarizeAllowances } from '@lib/pricing/allowances';

import { usePricingActions } from '../PricingContext';
import { findProblemMessage } from '../pricingProblems';
import AllowanceDialog from './AllowanceDialog';
import OptionCard from './OptionCard';

function AllowanceRow({ row: { group, line, total }, onPress }) {
  const { deletePrice } = usePricingActions();
  const name = line.label || line.text;
  const isPerUnit = line.allowance.basis === 'unit';
  return (
    <ListRow
      title={name}
      subtitle={isPerUnit ? `${group.name} · ${formatAllowance(line.allowance)}` : group.name}
      trailing={<Text isTabular>{total === null ? 'No quantity' : formatMoney(total)}</Text>}
      onPress={onPress}
      actions={
        <IconButton
          icon="trash-outline"
          label={`Remove the allowance for ${name}`}
          onPress={() => deletePrice(line.id, 'Allowance removed.')}
        />
      }
    />
  );
}

export default function AllowancesCard({ content, scopeLines, problems }) {
  // { line } while the dialog is open; `line` is null for a new allowance.
  const [dialog, setDialog] = useState(null);
  return (
    <>
      <OptionCard
        title="Allowances"
        icon="wallet-outline"
        hint="Budgets inside the price, for items the client has yet to pick."
        error={findProblemMessage(problems, 'allowances')}
        addLabel="Add an allowance"
        onAdd={() => setDialog({ line: null })}
      >
        {summarizeAllowances(content).rows.map((row) => (
          <AllowanceRow key={row.line.id} row={row} onPress={() => setDialog({ line: row.line })} />
        ))}
      </OptionCard>
      {dialog && (
        <AllowanceDialog
          initialLine={dialog.line}
          entries={listLines(content)}
          scopeLines={scopeLines}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
