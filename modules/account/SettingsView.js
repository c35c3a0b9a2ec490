// Settings: the user, their company, their data, and Sign out.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card, ListRow, ScrollPane, StatusChip } from '@components/common';
import { ROUTES } from '@constants/routes';
import { ROLE_TAG_LABELS } from '@lib/schemas/account';

import DataExportRow from './components/DataExportRow';
import SignOutButton from './components/SignOutButton';
import UserNameDialog from './components/UserNameDialog';
import VerificationBanner from './components/VerificationBanner';
import { useAccount } from './sessionStore';

/** `planRow` goes in the company's card. */
export default function SettingsView({ planRow, unsyncedCount }) {
  const navigation = useNavigation();
  const { user, company } = useAccount();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <ScrollPane>
      <VerificationBanner />
      <Card title="Account" isList>
        <ListRow
          icon="person-outline"
          title={user.name}
          subtitle={user.email}
          trailing={<StatusChip label={ROLE_TAG_LABELS[user.roleTag]} />}
          numberOfLines={1}
          onPress={() => setIsEditingName(true)}
        />
      </Card>
      <Card title={company.name} isList>
        <ListRow
          icon="business-outline"
          title="Company profile"
          subtitle="Logo, contact details, tax rate and terms"
          onPress={() => navigation.navigate(ROUTES.COMPANY_PROFILE)}
        />
        {planRow}
      </Card>
      <Card title="Your data" isList>
        <DataExportRow />
        <ListRow
          icon="trash-outline"
          color="danger"
          title="Delete my account"
          onPress={() => navigation.navigate(ROUTES.DELETE_ACCOUNT)}
        />
      </Card>
      <SignOutButton unsyncedCount={unsyncedCount} />
      {isEditingName && <UserNameDialog onClose={() => setIsEditingName(false)} />}
    </ScrollPane>
  );
}
