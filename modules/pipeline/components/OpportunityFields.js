// The form fields of an opportunity.

import { AddressField, Card, ChipGroup, FormField } from '@components/common';
import { toOptions } from '@lib/options';
import { PROJECT_TYPE_LABELS } from '@lib/projectTypes';

const PROJECT_TYPE_OPTIONS = toOptions(PROJECT_TYPE_LABELS);

export default function OpportunityFields({ form }) {
  const { control, setFocus } = form;
  // These are the client's details, so the device must not suggest the user's own.
  const fieldProps = { control, autoComplete: 'off' };

  return (
    <>
      <Card>
        <FormField
          {...fieldProps}
          name="clientName"
          kind="name"
          label="Client name"
          onNext={() => setFocus('clientEmail')}
        />
        <FormField
          {...fieldProps}
          name="clientEmail"
          kind="email"
          label="Client e-mail"
          onNext={() => setFocus('clientPhone')}
        />
        <FormField
          {...fieldProps}
          name="clientPhone"
          kind="phone"
          label="Client phone"
          onNext={() => setFocus('address')}
        />
        <FormField {...fieldProps} name="address" as={AddressField} label="Job address" />
      </Card>
      <Card>
        <FormField
          control={control}
          name="projectTypes"
          as={ChipGroup}
          label="Project types"
          options={PROJECT_TYPE_OPTIONS}
          isMultiple
        />
        <FormField control={control} name="notes" label="Notes" multiline />
      </Card>
    </>
  );
}
