// One thread's messages and its composer. It is loaded lazily, because gifted-chat is large.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { Button } from '@components/common';
import { SIZES, SPACING } from '@constants/theme';
import { useAccount } from '@modules/account';
import { FileViewer } from '@modules/files';

import { markThreadRead } from '../readMarkers';
import { useThreadMessages } from '../useThreadMessages';
import DayDivider from './DayDivider';
import LockedNotice from './LockedNotice';
import MessageBubble from './MessageBubble';
import MessageComposer from './MessageComposer';
import ThreadEmptyState from './ThreadEmptyState';

disableMaintenanceNotice();

function toChatMessage({ message, job }) {
  const { id, authorId, body, createdAt } = message;
  return { _id: id, user: { _id: authorId }, text: body, createdAt, message, job };
}

function renderLoadOlderButton({ isLoading, onPress }) {
  return <Button variant="link" label="Show older messages" isBusy={isLoading} onPress={onPress} />;
}

export default function ThreadChat({ proposalId, thread, isOwner, isEnabled }) {
  const { userId } = useAccount();
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const [openFile, setOpenFile] = useState(null);
  const { entries, status, newestSentAt, hasOlder, isLoadingOlder, loadOlder } = useThreadMessages(
    proposalId,
    thread.id,
  );
  const chatMessages = useMemo(() => entries.map(toChatMessage), [entries]);
  const hasUnread = thread.unreadCount > 0;

  useEffect(() => {
    if (isFocused && hasUnread) markThreadRead(proposalId, thread.id, newestSentAt);
  }, [isFocused, hasUnread, proposalId, thread.id, newestSentAt]);

  const renderMessage = ({ currentMessage: { message, job }, previousMessage }) => (
    <MessageBubble
      message={message}
      job={job}
      isOwn={message.authorId === userId}
      isFirstOfAuthor={previousMessage.message?.authorId !== message.authorId}
      onOpenFile={setOpenFile}
    />
  );

  function renderInputToolbar() {
    if (thread.readerNames.length === 0) return null;
    if (!isEnabled) return <LockedNotice isOwner={isOwner} />;
    const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0 });
    return <MessageComposer proposalId={proposalId} thread={thread} onSend={scrollToNewest} />;
  }

  return (
    <>
      <GiftedChat
        messages={chatMessages}
        user={{ _id: userId }}
        colorScheme="light"
        messagesContainerRef={listRef}
        // The app has its own provider only on phones.
        disableKeyboardProvider={Platform.OS !== 'web'}
        keyboardAvoidingViewProps={{ automaticOffset: true, keyboardVerticalOffset: 0 }}
        isDayAnimationEnabled={false}
        listProps={{
          role: 'log',
          'aria-label': 'Messages',
          tabIndex: 0,
          contentContainerStyle: styles.list,
        }}
        loadEarlierMessagesProps={{
          isAvailable: hasOlder || isLoadingOlder,
          isLoading: isLoadingOlder,
          isInfiniteScrollEnabled: true,
          onPress: loadOlder,
        }}
        renderLoadEarlier={renderLoadOlderButton}
        renderDay={({ createdAt }) => <DayDivider instant={createdAt} />}
        renderMessage={renderMessage}
        renderFooter={() => null}
        renderChatFooter={() => entries.length === 0 && <ThreadEmptyState status={status} />}
        renderInputToolbar={renderInputToolbar}
      />
      {openFile && (
        <FileViewer
          files={[openFile]}
          initialFileId={openFile.id}
          onClose={() => setOpenFile(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    maxWidth: SIZES.content,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
