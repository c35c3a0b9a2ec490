// The assignee's form for a bid or an estimate: amount, inclusions, exclusions and a file.

import { useState } from 'react';

import { Dialog, FieldFrame, FormField, IconButton } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { formatAmount } from '@lib/money';
import { BID_FORM_SCHEMA } from '@lib/schemas/teamForms';
import { FilePickerButtons, FileSummary } from '@modules/files';

const FILE_CATEGORIES = ['image', 'pdf', 'other'];

/** `previousBid` is the bid being revised, or null. */
export default function BidDialog({ assignment, previousBid, onSubmit, onClose }) {
  const previousFile = previousBid?.file ?? null;
  const [file, setFile] = useState(previousFile);
  const { control, submit, errorMessage, formState } = useSchemaForm({
    schema: BID_FORM_SCHEMA,
    defaultValues: {
      amount: previousBid?.amount ? formatAmount(previousBid.amount) : '',
      inclusions: previousBid?.inclusions ?? '',
      exclusions: previousBid?.exclusions ?? '',
    },
    onSubmit: (values) => onSubmit({ ...values, file }),
  });

  return (
    <Dialog
      title={`Your ${assignment.purpose}`}
      subtitle={`Only ${assignment.ownerName} sees it`}
      icon="pricetag-outline"
      onClose={onClose}
      isDirty={formState.isDirty || file?.id !== previousFile?.id}
      errorMessage={errorMessage}
      primaryAction={{ label: 'Submit', onPress: submit }}
    >
      <FormField control={control} name="amount" label="Amount" kind="decimal" prefix="$" />
      <FormField control={control} name="inclusions" label="Inclusions" multiline />
      <FormField control={control} name="exclusions" label="Exclusions" multiline />
      <FieldFrame label="File (optional)">
        {file ? (
          <FileSummary file={file}>
            <IconButton icon="close" label={`Remove ${file.name}`} onPress={() => setFile(null)} />
          </FileSummary>
        ) : (
          <FilePickerButtons accept={FILE_CATEGORIES} onPick={([picked]) => setFile(picked)} />
        )}
      </FieldFrame>
    </Dialog>
  );
}
