// The builder's header menu, with the actions on the whole proposal.

import { ActionMenu } from '@components/common';

import { useBuilder } from '../BuilderContext';

export default function ProposalMenu({ proposal, groupCount }) {
  const { openDialog } = useBuilder();
  const actions = [
    {
      label: 'Add a room or preset',
      icon: 'albums-outline',
      onPress: () => openDialog('addGroup'),
    },
    groupCount > 1 && {
      label: 'Reorder rooms',
      icon: 'swap-vertical-outline',
      onPress: () => openDialog('reorder', { collection: 'groups' }),
    },
    {
      label: 'Rename proposal',
      icon: 'create-outline',
      onPress: () => openDialog('rename', { collection: 'proposal', target: proposal }),
    },
    {
      label: 'Copy to another opportunity',
      icon: 'copy-outline',
      onPress: () => openDialog('copyProposal'),
    },
  ];
  return <ActionMenu label="Proposal actions" title={proposal.title} actions={actions} />;
}
