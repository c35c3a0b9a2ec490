// Shown for an assigned proposal that is loading, revoked, deleted or not on this device.

import { useNavigation } from '@react-navigation/native';

import { QueryState, Screen } from '@components/common';
import { ROUTES } from '@constants/routes';
import { VerificationBanner } from '@modules/account';
import { navigateToTab } from '@utils/navigateToTab';

import { useIsClaimingInvites } from '../inviteClaim';

export default function NoAssignmentScreen({ status }) {
  const navigation = useNavigation();
  // An invite's sign-in link opens this screen just before the assignment is activated.
  const isClaiming = useIsClaimingInvites();
  const action = {
    label: 'Go to Pipeline',
    onPress: () => navigateToTab(navigation, ROUTES.PIPELINE),
  };

  return (
    <Screen title="Assigned proposal" scroll>
      <VerificationBanner />
      <QueryState
        status={isClaiming ? 'loading' : status}
        subject="proposal"
        action={action}
        isMissing
      />
    </Screen>
  );
}
