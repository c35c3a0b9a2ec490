// The member of the user's company who owns an opportunity.

import { Card, ListRow } from '@components/common';
import { useAccount } from '@modules/account';
import { useDocument } from '@services/sync';

export default function TeammateCard({ userId }) {
  const { company } = useAccount();
  const { document: member } = useDocument(`companies/${company.id}/members/${userId}`);
  if (!member) return null;

  return (
    <Card isList>
      <ListRow icon="person-outline" title={`Handled by ${member.name}`} subtitle={member.email} />
    </Card>
  );
}
