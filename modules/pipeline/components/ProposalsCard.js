// An opportunity's proposals, each with its draft and its sent versions.

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  ActionMenu,
  Button,
  Card,
  ListRow,
  QueryState,
  showUndo,
  StatusChip,
  Text,
} from '@components/common';
import { ROUTES } from '@constants/routes';
import { deleteProposal, useDraftState } from '@modules/proposal';
import { VersionList } from '@modules/sending';

function ProposalRow({ proposal }) {
  const navigation = useNavigation();
  const { id: proposalId, title, number } = proposal;
  const { isDraft, version } = useDraftState(proposalId);
  const openRoute = (routeName) => navigation.navigate(routeName, { proposalId });

  const actions = [
    {
      label: 'Pricing & layout',
      icon: 'pricetag-outline',
      onPress: () => openRoute(ROUTES.PRICING),
    },
    {
      label: 'Preview & send',
      icon: 'paper-plane-outline',
      onPress: () => openRoute(ROUTES.PREVIEW),
    },
    {
      label: 'Delete proposal',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => showUndo(`Deleted ${title}.`, deleteProposal(proposalId)),
    },
  ];
  const draftLabel = version > 1 ? `Draft version ${version}` : 'Draft';

  return (
    <View>
      <ListRow
        title={title}
        subtitle={`No. ${number}`}
        trailing={isDraft && <StatusChip tone="grey" label={draftLabel} />}
        actions={<ActionMenu label={`Actions for ${title}`} title={title} actions={actions} />}
        onPress={() => openRoute(ROUTES.SCOPE_BUILDER)}
      />
      <VersionList proposalId={proposalId} />
    </View>
  );
}

export default function ProposalsCard({ proposals, status, onCreate }) {
  const cardProps = { title: 'Proposals', icon: 'document-text-outline' };

  if (proposals.length === 0) {
    return (
      <Card {...cardProps}>
        <QueryState status={status} subject="list">
          <Text color="secondary">
            Start from a preset, and most of the scope is already written.
          </Text>
        </QueryState>
        <Button icon="add" label="New proposal" onPress={onCreate} />
      </Card>
    );
  }

  const createButton = <Button variant="link" icon="add" label="New proposal" onPress={onCreate} />;
  return (
    <Card {...cardProps} action={createButton} isList>
      {proposals.map((proposal) => (
        <ProposalRow key={proposal.id} proposal={proposal} />
      ))}
    </Card>
  );
}
