// The company details that proposals print. Only the company's owner can change them.

import { useNavigation } from '@react-navigation/native';

import { Banner, Button, Screen, showNotice } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { DEFAULT_BRAND_COLOR } from '@lib/document/brandColor';
import { getCompanyPath } from '@lib/documentPaths';
import { COMPANY_SCHEMA } from '@lib/schemas/company';
import { updateDocument } from '@services/sync';
import { getTabRoute, navigateToTab } from '@utils/navigateToTab';

import CompanyFields from './components/CompanyFields';
import { useAccount } from './sessionStore';

function getFormValues(company) {
  const entries = Object.keys(COMPANY_SCHEMA.entries).map((name) => [name, company[name] ?? '']);
  return { ...Object.fromEntries(entries), brandColor: company.brandColor ?? DEFAULT_BRAND_COLOR };
}

export default function CompanyProfileView({ logoField }) {
  const navigation = useNavigation();
  const { company, isCompanyOwner } = useAccount();
  const form = useSchemaForm({
    schema: COMPANY_SCHEMA,
    defaultValues: getFormValues(company),
    onSubmit: saveProfile,
  });
  const { isDirty, dirtyFields, errors } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);

  // Only edited fields are written, so that edits made on another device are kept.
  function saveProfile(values) {
    const editedEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
    if (isDirty) updateDocument(getCompanyPath(company.id), Object.fromEntries(editedEntries));
    showNotice('Company profile saved.');
    leaveGuard.allowLeave();
    navigateToTab(navigation, ROUTES.SETTINGS);
  }

  // The form is taller than a phone, so its first error is repeated beside the button.
  const footer = (
    <>
      <Banner tone="danger" message={Object.values(errors)[0]?.message} />
      <Button variant="success" label="Save" onPress={form.submit} />
    </>
  );

  return (
    <Screen
      title="Company profile"
      backTo={getTabRoute(ROUTES.SETTINGS)}
      scroll
      leaveGuard={leaveGuard}
      onSubmit={isCompanyOwner ? form.submit : null}
      footer={isCompanyOwner && footer}
    >
      {!isCompanyOwner && (
        <Banner
          icon="lock-closed-outline"
          message="Only the company’s owner can change this profile."
        />
      )}
      <CompanyFields form={form} readOnly={!isCompanyOwner} logoField={logoField} />
    </Screen>
  );
}
