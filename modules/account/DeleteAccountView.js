// Says what deleting the account does, and deletes it once the user has typed their address.

import { Banner, Button, Card, FormField, ListRow, Screen, showNotice } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { createDeletionSchema } from '@lib/schemas/account';
import { useIsOnline } from '@services/sync';
import { getTabRoute } from '@utils/navigateToTab';

import { deleteAccount } from './accountDataService';
import DataExportRow from './components/DataExportRow';
import { useAccount } from './sessionStore';

function listConsequences({ company, isCompanyOwner }) {
  return [
    {
      icon: 'trash-outline',
      title: 'Your own work is deleted for good',
      subtitle:
        'That’s your opportunities, library, files and proposals, with the bids and messages on them. Links you sent to clients stop working.',
    },
    {
      icon: 'people-outline',
      title: isCompanyOwner ? 'Teammates keep their work' : 'Your team keeps its work',
      subtitle: isCompanyOwner
        ? `${company.name} closes on Miterline. Anyone on your team returns to their own company with everything they made.`
        : `What you made for ${company.name} passes to its owner.`,
    },
    {
      icon: 'swap-horizontal-outline',
      title: 'Other people keep theirs',
      subtitle:
        'Your bids and messages on their proposals stay, and so do jobs they accepted from you. Jobs referred to you go back to whoever referred them.',
    },
  ];
}

async function deleteAccountWithNotice(confirmation) {
  await deleteAccount(confirmation);
  showNotice('Your account was deleted.');
}

export default function DeleteAccountView() {
  const account = useAccount();
  const { user, company, isCompanyOwner } = account;
  const isOnline = useIsOnline();
  const form = useSchemaForm({
    schema: createDeletionSchema(user.email),
    defaultValues: { email: '' },
    onSubmit: deleteAccountWithNotice,
  });

  const footer = (
    <>
      <Banner tone="danger" message={form.errorMessage} />
      {!isOnline && <Banner tone="warning" message="Deleting your account needs a connection." />}
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete my account for good"
        disabled={!isOnline}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title="Delete my account" backTo={getTabRoute(ROUTES.SETTINGS)} scroll footer={footer}>
      <Card title="What happens" isList>
        {listConsequences(account).map((consequence) => (
          <ListRow key={consequence.icon} numberOfLines={null} {...consequence} />
        ))}
      </Card>
      {isCompanyOwner && company.plan === 'pro' && (
        <Banner
          tone="warning"
          message="This doesn’t cancel your Pro subscription. Cancel it in your app store."
        />
      )}
      <Card isList>
        <DataExportRow />
      </Card>
      <Card>
        <FormField
          control={form.control}
          name="email"
          kind="email"
          autoComplete="off"
          label="Type your e-mail address to confirm"
          hint={`You’re signed in as ${user.email}.`}
        />
      </Card>
    </Screen>
  );
}
