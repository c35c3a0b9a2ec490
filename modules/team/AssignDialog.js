// The Assign sheet: who, for what purpose, with which permissions, and by when.

import { ChipGroup, Dialog, FormField } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { toOptions } from '@lib/options';
import { ASSIGN_FORM_SCHEMA } from '@lib/schemas/teamForms';
import { PURPOSE_LABELS } from '@lib/team/assignments';
import { useUserState } from '@modules/account';
import { useWorkingCopy } from '@modules/proposal';

import { assignProposal } from './assignmentService';
import AssigneeField from './components/AssigneeField';
import ReplacementBanner from './components/ReplacementBanner';
import TermsFields from './components/TermsFields';

const MAX_RECENT_EMAIL_COUNT = 50;
const PURPOSE_OPTIONS = toOptions(PURPOSE_LABELS);
const DEFAULT_VALUES = {
  emails: '',
  purpose: 'bid',
  perms: ['scope', 'photos', 'files'],
  dueAt: null,
  sectionIds: [],
};

export default function AssignDialog({ proposalId, onClose }) {
  const { workingCopy } = useWorkingCopy(proposalId);
  const [recentEmails, setRecentEmails] = useUserState('recentAssignees', []);
  const { control, submit, errorMessage, formState } = useSchemaForm({
    schema: ASSIGN_FORM_SCHEMA,
    defaultValues: DEFAULT_VALUES,
    onSubmit(request) {
      assignProposal(proposalId, request);
      const emails = new Set([...request.emails, ...recentEmails]);
      setRecentEmails([...emails].slice(0, MAX_RECENT_EMAIL_COUNT));
      onClose();
    },
  });

  return (
    <Dialog
      title="Assign"
      subtitle={workingCopy?.proposal.title}
      icon="person-add-outline"
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={errorMessage}
      primaryAction={{ label: 'Send invitation', onPress: submit }}
    >
      <FormField
        as={AssigneeField}
        control={control}
        name="emails"
        label="Member e-mail"
        hint="Separate several with spaces or commas. Bidders never see each other."
        recentEmails={recentEmails}
      />
      <FormField
        as={ChipGroup}
        control={control}
        name="purpose"
        label="Purpose"
        options={PURPOSE_OPTIONS}
      />
      <ReplacementBanner control={control} proposalId={proposalId} />
      <TermsFields control={control} workingCopy={workingCopy} />
    </Dialog>
  );
}
