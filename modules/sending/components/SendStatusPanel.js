// The state of a queued send, with the remedy for each reason that it can fail for.

import { useState } from 'react';

import { requirePro } from '@modules/plan';
import { retryJob } from '@services/sync';

import { correctRecipient, replaceSend } from '../sendService';
import JobStatusPanel from './JobStatusPanel';
import MailDialog from './MailDialog';

function getFailureProps(job, openAddressDialog) {
  const retrySend = () => retryJob(job.id);
  switch (job.failure?.reason) {
    case 'address-refused':
      return {
        bannerAction: { label: 'Retry', onPress: retrySend },
        recoveryAction: { label: 'Change address', onPress: openAddressDialog },
      };
    case 'mail-unconfirmed':
      return {
        failureTitle: 'Delivery not confirmed',
        failureTone: 'warning',
        recoveryAction: {
          label: 'Send again',
          onPress: () => replaceSend(job, { kind: 'resend' }),
        },
      };
    case 'send-limit':
      return {
        recoveryAction: { label: 'Send with Pro', onPress: () => requirePro('sends', retrySend) },
      };
    case 'files-omitted':
      return {
        bannerAction: { label: 'Retry', onPress: retrySend },
        recoveryAction: {
          label: 'Send anyway',
          onPress: () => replaceSend(job, { canOmitFiles: true }),
        },
      };
    case 'pdf-too-large':
    case 'version-conflict':
      return { recoveryAction: null };
    default:
      return {};
  }
}

export default function SendStatusPanel({ job }) {
  const [isAddressDialogOpen, setIsAddressDialogOpen] = useState(false);
  const { document, mail } = job.payload;
  return (
    <>
      <JobStatusPanel
        job={job}
        runningTitle={mail ? `Sending to ${document.client.name}…` : 'Getting the PDF ready…'}
        waitingDetail={
          mail
            ? `It goes to ${mail.recipient} as soon as you’re back online.`
            : 'The PDF can be shared once you’re back online.'
        }
        cancelLabel="Cancel send"
        failureTitle="Not sent"
        {...getFailureProps(job, () => setIsAddressDialogOpen(true))}
      />
      {isAddressDialogOpen && (
        <MailDialog
          title="Change address"
          document={document}
          mail={mail}
          onSend={(correctedMail) => correctRecipient(job, correctedMail)}
          onClose={() => setIsAddressDialogOpen(false)}
        />
      )}
    </>
  );
}
