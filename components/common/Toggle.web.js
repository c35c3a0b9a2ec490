// The switch in browsers, where react-native-web's own is too small a touch target.

import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES } from '@constants/theme';

import Touchable from './Touchable';

const THUMB_SIZE = 20;

export default function Toggle({ label, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.control,
    outlineOffset: 2,
  },
  track: { padding: 3, borderRadius: THUMB_SIZE, backgroundColor: COLORS.muted },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: COLORS.surface,
  },
});
