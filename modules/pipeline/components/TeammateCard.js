// The member of the user's company who owns an opportunity.

import { Card, ListRow } from '@components/common';
import { getMemberPath } from '@lib/documentPaths';
import { useAccount } from '@modules/account';
import { useDocument } from '@services/sync';

export default function TeammateCard({ userId }) {
  const { company } = useAccount();
  const { document: member } = useDocument(getMemberPath(company.id, userId));
  if (!member) return null;

  return (
    <Card isList>
      <ListRow icon="person-outline" title={`Handled by ${member.name}`} subtitle={member.email} />
    </Card>
  );
}
