// The dark full-screen modal of the file viewer.

import { StyleSheet, View } from 'react-native';

import { ModalWindow } from '@components/common';
import { COLORS } from '@constants/theme';

export default function ViewerModal({ label, onClose, children }) {
  return (
    <ModalWindow label={label} onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} style={styles.screen}>
        {children}
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.rail },
});
