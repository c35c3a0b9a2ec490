// The name, company and role fields of a new account.

import { Dropdown, FormField } from '@components/common';
import { ROLE_TAG_LABELS } from '@lib/schemas/account';

const ROLE_OPTIONS = Object.entries(ROLE_TAG_LABELS).map(([value, label]) => ({ value, label }));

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
