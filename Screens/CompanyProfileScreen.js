// The Company profile route.

import { Screen } from '@components/common';

export default function CompanyProfileScreen() {
  return <Screen title="Company profile" />;
}
