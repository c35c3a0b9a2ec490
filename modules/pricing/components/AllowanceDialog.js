// Sets the allowance of a line, after picking that line if `initialLine` is null.

import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  ChipGroup,
  Dialog,
  Divider,
  EmptyState,
  FormField,
  ListRow,
  SearchField,
  Text,
} from '@components/common';
import { SPACING } from '@constants/theme';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { findById } from '@lib/collections';
import { formatAmount } from '@lib/money';
import { ALLOWANCE_SCHEMA } from '@lib/schemas/pricing';

import { usePricingActions } from '../PricingContext';

function LinePicker({ entries, onPick }) {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = entries.filter(
    ({ section, line }) =>
      !line.allowance && `${section.name} ${line.text}`.toLowerCase().includes(searchText),
  );
  return (
    <>
      <SearchField label="Find a line" value={query} onChange={setQuery} style={styles.search} />
      <Divider />
      <FlatList
        data={matches}
        keyExtractor={({ line }) => line.id}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { group, section, line } }) => (
          <ListRow
            title={line.text}
            subtitle={`${group.name} · ${section.name}`}
            onPress={() => onPick(line)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No line found"
            hint="An allowance belongs to a line of the scope."
          />
        }
      />
    </>
  );
}

function AllowanceFields({ control, text, unit }) {
  const basisOptions = [
    { value: 'flat', label: 'Flat amount' },
    { value: 'unit', label: `Per ${unit || 'unit'}` },
  ];
  return (
    <>
      <Text variant="strong" numberOfLines={3}>
        {text}
      </Text>
      <FormField
        control={control}
        name="basis"
        label="Type"
        as={ChipGroup}
        options={basisOptions}
      />
      <FormField
        control={control}
        name="amount"
        label="Amount"
        kind="decimal"
        prefix="$"
        autoFocus
      />
    </>
  );
}

/** `entries` are the document's lines, from listLines; `scopeLines` are the working copy's. */
export default function AllowanceDialog({ initialLine, entries, scopeLines, onClose }) {
  const { savePrice } = usePricingActions();
  const [line, setLine] = useState(initialLine);
  const allowance = initialLine?.allowance;
  const { control, submit, formState } = useSchemaForm({
    schema: ALLOWANCE_SCHEMA,
    defaultValues: {
      basis: allowance?.basis ?? 'flat',
      amount: allowance ? formatAmount(allowance.amount) : '',
    },
    onSubmit(fields) {
      savePrice(line.id, { kind: 'allowance', ...fields });
      onClose();
    },
  });

  return (
    <Dialog
      title="Allowance"
      subtitle={line ? null : 'Choose the line that it is for'}
      icon="wallet-outline"
      scroll={line !== null}
      isDirty={formState.isDirty}
      onClose={onClose}
      onBack={line && !initialLine ? () => setLine(null) : undefined}
      primaryAction={line && { label: 'Save', variant: 'success', onPress: submit }}
    >
      {line ? (
        <AllowanceFields
          control={control}
          text={line.text}
          unit={findById(scopeLines, line.id)?.unit}
        />
      ) : (
        <LinePicker entries={entries} onPick={setLine} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
