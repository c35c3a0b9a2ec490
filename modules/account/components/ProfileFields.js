// The name, company and role fields of a new account.

import { Dropdown, FormField } from '@components/common';
import { toOptions } from '@lib/options';
import { ROLE_TAG_LABELS } from '@lib/schemas/account';

const ROLE_OPTIONS = toOptions(ROLE_TAG_LABELS);

export default function ProfileFields({ form, onNext }) {
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
        onNext={() => form.setFocus('companyName')}
      />
      <FormField
        control={form.control}
        name="companyName"
        label="Company name"
        kind="name"
        autoComplete="organization"
        onNext={onNext}
      />
      <FormField
        control={form.control}
        name="roleTag"
        label="Your role"
        as={Dropdown}
        options={ROLE_OPTIONS}
      />
    </>
  );
}
