// Sign on this device, or the reason why a version cannot be signed.

import { useFocusEffect } from '@react-navigation/native';

import { EmptyState, QueryState, Screen, suppressNotices } from '@components/common';
import { ROUTES } from '@constants/routes';
import { BLOCKER_MESSAGES } from '@lib/sending/versionStatus';

import SigningForm from './components/SigningForm';
import { useVersionContext } from './useVersionContext';

export default function SigningView({ proposalId, versionNumber }) {
  const { context, status } = useVersionContext(proposalId, versionNumber);
  // The client holds the device, and a notice can quote a bid or name another client.
  useFocusEffect(suppressNotices);
  const blocker = context?.findBlocker('device');
  const screenProps = {
    title: 'Accept and sign',
    backTo: { name: ROUTES.VERSION, params: { proposalId, version: versionNumber } },
  };

  if (context && !blocker) return <SigningForm context={context} screenProps={screenProps} />;
  return (
    <Screen {...screenProps}>
      <QueryState status={status} subject="version" isMissing={!context}>
        <EmptyState
          icon="lock-closed-outline"
          title="Nothing to sign"
          hint={BLOCKER_MESSAGES[blocker]}
        />
      </QueryState>
    </Screen>
  );
}
