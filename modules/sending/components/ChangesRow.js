// Summarizes how a document differs from the version before it, and opens the details.

import { useMemo, useState } from 'react';

import { ListRow } from '@components/common';
import { formatCount } from '@lib/counts';
import { compareDocuments } from '@lib/document/changes';
import { getChangesTitle } from '@lib/document/labels';
import { compareAmounts, formatSignedMoney } from '@lib/money';
import { useVersions } from '@modules/proposal';

import ChangesDialog from './ChangesDialog';

// As on the printed page, an accepted version is the base for every version after it.
function findBaseVersion(versions, versionNumber) {
  const earlierVersions = versions.filter((version) => version.version < versionNumber);
  return earlierVersions.find(({ status }) => status === 'accepted') ?? earlierVersions[0];
}

function summarizeChanges({ entries, price }) {
  const scopeText = entries.length === 0 ? 'No changes' : formatCount(entries.length, 'change');
  const hasPriceChange = price && compareAmounts(price.difference, 0) !== 0;
  return `${scopeText} to the scope${hasPriceChange ? ` · ${formatSignedMoney(price.difference)}` : ''}`;
}

export default function ChangesRow({ proposalId, document }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const baseVersion = findBaseVersion(useVersions(proposalId).versions, document.version);
  const baseJson = baseVersion?.documentJson;
  const acceptedUpgradeIds = baseVersion?.decision?.upgradeIds;
  const changes = useMemo(
    () => baseJson && compareDocuments(JSON.parse(baseJson), document, acceptedUpgradeIds),
    [baseJson, document, acceptedUpgradeIds],
  );
  if (!changes) return null;

  const title = getChangesTitle({ isChangeOrder: baseVersion.status === 'accepted' });
  return (
    <>
      <ListRow
        icon="git-compare-outline"
        title={title}
        subtitle={summarizeChanges(changes)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChangesDialog
          title={title}
          changes={changes}
          baseVersionNumber={baseVersion.version}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
