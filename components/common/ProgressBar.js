// A thin bar for a `progress` between 0 and 1. Colors are keys of COLORS.

import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@constants/theme';

export default function ProgressBar({ label, progress, color = 'accent', trackColor = 'border' }) {
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: COLORS[trackColor] }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: COLORS[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.control },
});
