// Records that the client signed a printed copy.

import { DateField, Dialog, FormField } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { getToday } from '@lib/dates';
import { PAPER_ACCEPTANCE_SCHEMA } from '@lib/schemas/closing';

import { enqueueAnswer } from '../versionService';
import UpgradesField from './UpgradesField';

export default function PaperAcceptanceDialog({ context, onClose }) {
  const { document } = context;
  const { control, formState, submit } = useSchemaForm({
    schema: PAPER_ACCEPTANCE_SCHEMA,
    defaultValues: {
      signerName: document.client.name,
      signedOn: getToday(),
      upgradeIds: [],
    },
    onSubmit(values) {
      enqueueAnswer(context, { action: 'recordAcceptance', ...values });
      onClose();
    },
  });
  return (
    <Dialog
      icon="document-text-outline"
      title="Record a paper acceptance"
      subtitle="Marks the job won. It can’t be undone."
      onClose={onClose}
      isDirty={formState.isDirty}
      primaryAction={{ label: 'Record acceptance', variant: 'success', onPress: submit }}
    >
      <FormField control={control} name="signerName" label="Signed by" kind="name" />
      <FormField control={control} name="signedOn" label="Signed on" as={DateField} />
      <FormField control={control} name="upgradeIds" as={UpgradesField} document={document} />
    </Dialog>
  );
}
