// Adds a group to the scope: from a preset, or empty with a typed name.

import { useState } from 'react';

import { Dialog, FormField } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { NAME_FORM_SCHEMA } from '@lib/schemas/scope';

import { useBuilder } from '../BuilderContext';
import PresetList from './PresetList';

export default function AddGroupDialog() {
  const { commands, closeDialog } = useBuilder();
  const [isNaming, setIsNaming] = useState(false);
  const form = useSchemaForm({
    schema: NAME_FORM_SCHEMA,
    defaultValues: { name: '' },
    onSubmit({ name }) {
      commands.addEmptyGroup(name);
      closeDialog();
    },
  });

  function addPreset(preset) {
    if (commands.addPreset(preset)) closeDialog();
  }

  if (isNaming) {
    return (
      <Dialog
        title="Add an empty room"
        isDirty={form.formState.isDirty}
        errorMessage={form.errorMessage}
        onBack={() => setIsNaming(false)}
        onClose={closeDialog}
        primaryAction={{ label: 'Add room', onPress: form.submit }}
      >
        <FormField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Hall bath"
          autoFocus
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Add a room or preset"
      icon="albums-outline"
      scroll={false}
      onClose={closeDialog}
      secondaryAction={{ label: 'Add an empty room', onPress: () => setIsNaming(true) }}
    >
      <PresetList onPress={addPreset} />
    </Dialog>
  );
}
