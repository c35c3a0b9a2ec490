// The Company profile route.

import { CompanyProfileView } from '@modules/account';

export default function CompanyProfileScreen() {
  return <CompanyProfileView />;
}
