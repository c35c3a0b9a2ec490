// The scope builder: a proposal's groups, sections and lines, and the dialogs that edit them.

import { QueryState, Screen } from '@components/common';
import { useWorkingCopy } from '@modules/proposal';

import BuilderLayout from './components/BuilderLayout';

/** `sidePane` is shown beside the scope when wide. `OpportunityPicker` takes { onPick }. */
export default function ScopeBuilderView({ proposalId, sidePane, OpportunityPicker }) {
  const { workingCopy, status } = useWorkingCopy(proposalId);

  if (!workingCopy) {
    return (
      <Screen title="Scope">
        <QueryState status={status} subject="proposal" isMissing />
      </Screen>
    );
  }
  return (
    <BuilderLayout
      key={proposalId}
      workingCopy={workingCopy}
      sidePane={sidePane}
      OpportunityPicker={OpportunityPicker}
    />
  );
}
