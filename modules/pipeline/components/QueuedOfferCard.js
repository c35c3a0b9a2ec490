// An offer that has not reached the server yet, or that the server refused.

import { Card, Text } from '@components/common';
import { JobStatus } from '@modules/team';

export default function QueuedOfferCard({ job }) {
  return (
    <Card title="Offer" icon="hand-right-outline">
      <Text>To {job.payload.email}</Text>
      <JobStatus job={job} />
    </Card>
  );
}
