// Edits one item of a trade module: its label, and its options with their units.

import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, Dropdown, FormField, IconButton, Row, Text } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { UNITS } from '@lib/catalog';
import { MODULE_ITEM_SCHEMA } from '@lib/schemas/library';
import { createId } from '@services/sync';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

const createOption = (unit) => ({ id: createId(), label: '', unit });

export function createModuleItem() {
  return { id: createId(), label: '', options: [createOption(UNITS[0])] };
}

function OptionFields({ control, index, onRemove }) {
  return (
    <View style={styles.option}>
      <FormField
        control={control}
        name={`options.${index}.label`}
        label={`Option ${index + 1}`}
        autoCapitalize="none"
      />
      <Row align="flex-start">
        <Text aria-hidden variant="label" style={styles.unitLabel}>
          Unit
        </Text>
        <FormField
          as={Dropdown}
          control={control}
          name={`options.${index}.unit`}
          label={`Unit ${index + 1}`}
          isLabelHidden
          options={UNIT_OPTIONS}
          style={styles.unit}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove option ${index + 1}`}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </Row>
    </View>
  );
}

export default function ModuleItemDialog({ item, onSave, onClose }) {
  const form = useSchemaForm({ schema: MODULE_ITEM_SCHEMA, defaultValues: item, onSubmit: onSave });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });

  function addOption() {
    const option = createOption(form.getValues('options').at(-1).unit);
    append(option, { focusName: `options.${fields.length}.label` });
  }

  return (
    <Dialog
      title={item.label ? 'Edit item' : 'New item'}
      icon="construct-outline"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      primaryAction={{ label: 'Done', onPress: form.submit }}
    >
      <FormField
        control={control}
        name="label"
        label="Item"
        hint="A scope line reads “Item – option”."
      />
      {fields.map((field, index) => (
        <OptionFields
          key={field.id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : null}
        />
      ))}
      <Button label="Add option" icon="add" variant="secondary" onPress={addOption} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  unitLabel: { paddingTop: SPACING.lg },
  unit: { minWidth: 140 },
  remove: { marginLeft: 'auto' },
});
