// One message: its author, attachment, text and time, and its delivery state until it is sent.

import { format } from 'date-fns/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkParser } from 'react-native-gifted-chat';

import { Text } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';

import DeliveryStatus from './DeliveryStatus';
import MessageAttachment from './MessageAttachment';

function SelectableText(textProps) {
  return <Text selectable {...textProps} />;
}

function MessageBubble({ message, job, isOwn, isFirstOfAuthor, onOpenFile }) {
  const { authorName, body, attachment, createdAt } = message;
  return (
    <View style={[styles.row, isOwn && styles.ownRow, isFirstOfAuthor && styles.firstRow]}>
      {!isOwn && isFirstOfAuthor && (
        <Text variant="label" numberOfLines={1} style={styles.author}>
          {authorName}
        </Text>
      )}
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {attachment && (
          <MessageAttachment file={attachment} onPress={() => onOpenFile(attachment)} />
        )}
        {Boolean(body) && (
          <LinkParser
            text={body}
            // The phone pattern also matches prices and dimensions.
            phone={false}
            stripPrefix={false}
            TextComponent={SelectableText}
            textStyle={isOwn && styles.ownText}
            linkStyle={[styles.link, isOwn && styles.ownText]}
          />
        )}
        <Text variant="label" color={isOwn ? 'onDarkMuted' : 'muted'} align="right">
          {format(createdAt, 'h:mm a')}
        </Text>
      </View>
      {job && <DeliveryStatus job={job} />}
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: SPACING.xs, paddingTop: SPACING.xs },
  ownRow: { alignItems: 'flex-end' },
  firstRow: { paddingTop: SPACING.md },
  author: { maxWidth: '85%', paddingHorizontal: SPACING.xs },
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  ownBubble: {
    borderTopRightRadius: 2,
    borderColor: COLORS.primary,
    backgroundColor: COLORS.primary,
  },
  otherBubble: {
    borderTopLeftRadius: 2,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.surface,
  },
  ownText: { color: COLORS.onDark },
  link: { color: COLORS.accent, textDecorationLine: 'underline' },
});
