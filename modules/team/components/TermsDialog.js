// Changes the permissions, due date and sections of an assignment.

import { Dialog } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { TERMS_FORM_SCHEMA } from '@lib/schemas/teamForms';
import { filterExistingSectionIds } from '@lib/team/assignedScope';
import { useWorkingCopy } from '@modules/proposal';

import { setAssignmentTerms } from '../assignmentService';
import TermsFields from './TermsFields';

export default function TermsDialog({ proposalId, assignment, onClose }) {
  const { workingCopy } = useWorkingCopy(proposalId);

  async function saveTerms({ perms, dueAt, sectionIds: chosenIds }) {
    // A deleted section has no chip with which to deselect it.
    const sectionIds = workingCopy ? filterExistingSectionIds(workingCopy, chosenIds) : chosenIds;
    await setAssignmentTerms(proposalId, assignment.id, { perms, dueAt, sectionIds });
    onClose();
  }

  const { purpose, perms, dueAt, sectionIds } = assignment;
  const { control, submit, isBusy, errorMessage, formState } = useSchemaForm({
    schema: TERMS_FORM_SCHEMA,
    defaultValues: { purpose, perms, dueAt, sectionIds },
    onSubmit: saveTerms,
  });

  return (
    <Dialog
      title="Change permissions"
      subtitle={assignment.assigneeName}
      icon="key-outline"
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={errorMessage}
      primaryAction={{ label: 'Save', variant: 'success', isBusy, onPress: submit }}
    >
      <TermsFields control={control} workingCopy={workingCopy} />
    </Dialog>
  );
}
