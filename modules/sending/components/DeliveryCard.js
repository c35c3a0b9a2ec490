// What changed in a sent version, and the ways to deliver it again.

import { useState } from 'react';

import { Card, ListRow } from '@components/common';
import { getClientAddress, wasMailed } from '@lib/sending/versionStatus';

import { enqueueSend } from '../sendService';
import ChangesRow from './ChangesRow';
import MailDialog from './MailDialog';

export default function DeliveryCard({ context, shareAction, canResend }) {
  const { proposal, version, document } = context;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const resendTitle = wasMailed(version) ? 'Resend by e-mail' : 'Send by e-mail';
  const hasChanges = document.version > 1;
  if (!hasChanges && !canResend && !shareAction) return null;

  function resendVersion(mail) {
    enqueueSend({
      proposalId: proposal.id,
      kind: 'resend',
      document,
      pdfKey: version.pdfKey,
      mail,
    });
  }

  return (
    <>
      <Card isList>
        {hasChanges && <ChangesRow proposalId={proposal.id} document={document} />}
        {canResend && (
          <ListRow icon="mail-outline" title={resendTitle} onPress={() => setIsDialogOpen(true)} />
        )}
        {shareAction && (
          <ListRow
            icon={shareAction.icon}
            title={shareAction.label}
            disabled={shareAction.isBusy}
            hasChevron={false}
            onPress={shareAction.onPress}
          />
        )}
      </Card>
      {isDialogOpen && (
        <MailDialog
          title={resendTitle}
          subtitle="This doesn’t count as a new send."
          document={document}
          mail={{ recipient: getClientAddress(version, document) }}
          onSend={resendVersion}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
