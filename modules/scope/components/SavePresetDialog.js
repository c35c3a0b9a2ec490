// Saves a group's lines to the Library as a preset.

import { Dialog, FormField, showNotice, Text } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { findById } from '@lib/collections';
import { SAVE_PRESET_SCHEMA } from '@lib/schemas/scope';
import { buildPresetFromGroup } from '@lib/scope/presets';
import { savePreset } from '@modules/library';

import { useBuilder } from '../BuilderContext';

export default function SavePresetDialog({ workingCopy, groupId }) {
  const { closeDialog } = useBuilder();
  const form = useSchemaForm({
    schema: SAVE_PRESET_SCHEMA,
    defaultValues: { name: `My ${findById(workingCopy.groups, groupId).name}`, description: '' },
    onSubmit(values) {
      savePreset(buildPresetFromGroup(workingCopy, groupId, values));
      closeDialog();
      showNotice(`${values.name} saved to your Library.`);
    },
  });

  return (
    <Dialog
      title="Save as preset"
      icon="bookmark-outline"
      isDirty={form.formState.isDirty}
      errorMessage={form.errorMessage}
      onClose={closeDialog}
      primaryAction={{ label: 'Save preset', variant: 'success', onPress: form.submit }}
    >
      <Text color="secondary">
        A preset keeps the lines, products and counts. This job’s sizes and prices are left out.
      </Text>
      <FormField control={form.control} name="name" label="Name" selectTextOnFocus />
      <FormField control={form.control} name="description" label="Description (optional)" />
    </Dialog>
  );
}
