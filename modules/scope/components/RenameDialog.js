// Renames the proposal, a group or a section.

import { Dialog, FormField } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { NAME_FORM_SCHEMA } from '@lib/schemas/scope';

import { useBuilder } from '../BuilderContext';

const SETTINGS_BY_COLLECTION = {
  proposal: { title: 'Rename proposal', field: 'title' },
  groups: { title: 'Rename room', field: 'name' },
  sections: { title: 'Rename section', field: 'name' },
};

export default function RenameDialog({ collection, target }) {
  const { commands, closeDialog } = useBuilder();
  const { title, field } = SETTINGS_BY_COLLECTION[collection];
  const form = useSchemaForm({
    schema: NAME_FORM_SCHEMA,
    defaultValues: { name: target[field] },
    onSubmit({ name }) {
      commands.updateDocument(collection, target.id, { [field]: name });
      closeDialog();
    },
  });

  return (
    <Dialog
      title={title}
      icon="create-outline"
      isDirty={form.formState.isDirty}
      errorMessage={form.errorMessage}
      onClose={closeDialog}
      primaryAction={{ label: 'Save', variant: 'success', onPress: form.submit }}
    >
      <FormField control={form.control} name="name" label="Name" autoFocus selectTextOnFocus />
    </Dialog>
  );
}
