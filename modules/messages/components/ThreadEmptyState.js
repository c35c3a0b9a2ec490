// Covers a thread that has no messages to show. It is outside the list, which is drawn inverted.

import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryState } from '@components/common';

export default function ThreadEmptyState({ status }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <QueryState status={status} subject="thread">
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          hint="Questions, answers and photos about this proposal stay together here."
        />
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
