// An address that has been invited to the team and has not answered.

import { ListRow, showNotice } from '@components/common';
import { useAccount } from '@modules/account';
import { createId } from '@services/sync';

import { cancelInvitation, inviteMember } from '../teamService';
import PersonAvatar from './PersonAvatar';
import RequestMenu from './RequestMenu';

export default function InviteeRow({ email }) {
  const { isAdmin } = useAccount();

  async function resendInvitation() {
    await inviteMember(email, createId());
    showNotice(`Invitation sent to ${email}.`);
  }

  const actions = [
    { label: 'Resend invitation', icon: 'mail-outline', onPress: resendInvitation },
    {
      label: 'Cancel invitation',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => cancelInvitation(email),
    },
  ];

  return (
    <ListRow
      leading={<PersonAvatar name={email} />}
      title={email}
      subtitle="Invited"
      numberOfLines={1}
      actions={isAdmin && <RequestMenu name={email} actions={actions} />}
    />
  );
}
