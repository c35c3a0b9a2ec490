// Explains what teammates, admins and subcontractors can each see.

import { Card, ListRow } from '@components/common';

const ROLES = [
  {
    icon: 'people-outline',
    title: 'Teammates',
    subtitle:
      'Share the company’s plan and library. A proposal stays private until its owner assigns someone.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Admins',
    subtitle: 'Also manage the team and see its pipeline, without proposals or prices.',
  },
  {
    icon: 'hammer-outline',
    title: 'Subcontractors',
    subtitle: 'Don’t need to join. Assign them from a proposal, and choose what they see.',
  },
];

export default function TeamRolesCard() {
  return (
    <Card title="Who sees what" isList>
      {ROLES.map((role) => (
        <ListRow key={role.title} numberOfLines={0} {...role} />
      ))}
    </Card>
  );
}
