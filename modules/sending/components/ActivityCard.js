// The dated history of a sent version.

import { Card, ListRow } from '@components/common';
import { formatInstant } from '@lib/dates';
import { listVersionEvents } from '@lib/sending/versionStatus';

const ICONS_BY_KIND = {
  sent: 'paper-plane-outline',
  resent: 'paper-plane-outline',
  viewed: 'eye-outline',
  withdrawn: 'unlink-outline',
  accepted: 'ribbon-outline',
  rejected: 'close-circle-outline',
};

export default function ActivityCard({ version }) {
  return (
    <Card title="Activity" isList>
      {listVersionEvents(version).map(({ kind, label, occurredAt }) => (
        <ListRow
          key={kind}
          icon={ICONS_BY_KIND[kind]}
          title={label}
          subtitle={formatInstant(occurredAt)}
        />
      ))}
    </Card>
  );
}
