// The fields for an assignment's permissions, sections and due date.

import { useWatch } from 'react-hook-form';

import { ChipGroup, DateField, FormField } from '@components/common';
import { getToday } from '@lib/dates';
import { toOptions } from '@lib/options';
import { listSectionOptions } from '@lib/team/assignedScope';
import { PERM_LABELS } from '@lib/team/assignments';

const PERM_OPTIONS = toOptions(PERM_LABELS);

/** `workingCopy` is null while it loads. */
export default function TermsFields({ control, workingCopy }) {
  const [perms, sectionIds] = useWatch({ control, name: ['perms', 'sectionIds'] });
  const sectionOptions = workingCopy ? listSectionOptions(workingCopy) : [];
  const permsHint = perms.includes('pricing')
    ? 'They will see your selling prices, but never your costs or other bids.'
    : 'Your prices stay hidden from them.';
  const sectionsHint =
    sectionIds.length === 0
      ? 'Choose none to ask for the whole scope.'
      : 'With the Scope permission they can still read the other sections.';

  return (
    <>
      <FormField
        as={ChipGroup}
        control={control}
        name="perms"
        label="Permissions"
        options={PERM_OPTIONS}
        hint={permsHint}
        isMultiple
      />
      <FormField
        as={DateField}
        control={control}
        name="dueAt"
        label="Due date"
        minDate={getToday()}
      />
      {sectionOptions.length > 0 && (
        <FormField
          as={ChipGroup}
          control={control}
          name="sectionIds"
          label="Sections"
          options={sectionOptions}
          hint={sectionsHint}
          isMultiple
        />
      )}
    </>
  );
}
