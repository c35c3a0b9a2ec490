// Confirms leaving the team or removing a member. Work changes owner, so there is no Undo.

import { Dialog, showNotice, Text } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useAccount } from '@modules/account';

import { leaveTeam, removeMember } from '../teamService';

function describeOwnDeparture(company) {
  return {
    title: 'Leave the team?',
    explanation:
      'The opportunities, proposals and library items that you made for this team pass to its owner. What you had before joining stays yours.',
    buttonLabel: 'Leave',
    notice: `You left ${company.name}.`,
    sendRequest: () => leaveTeam(company.id),
  };
}

function describeRemoval({ id, name }) {
  return {
    title: `Remove ${name}?`,
    explanation:
      'The opportunities, proposals and library items that they made for this team pass to its owner. What they had before joining stays theirs, and their assignments last until they are revoked.',
    buttonLabel: 'Remove',
    notice: `Removed ${name}.`,
    sendRequest: () => removeMember(id),
  };
}

export default function DepartureDialog({ member, onClose }) {
  const { userId, company } = useAccount();
  const departure = member.id === userId ? describeOwnDeparture(company) : describeRemoval(member);
  const { run, isBusy, errorMessage } = useAsyncAction(async () => {
    await departure.sendRequest();
    onClose();
    showNotice(departure.notice);
  });

  return (
    <Dialog
      title={departure.title}
      icon="exit-outline"
      onClose={onClose}
      errorMessage={errorMessage}
      secondaryAction={{ label: 'Cancel', onPress: onClose }}
      primaryAction={{ label: departure.buttonLabel, variant: 'danger', isBusy, onPress: run }}
    >
      <Text>{departure.explanation}</Text>
    </Dialog>
  );
}
