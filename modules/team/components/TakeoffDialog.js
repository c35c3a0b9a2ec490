// The assignee's form for a take-off: a quantity for each line of the assigned sections.

import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Dialog,
  Divider,
  EmptyState,
  FormField,
  renderDialogScrollView,
  Row,
  Text,
} from '@components/common';
import { SPACING } from '@constants/theme';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { TAKEOFF_FORM_SCHEMA } from '@lib/schemas/teamForms';
import { formatQuantity } from '@lib/scope/quantity';
import { listTakeoffRows } from '@lib/team/takeoffs';
import { RefusalError } from '@services/sync';

function QuantityRow({ control, row, index }) {
  const { description, sectionLabel, currentQuantity, unit } = row;
  const currentText = currentQuantity && `now ${formatQuantity(currentQuantity)} ${unit}`;
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <View style={styles.texts}>
        <Text>{description}</Text>
        <Text variant="caption">{[sectionLabel, currentText].filter(Boolean).join(' · ')}</Text>
      </View>
      <FormField
        control={control}
        name={`quantities.${index}`}
        label={`Quantity of ${description}`}
        isLabelHidden
        kind="decimal"
        suffix={unit}
        style={styles.field}
      />
    </Row>
  );
}

/** `previousBid` is the take-off being revised, or null. */
export default function TakeoffDialog({ assignment, workingCopy, previousBid, onSubmit, onClose }) {
  // Fields are addressed by index, so the rows must not change while the form is open.
  const [rows] = useState(() =>
    listTakeoffRows(workingCopy, assignment.sectionIds, previousBid?.quantities),
  );

  function submitQuantities(values) {
    const quantities = rows
      .map(({ lineId, unit }, index) => ({ lineId, unit, quantity: values.quantities[index] }))
      .filter(({ quantity }) => quantity !== null);
    if (quantities.length === 0) throw new RefusalError('Enter at least one quantity.');
    onSubmit({ quantities });
  }

  const { control, submit, errorMessage, formState } = useSchemaForm({
    schema: TAKEOFF_FORM_SCHEMA,
    defaultValues: { quantities: rows.map(({ measuredQuantity }) => measuredQuantity ?? '') },
    onSubmit: submitQuantities,
  });
  // The invalid field may have been scrolled out of view.
  const invalidRow = rows.find((row, index) => formState.errors.quantities?.[index]);

  return (
    <Dialog
      title="Your take-off"
      subtitle="Leave a line blank to keep its quantity"
      icon="calculator-outline"
      scroll={false}
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={invalidRow ? `Check the quantity of ${invalidRow.description}.` : errorMessage}
      primaryAction={{ label: 'Submit', onPress: submit }}
    >
      <FlatList
        data={rows}
        keyExtractor={({ lineId }) => lineId}
        renderScrollComponent={renderDialogScrollView}
        // On Android, clipping a focused field that the keyboard covers takes its focus.
        removeClippedSubviews={false}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            title="No lines to measure"
            hint={`Ask ${assignment.ownerName} to add them to the scope.`}
          />
        }
        renderItem={({ item, index }) => <QuantityRow control={control} row={item} index={index} />}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  field: { width: 128 },
});
