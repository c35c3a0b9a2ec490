// One sent version of a proposal.

import { QueryState, Screen } from '@components/common';

import VersionDetails from './components/VersionDetails';
import { useVersionContext } from './useVersionContext';

export default function VersionView({ proposalId, versionNumber, hasDoneButton = false }) {
  const { context, status } = useVersionContext(proposalId, versionNumber);
  if (context) return <VersionDetails context={context} hasDoneButton={hasDoneButton} />;
  return (
    <Screen title="Version">
      <QueryState status={status} subject="version" isMissing />
    </Screen>
  );
}
