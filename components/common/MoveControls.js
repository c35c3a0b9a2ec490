// Buttons that move an item of a list. `onMove` receives -1 for up and 1 for down.

import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';

export default function MoveControls({ name, index, count, onMove }) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-up-outline"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down-outline"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
