// A hairline between rows.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@constants/theme';

function Divider() {
  return <View style={styles.divider} />;
}

export default memo(Divider);

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: COLORS.border },
});
