// The Team route.

import { TeamView } from '@modules/team';

export default function TeamScreen() {
  return <TeamView />;
}
