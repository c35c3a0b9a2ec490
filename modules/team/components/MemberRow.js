// A member of the company, with the actions that an admin has for them.

import { ListRow, StatusChip, Text } from '@components/common';
import { ROLE_TAG_LABELS } from '@lib/schemas/account';
import { useAccount } from '@modules/account';

import { setAdmin } from '../teamService';
import PersonAvatar from './PersonAvatar';
import RequestMenu from './RequestMenu';

export default function MemberRow({ member, onRemove }) {
  const { user, company, isAdmin } = useAccount();
  const isSelf = member.id === user.id;
  const isOwner = member.id === company.ownerId;
  const name = isSelf ? user.name : member.name;

  const actions = [
    {
      label: member.admin ? 'Remove admin rights' : 'Make admin',
      hint: 'Admins manage the team and see its pipeline.',
      icon: 'shield-checkmark-outline',
      onPress: () => setAdmin(member.id, !member.admin),
    },
    {
      label: 'Remove from team',
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => onRemove(member),
    },
  ];

  return (
    <ListRow
      leading={<PersonAvatar name={name} />}
      title={isSelf ? `${name} (you)` : name}
      subtitle={ROLE_TAG_LABELS[member.roleTag]}
      trailing={member.admin && <StatusChip tone="blue" label={isOwner ? 'Owner' : 'Admin'} />}
      actions={isAdmin && !isOwner && !isSelf && <RequestMenu name={name} actions={actions} />}
    >
      <Text variant="caption" numberOfLines={1}>
        {member.email}
      </Text>
    </ListRow>
  );
}
