// The unsynced changes to one client's job, one library item, or the user's settings.

import { useNavigation } from '@react-navigation/native';

import { Button, FailureNotice, showError, showNotice } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { LIBRARY_COLLECTIONS } from '@lib/library/collections';
import { useAccount } from '@modules/account';
import { retryEdits } from '@services/sync';

import { describeSubject, getSubjectRoute } from '../editSubjects';
import { discardEditsWithUndo, saveItemCopy, saveOpportunityCopy } from '../recoveryService';
import { useLastKnownDocument } from '../useLastKnownDocument';
import FailedCard from './FailedCard';
import WaitingCard from './WaitingCard';

const NEW_OWNER_MESSAGE = 'This belongs to someone else now, so your changes weren’t saved to it.';

function hasNewOwner({ document, status }, userId) {
  return status === 'denied' || (document?.ownerId ?? userId) !== userId;
}

// A document without `ownerId` is only its edited fields. A page's file stays with its new owner.
function isCopyable({ collection, document }, proposals) {
  const isComplete = Boolean(document?.ownerId);
  if (collection === 'opportunities') return isComplete || proposals.length > 0;
  return LIBRARY_COLLECTIONS.includes(collection) && isComplete && !document.file;
}

function RefusedEditsNotice({ edits, subject }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { collection, id, document } = subject;
  const isReassigned = hasNewOwner(subject, userId);

  function openDocument(documentId) {
    const route = getSubjectRoute({ collection, id: documentId });
    navigation.navigate(route.name, route.params);
  }

  async function saveCopy() {
    const copyId =
      collection === 'opportunities'
        ? await saveOpportunityCopy(edits, id)
        : saveItemCopy(edits, collection, document);
    showNotice('Saved as your own copy.');
    openDocument(copyId);
  }
  const copying = useAsyncAction(saveCopy, { onError: showError });

  return (
    <FailureNotice
      message={isReassigned ? NEW_OWNER_MESSAGE : edits.failure.message}
      onRetry={() => edits.failedRootPaths.forEach(retryEdits)}
      onDiscard={() => discardEditsWithUndo(edits)}
    >
      {isReassigned && isCopyable(subject, edits.proposals) && (
        <Button isCompact label="Save as my copy" isBusy={copying.isBusy} onPress={copying.run} />
      )}
      {!isReassigned && getSubjectRoute(subject) && (
        <Button isCompact label="Open" onPress={() => openDocument(id)} />
      )}
    </FailureNotice>
  );
}

export default function EditsCard({ edits }) {
  const subject = useLastKnownDocument(edits.path);
  const { icon, title, detail } = describeSubject(subject, edits.proposals);

  if (!edits.failure) {
    return (
      <WaitingCard icon={icon} title={title} detail={detail} route={getSubjectRoute(subject)} />
    );
  }
  return (
    <FailedCard title={title} detail={detail}>
      <RefusedEditsNotice edits={edits} subject={subject} />
    </FailedCard>
  );
}
