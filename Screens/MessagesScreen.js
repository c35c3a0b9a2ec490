// The route of a proposal's messages.

import { MessagesView } from '@modules/messages';

export default function MessagesScreen({ navigation, route }) {
  const { proposalId, thread } = route.params;
  return (
    <MessagesView
      key={proposalId}
      proposalId={proposalId}
      threadId={thread}
      onSelectThread={(threadId) => navigation.setParams({ thread: threadId })}
    />
  );
}
