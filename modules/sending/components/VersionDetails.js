// A sent version: its status and actions, beside or behind its PDF.

import { useState } from 'react';

import { Button, Screen, ScrollPane, TopTabs, TwoPane } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useIsWide } from '@hooks/useIsWide';
import { useOfflineFiles } from '@modules/files';

import { getCurrentPdfKey, toPdfFile } from '../pdfService';
import { useSendJob } from '../sendService';
import { useVersionActions } from '../useVersionActions';
import { useAnswerJob } from '../versionService';
import ActivityCard from './ActivityCard';
import AnswerCard from './AnswerCard';
import ButtonRow from './ButtonRow';
import DeliveryCard from './DeliveryCard';
import DocumentViewer from './DocumentViewer';
import JobStatusPanel from './JobStatusPanel';
import LinkCard from './LinkCard';
import SendStatusPanel from './SendStatusPanel';
import StatusCard, { isReadyToShare } from './StatusCard';

const TABS = [
  { value: 'status', label: 'Status' },
  { value: 'pdf', label: 'PDF' },
];

const ANSWER_JOB_TEXTS = {
  runningTitle: 'Recording the answer…',
  waitingDetail: 'The answer is saved on this device, and is recorded when you’re back online.',
  cancelLabel: 'Discard answer',
  failureTitle: 'Answer not recorded',
};

export default function VersionDetails({ context, hasDoneButton }) {
  const { target, proposal, version, document, isLatest } = context;
  const isWide = useIsWide();
  const [tab, setTab] = useState('status');
  const sendJob = useSendJob(proposal.id);
  const answerJob = useAnswerJob(target);
  const { editAction, signAction, shareAction, doneAction } = useVersionActions(context);
  const storageKey = getCurrentPdfKey(version);
  useOfflineFiles(storageKey && [toPdfFile(storageKey)]);

  const mainAction = signAction && !isReadyToShare(version) ? signAction : shareAction;
  const omitMainAction = (action) => (action === mainAction ? null : action);
  const canAnswer = isLatest && version.status !== 'accepted' && !answerJob;

  function renderFooter() {
    if (answerJob) return <JobStatusPanel job={answerJob} {...ANSWER_JOB_TEXTS} />;
    if (sendJob?.payload.document.version === version.version)
      return <SendStatusPanel job={sendJob} />;
    if (hasDoneButton && !isReadyToShare(version))
      return <ButtonRow secondaryAction={mainAction} primaryAction={doneAction} />;
    return <ButtonRow secondaryAction={hasDoneButton && doneAction} primaryAction={mainAction} />;
  }

  const viewer = <DocumentViewer document={document} storageKey={storageKey} />;
  const statusPane = (
    <ScrollPane>
      <StatusCard context={context} />
      <DeliveryCard
        context={context}
        shareAction={omitMainAction(shareAction)}
        canResend={isLatest && !sendJob && !version.decision}
      />
      {canAnswer && <AnswerCard context={context} signAction={omitMainAction(signAction)} />}
      <LinkCard context={context} />
      <ActivityCard version={version} />
    </ScrollPane>
  );

  return (
    <Screen
      title={`Version ${version.version}`}
      subtitle={document.client.name}
      backTo={{ name: ROUTES.OPPORTUNITY, params: { opportunityId: proposal.opportunityId } }}
      actions={editAction && <Button variant="link" {...editAction} />}
      footer={renderFooter()}
      footerSpan="listPane"
    >
      {!isWide && <TopTabs label="Version" tabs={TABS} value={tab} onChange={setTab} />}
      <TwoPane
        isList
        primary={isWide || tab === 'status' ? statusPane : viewer}
        secondary={viewer}
      />
    </Screen>
  );
}
