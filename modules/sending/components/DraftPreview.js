// A draft's pages with Send and Share, or with the state of the send that is queued for it.

import { useState } from 'react';

import { Banner, Dialog, Text } from '@components/common';
import { useIsWide } from '@hooks/useIsWide';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { FREE_SENDS_PER_MONTH } from '@lib/limits';

import { useSendJob } from '../sendService';
import { useDraftSend } from '../useDraftSend';
import { useMailForm } from '../useMailForm';
import ButtonRow from './ButtonRow';
import MailFields from './MailFields';
import PreviewFrame from './PreviewFrame';
import RecipientRow from './RecipientRow';
import SendNotices from './SendNotices';
import SendStatusPanel from './SendStatusPanel';

const SEND_BUTTON = { label: 'Send', icon: 'paper-plane-outline' };

export default function DraftPreview({ proposalId, document, contentHash }) {
  const isWide = useIsWide();
  const job = useSendJob(proposalId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { problems, remainingSendCount, openProblems, runIfSendable, startSend } = useDraftSend({
    proposalId,
    document,
    contentHash,
  });
  const form = useMailForm({ document, onSubmit: sendMail });
  const leaveGuard = useLeaveGuard(Boolean(form.formState.dirtyFields.message) && !job);
  const isQueuedDraft = job?.payload.document.version === document.version;

  function sendMail(mail) {
    setIsDialogOpen(false);
    startSend({ kind: 'email', mail });
  }

  async function submitOrOpenDialog() {
    if (isWide || (await form.trigger())) await form.submit();
    else setIsDialogOpen(true);
  }

  const jobControls = job && (
    <>
      {isQueuedDraft && job.payload.contentHash !== contentHash && (
        <Banner message="Edits you made after pressing Send aren’t in this version." />
      )}
      <SendStatusPanel job={job} />
    </>
  );
  const sendControls = (
    <>
      <SendNotices document={document} problems={problems} onFix={openProblems} />
      {isWide && <MailFields control={form.control} />}
      {!isWide && problems.length === 0 && (
        <RecipientRow control={form.control} onPress={() => setIsDialogOpen(true)} />
      )}
      <ButtonRow
        secondaryAction={{
          label: 'Share',
          icon: 'share-outline',
          onPress: () => runIfSendable(() => startSend({ kind: 'share' })),
        }}
        primaryAction={{ ...SEND_BUTTON, onPress: () => runIfSendable(submitOrOpenDialog) }}
      />
      {remainingSendCount < FREE_SENDS_PER_MONTH && (
        <Text variant="caption" align="center">
          {remainingSendCount} of {FREE_SENDS_PER_MONTH} free sends left this month
        </Text>
      )}
    </>
  );

  return (
    <PreviewFrame
      proposalId={proposalId}
      document={isQueuedDraft ? job.payload.document : document}
      controls={jobControls ?? sendControls}
      leaveGuard={leaveGuard}
    >
      {isDialogOpen && (
        <Dialog
          icon="mail-outline"
          title="E-mail the proposal"
          onClose={() => setIsDialogOpen(false)}
          primaryAction={{ ...SEND_BUTTON, onPress: form.submit }}
        >
          <MailFields control={form.control} autoFocus={!document.client.email} />
        </Dialog>
      )}
    </PreviewFrame>
  );
}
