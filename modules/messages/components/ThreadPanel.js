// The choice of thread, as tabs or as a list when wide, and the chosen thread under its readers.

import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Badge,
  createLazyComponent,
  Icon,
  ListRow,
  Row,
  Text,
  TopTabs,
  TwoPane,
} from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';
import { findById } from '@lib/collections';
import { describeReaders } from '@lib/threads';

const ThreadChat = createLazyComponent(() => import('./ThreadChat'));

const getThreadIcon = ({ isPrivate }) => (isPrivate ? 'lock-closed-outline' : 'people-outline');

function ThreadList({ threads, selectedId, onSelect }) {
  return (
    <ScrollView role="navigation" aria-label="Threads" style={styles.list}>
      {threads.map((thread) => (
        <ListRow
          key={thread.id}
          icon={getThreadIcon(thread)}
          title={thread.label}
          subtitle={thread.isPrivate ? 'Private bid thread' : thread.readerNames.join(', ')}
          trailing={<Badge count={thread.unreadCount} />}
          isSelected={thread.id === selectedId}
          onPress={() => onSelect(thread.id)}
        />
      ))}
    </ScrollView>
  );
}

function ThreadTabs({ threads, selectedId, onSelect }) {
  const tabs = threads.map(({ id, label, unreadCount }) => ({
    value: id,
    label,
    badgeCount: unreadCount,
  }));
  return <TopTabs label="Threads" tabs={tabs} value={selectedId} onChange={onSelect} />;
}

export default function ThreadPanel({ threads, threadId, onSelectThread, ...chatProps }) {
  const isWide = useIsWide();
  // The default is fixed on opening, so that a new message cannot switch threads during typing.
  const [defaultId] = useState(
    (threads.find(({ unreadCount }) => unreadCount > 0) ?? threads[0]).id,
  );
  const thread = findById(threads, threadId ?? defaultId) ?? threads[0];
  const choiceProps = { threads, selectedId: thread.id, onSelect: onSelectThread };
  const hasChoice = threads.length > 1;

  const conversation = (
    <>
      {hasChoice && !isWide && <ThreadTabs {...choiceProps} />}
      <Row justify="center" style={styles.readers}>
        <Icon name={getThreadIcon(thread)} size={16} />
        <Text variant="caption" numberOfLines={4} style={styles.readersText}>
          {describeReaders(thread)}
        </Text>
      </Row>
      <ThreadChat key={thread.id} thread={thread} {...chatProps} />
    </>
  );

  if (!hasChoice || !isWide) return conversation;
  return <TwoPane isList primary={<ThreadList {...choiceProps} />} secondary={conversation} />;
}

const styles = StyleSheet.create({
  list: { backgroundColor: COLORS.surface },
  readers: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.surfaceMuted,
  },
  readersText: { flexShrink: 1 },
});
