// A group's name over its line count and room size. Other props go to the name's Text.

import { StyleSheet, View } from 'react-native';

import { Text } from '@components/common';
import { formatCount } from '@lib/counts';
import { formatLength } from '@lib/scope/length';

function formatRoomSize(room) {
  if (!room?.lengthFt || !room.widthFt) return '';
  return [room.lengthFt, room.widthFt, room.heightFt].filter(Boolean).map(formatLength).join(' × ');
}

export default function GroupTitle({ group, lineCount, ...nameProps }) {
  return (
    <View style={styles.texts}>
      <Text variant="header" numberOfLines={2} {...nameProps}>
        {group.name}
      </Text>
      <Text variant="caption">
        {[formatCount(lineCount, 'line'), formatRoomSize(group.room)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
});
